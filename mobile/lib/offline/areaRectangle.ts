import {
  type BoundingBox,
  calculateDistanceM,
  type LonLat,
  type Position,
  toLonLat,
  toPosition,
} from '@sidehill/core/geodesy';
import type { MultiPolygon } from 'geojson';

/** Two opposite corners, in either order. */
export type AreaCorners = [LonLat, LonLat];

export function toBoundingBox([[lonA, latA], [lonB, latB]]: AreaCorners): BoundingBox {
  return [Math.min(lonA, lonB), Math.min(latA, latB), Math.max(lonA, lonB), Math.max(latA, latB)];
}

/** Returns a rectangle as wide as the view and half as tall, around its centre. */
export function createInitialCorners([west, south, east, north]: BoundingBox): AreaCorners {
  const marginDeg = (north - south) / 4;
  return [
    [Math.max(west, -180), north - marginDeg],
    [Math.min(east, 180), south + marginDeg],
  ];
}

/** Moves whichever of the rectangle's four corners is nearest to `position` there. */
export function moveNearestCorner(corners: AreaCorners, position: Position): AreaCorners {
  const [west, south, east, north] = toBoundingBox(corners);
  const oppositeCorner: LonLat = [
    position.lon < (west + east) / 2 ? east : west,
    position.lat < (south + north) / 2 ? north : south,
  ];
  return [toLonLat(position), oppositeCorner];
}

export function measureRectangle([west, south, east, north]: BoundingBox): {
  widthM: number;
  heightM: number;
} {
  const southWest = toPosition([west, south]);
  return {
    widthM: calculateDistanceM(southWest, { lat: south, lon: east }),
    heightM: calculateDistanceM(southWest, { lat: north, lon: west }),
  };
}

export function createRectangles(boxes: BoundingBox[]): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: boxes.map(([west, south, east, north]) => [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ]),
  };
}
