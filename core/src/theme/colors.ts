export interface ThemeColors {
  screen: string;
  card: string;
  raisedCard: string;
  subdued: string;
  pressed: string;
  placeholder: string;
  text: string;
  secondaryText: string;
  tertiaryText: string;
  border: string;
  strongBorder: string;
  /** The outline of a text field, which is all that shows of an empty one. */
  inputBorder: string;
  /** Background of a filled button; its label is `onAccent`. */
  accent: string;
  accentPressed: string;
  onAccent: string;
  accentText: string;
  accentTint: string;
  warningText: string;
  warningBackground: string;
  warningBorder: string;
  errorText: string;
  errorBackground: string;
  errorBorder: string;
  mapPanel: string;
  /** Background of a button that floats on the map; its icon is `onMapControl`. */
  mapControl: string;
  mapControlBorder: string;
  onMapControl: string;
  /** The GPS dot and its accuracy ring. */
  position: string;
  positionOutline: string;
  /** What a viewshed shows as visible. No base map or land class uses this hue. */
  analysis: string;
  unknownArea: string;
  backdrop: string;
}

const light: ThemeColors = {
  screen: '#F7F8F6',
  card: '#FFFFFF',
  raisedCard: '#FFFFFF',
  subdued: '#F0F2EF',
  pressed: '#E8EBE8',
  placeholder: '#E5E8E5',
  text: '#111412',
  secondaryText: '#4F5752',
  tertiaryText: '#616A64',
  border: '#DEE2DF',
  strongBorder: '#C8CEC9',
  inputBorder: '#858D87',
  accent: '#AD5A33',
  accentPressed: '#984F2F',
  onAccent: '#FFFFFF',
  accentText: '#984F2F',
  accentTint: '#F5E9E2',
  warningText: '#785400',
  warningBackground: '#FFF4D6',
  warningBorder: '#D7A942',
  errorText: '#A4261C',
  errorBackground: '#FDE9E7',
  errorBorder: '#D97870',
  mapPanel: '#FFFFFFF0',
  mapControl: '#111827F0',
  mapControlBorder: '#FFFFFF1F',
  onMapControl: '#FFFFFF',
  position: '#1A73E8',
  positionOutline: '#FFFFFF',
  analysis: '#E6199B',
  unknownArea: '#4F5752',
  backdrop: '#11141275',
};

const dark: ThemeColors = {
  ...light,
  screen: '#0C0E0D',
  card: '#141715',
  raisedCard: '#1B1F1C',
  subdued: '#202521',
  pressed: '#292F2A',
  placeholder: '#252A26',
  text: '#F7F8F6',
  secondaryText: '#C4CAC5',
  tertiaryText: '#A4ADA6',
  border: '#343A35',
  strongBorder: '#4B534D',
  inputBorder: '#6A736D',
  accentText: '#E4A17F',
  accentTint: '#382219',
  warningText: '#E7BD62',
  warningBackground: '#2E260F',
  warningBorder: '#806A2B',
  errorText: '#E49A94',
  errorBackground: '#351816',
  errorBorder: '#8E4B46',
  mapPanel: '#141715F5',
  backdrop: '#000000A8',
};

/** Red on black, which preserves night vision. */
const night: ThemeColors = {
  screen: '#000000',
  card: '#0A0000',
  raisedCard: '#120000',
  subdued: '#1A0101',
  pressed: '#260202',
  placeholder: '#200202',
  text: '#FF4A3D',
  secondaryText: '#FA3B30',
  tertiaryText: '#F5332A',
  border: '#450807',
  strongBorder: '#70100D',
  inputBorder: '#B81D16',
  accent: '#EB2A20',
  accentPressed: '#FF4A3D',
  onAccent: '#000000',
  accentText: '#FF4A3D',
  accentTint: '#2E0303',
  warningText: '#FF4A3D',
  warningBackground: '#240202',
  warningBorder: '#8F1510',
  errorText: '#FF4A3D',
  errorBackground: '#2E0303',
  errorBorder: '#B81D16',
  mapPanel: '#0A0000F5',
  mapControl: '#0A0000F0',
  mapControlBorder: '#70100D',
  onMapControl: '#FF4A3D',
  position: '#FF4A3D',
  positionOutline: '#000000',
  analysis: '#FF4A3D',
  unknownArea: '#450807',
  backdrop: '#000000CC',
};

export const THEME_COLORS = { light, dark, night };
export type ThemeName = keyof typeof THEME_COLORS;
