/** The map features and layers that both apps draw a viewshed and a line of sight with. */
import type { Feature, FeatureCollection, Geometry, MultiPolygon } from 'geojson';
import { createCircleRing, type LonLat, type Position, toLonLat } from '../geodesy';
import type { RecordLayer } from '../recordLayers';
import { getCellLonLat, getSideCellCount } from '../terrain';
import type { ThemeColors } from '../theme';
import type { LineOfSight } from './lineOfSight';
import { type Viewshed, VIEWSHED_RADIUS_M, VISIBILITY } from './viewshed';

type Role = 'visible' | 'unknown' | 'limit' | 'clearLine' | 'blockedLine' | 'endPoint';

export function createViewshedFeatures(viewshed: Viewshed): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      createFeature('visible', traceCells(viewshed, VISIBILITY.visible)),
      createFeature('unknown', traceCells(viewshed, VISIBILITY.unknown)),
      createFeature('limit', {
        type: 'LineString',
        coordinates: createCircleRing(viewshed.center, VIEWSHED_RADIUS_M),
      }),
    ],
  };
}

/** The line is solid as far as the view is known to be clear, and dashed from there. */
export function createSightLineFeatures(
  observer: Position,
  target: Position,
  line: LineOfSight,
): FeatureCollection {
  const clearEnds = { visible: target, unknown: observer };
  const clearEnd = line.status === 'blocked' ? line.obstruction : clearEnds[line.status];
  return {
    type: 'FeatureCollection',
    features: [
      createFeature('clearLine', {
        type: 'LineString',
        coordinates: [observer, clearEnd].map(toLonLat),
      }),
      createFeature('blockedLine', {
        type: 'LineString',
        coordinates: [clearEnd, target].map(toLonLat),
      }),
      createFeature('endPoint', { type: 'Point', coordinates: toLonLat(target) }),
    ],
  };
}

export function createViewshedLayers(colors: ThemeColors): RecordLayer[] {
  // Antialiasing would draw a seam between the rectangles of adjacent rows.
  const fill = { 'fill-antialias': false, 'fill-opacity': 0.45 };
  return [
    {
      id: 'viewshed-visible',
      type: 'fill',
      filter: matchRole('visible'),
      paint: { ...fill, 'fill-color': colors.analysis },
    },
    {
      id: 'viewshed-unknown',
      type: 'fill',
      filter: matchRole('unknown'),
      paint: { ...fill, 'fill-color': colors.unknownArea },
    },
    {
      id: 'viewshed-limit',
      type: 'line',
      filter: matchRole('limit'),
      paint: { 'line-color': colors.analysis, 'line-width': 1.5 },
    },
  ];
}

export function createSightLineLayers(colors: ThemeColors): RecordLayer[] {
  const line = { 'line-color': colors.accent, 'line-width': 3 };
  return [
    {
      id: 'sight-casing',
      type: 'line',
      paint: { 'line-color': colors.positionOutline, 'line-width': 6 },
    },
    { id: 'sight-clear', type: 'line', filter: matchRole('clearLine'), paint: line },
    {
      id: 'sight-blocked',
      type: 'line',
      filter: matchRole('blockedLine'),
      paint: { ...line, 'line-dasharray': [1, 2] },
    },
    {
      id: 'sight-end',
      type: 'circle',
      filter: matchRole('endPoint'),
      paint: {
        'circle-color': colors.accent,
        'circle-radius': 6,
        'circle-stroke-color': colors.positionOutline,
        'circle-stroke-width': 2,
      },
    },
  ];
}

function matchRole(role: Role): RecordLayer['filter'] {
  return ['==', ['get', 'role'], role];
}

function createFeature(role: Role, geometry: Geometry): Feature {
  return { type: 'Feature', geometry, properties: { role } };
}

/** Returns one rectangle for each run of `value` in a row. */
function traceCells(viewshed: Viewshed, value: number): MultiPolygon {
  const sideCount = getSideCellCount(viewshed);
  const edges = Array.from({ length: sideCount + 1 }, (_, index) =>
    getCellLonLat(viewshed, index - 0.5, index - 0.5).map((degrees) => Number(degrees.toFixed(6))),
  );
  const getCorner = (column: number, row: number): LonLat => [edges[column]![0]!, edges[row]![1]!];

  const coordinates: LonLat[][][] = [];
  for (let row = 0; row < sideCount; row++) {
    const cells = viewshed.cells.subarray(row * sideCount, (row + 1) * sideCount);
    let start = cells.indexOf(value);
    while (start !== -1) {
      let end = start + 1;
      while (cells[end] === value) end += 1;
      coordinates.push([
        [
          getCorner(start, row),
          getCorner(start, row + 1),
          getCorner(end, row + 1),
          getCorner(end, row),
          getCorner(start, row),
        ],
      ]);
      start = cells.indexOf(value, end);
    }
  }
  return { type: 'MultiPolygon', coordinates };
}
