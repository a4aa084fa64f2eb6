import { describe, expect, it } from 'vitest';
import type { LonLat } from '../geodesy';
import { calculateShapeBounds, measureShape, type ShapeGeometry } from './shapeMeasurement';

// GeographicLib measures this square as 40,400.55 m² with a perimeter of 803.996 m.
const SOUTHWEST: LonLat = [-110.0012782, 44.9990962];
const SOUTHEAST: LonLat = [-109.9987218, 44.9990962];
const NORTHEAST: LonLat = [-109.9987218, 45.0009038];
const NORTHWEST: LonLat = [-110.0012782, 45.0009038];
const SQUARE = [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST];
const CIRCLE: ShapeGeometry = { type: 'circle', coords: [[-110, 45]], holes: null, radiusM: 500 };

function createPolygon(coords: LonLat[], holes: LonLat[][] | null = null): ShapeGeometry {
  return { type: 'polygon', coords, holes, radiusM: null };
}

describe('measureShape', () => {
  it.each([
    ['counterclockwise', SQUARE],
    ['clockwise', [...SQUARE].reverse()],
  ])('measures a %s square', (_winding, coords) => {
    expect(measureShape(createPolygon(coords))).toEqual({
      lengthM: expect.closeTo(803.996, 2),
      areaM2: expect.closeTo(40_400.55, 1),
      isSelfIntersecting: false,
    });
  });

  it('subtracts a hole', () => {
    const { areaM2 } = measureShape(createPolygon(SQUARE, [[SOUTHWEST, SOUTHEAST, NORTHEAST]]));

    expect(areaM2).toBeCloseTo(20_200, -1);
  });

  it('gives no area for a polygon that crosses itself', () => {
    const measurement = measureShape(createPolygon([SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST]));

    expect(measurement).toMatchObject({ areaM2: null, isSelfIntersecting: true });
  });

  it('gives no area for a polygon of two vertices', () => {
    expect(measureShape(createPolygon([SOUTHWEST, SOUTHEAST])).areaM2).toBeNull();
  });

  it('gives zero area for vertices on one meridian', () => {
    const { areaM2 } = measureShape(createPolygon([SOUTHWEST, [SOUTHWEST[0], 45], NORTHWEST]));

    expect(areaM2).toBeCloseTo(0);
  });

  it('leaves a line open', () => {
    const measurement = measureShape({ ...createPolygon(SQUARE), type: 'line' });

    expect(measurement).toMatchObject({ lengthM: expect.closeTo(603, 1), areaM2: null });
  });

  it('measures a circle as πr²', () => {
    expect(measureShape(CIRCLE).areaM2).toBeCloseTo(785_398.16, 2);
  });
});

describe('calculateShapeBounds', () => {
  it('extends a circle by its radius', () => {
    const [, , east] = calculateShapeBounds(CIRCLE);

    expect(east).toBeCloseTo(-109.99364, 5);
  });
});
