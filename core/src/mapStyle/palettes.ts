import type { ThemeName } from '../theme';

export interface MapPalette {
  background: string;
  shadow: string;
  highlight: string;
  forest: string;
  wetland: string;
  building: string;
  contour: string;
  contourText: string;
  waterFill: string;
  waterLine: string;
  waterText: string;
  majorRoad: string;
  minorRoad: string;
  roadCasing: string;
  track: string;
  trail: string;
  seasonalRoad: string;
  /** The hatching and text of land and roads with limited access. */
  restricted: string;
  closed: string;
  infrastructure: string;
  section: string;
  huntingUnit: string;
  text: string;
  landformText: string;
  /** Behind text, trails and tracks, to separate them from what lies below. */
  halo: string;
  /** The property line. An agency's own colour is invisible where it matches the ground. */
  landBoundary: string;
  landOpacity: number;
  landBandOpacity: number;
}

const lightTopo: MapPalette = {
  background: '#F8F6EF',
  shadow: 'rgba(46, 52, 66, 0.62)',
  highlight: 'rgba(255, 253, 240, 0.45)',
  forest: 'rgba(75, 150, 30, 0.25)',
  wetland: 'rgba(40, 155, 165, 0.22)',
  building: '#7A756E',
  contour: '#96622F',
  contourText: '#74451A',
  waterFill: '#A9D5EF',
  waterLine: '#2E86C8',
  waterText: '#145C96',
  majorRoad: '#F08F6E',
  minorRoad: '#FFFFFF',
  roadCasing: '#3D3A36',
  track: '#3D3A36',
  trail: '#A61E1E',
  seasonalRoad: '#F5A623',
  restricted: '#9E5E00',
  closed: '#D0211C',
  infrastructure: '#2B2F36',
  section: '#C4351C',
  huntingUnit: '#7B2D9E',
  text: '#1B1A18',
  landformText: '#4A3A28',
  halo: 'rgba(250, 248, 241, 0.88)',
  landBoundary: '#3D3A36',
  landOpacity: 0.2,
  landBandOpacity: 0.4,
};

const darkTopo: MapPalette = {
  background: '#272D2A',
  shadow: 'rgba(0, 0, 0, 0.9)',
  highlight: 'rgba(190, 200, 190, 0.3)',
  forest: 'rgba(60, 110, 70, 0.28)',
  wetland: 'rgba(50, 115, 125, 0.3)',
  building: '#7C837E',
  contour: '#B8956A',
  contourText: '#DDBF98',
  waterFill: '#1A3D57',
  waterLine: '#4F9FD9',
  waterText: '#96CDF5',
  majorRoad: '#E08560',
  minorRoad: '#C9CEC9',
  roadCasing: '#0C0E0D',
  track: '#C9CEC9',
  trail: '#FF9585',
  seasonalRoad: '#A8700F',
  restricted: '#F0A93B',
  closed: '#FF6B61',
  infrastructure: '#D5DCE3',
  section: '#F0906E',
  huntingUnit: '#D9A0F5',
  text: '#F2F4F1',
  landformText: '#E3D8C6',
  halo: 'rgba(16, 19, 17, 0.88)',
  landBoundary: '#C9CEC9',
  landOpacity: 0.13,
  landBandOpacity: 0.4,
};

const nightTopo: MapPalette = {
  background: '#0A0000',
  shadow: '#000000',
  highlight: 'rgba(150, 8, 0, 0.45)',
  forest: 'rgba(60, 2, 0, 0.3)',
  wetland: 'rgba(90, 4, 0, 0.3)',
  building: '#70100D',
  contour: '#B8140A',
  contourText: '#F02A1E',
  waterFill: '#3D0302',
  waterLine: '#C9180E',
  waterText: '#F5332A',
  majorRoad: '#FF3020',
  minorRoad: '#D91E12',
  roadCasing: '#000000',
  track: '#E62418',
  trail: '#FF3020',
  seasonalRoad: '#70100D',
  restricted: '#E82010',
  closed: '#FF2A1A',
  infrastructure: '#F5332A',
  section: '#F02A1E',
  huntingUnit: '#FA3B30',
  text: '#FF4A3D',
  landformText: '#FA3B30',
  halo: 'rgba(0, 0, 0, 0.9)',
  landBoundary: '#FF3020',
  landOpacity: 0.1,
  landBandOpacity: 0.4,
};

/** Imagery is mostly dark, so both day themes draw light lines and text with a dark halo. */
const dayImagery: MapPalette = {
  ...darkTopo,
  // The hillshade lies below the imagery, and needs a grey that it can both darken and lighten.
  background: '#4A514D',
  shadow: '#000000',
  highlight: 'rgba(235, 240, 215, 0.62)',
  contour: '#FFE9B8',
  contourText: '#FFEFC9',
  waterFill: 'rgba(70, 160, 225, 0.22)',
  waterLine: '#6EC3FF',
  waterText: '#C2E6FF',
  majorRoad: '#FFB066',
  minorRoad: '#FFFFFF',
  roadCasing: 'rgba(16, 19, 17, 0.75)',
  track: '#FFFFFF',
  trail: '#FFB8A8',
  infrastructure: '#FFFFFF',
  section: '#FFC9A3',
  huntingUnit: '#EBB8FF',
  text: '#FFFFFF',
  landformText: '#FFFFFF',
  landBoundary: '#000000',
  landOpacity: 0.12,
  landBandOpacity: 0.8,
};

export const TOPO_PALETTES: Record<ThemeName, MapPalette> = {
  light: lightTopo,
  dark: darkTopo,
  night: nightTopo,
};

export const IMAGERY_PALETTES: Record<ThemeName, MapPalette> = {
  light: dayImagery,
  dark: { ...dayImagery, background: '#2E3431' },
  night: { ...nightTopo, contour: '#F02A1E' },
};
