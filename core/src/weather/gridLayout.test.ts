import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { BoundingBox } from '../geodesy';
import { chooseGridLayout, getGridBounds, roundToWeatherCell } from './gridLayout';

const createDegreeArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((millidegrees) => millidegrees / 1000);
const boundingBoxArbitrary = fc
  .tuple(
    createDegreeArbitrary(-180, 180),
    createDegreeArbitrary(-90, 90),
    createDegreeArbitrary(0, 3),
  )
  .map(([west, south, spanDeg]): BoundingBox => [
    west,
    south,
    Math.min(180, west + spanDeg),
    Math.min(90, south + spanDeg),
  ]);

it('rounds a position to the centre of its 0.05° cell', () => {
  expect(roundToWeatherCell({ lat: 45.1349, lon: -110.0251 })).toEqual({
    lat: 45.15,
    lon: -110.05,
  });
});

it('lays out one whole cell for a point on a node', () => {
  expect(getGridBounds(chooseGridLayout([-110, 45, -110, 45]))).toEqual([-110, 45, -109.95, 45.05]);
});

it('keeps the cell for a point on the edge of the world inside it', () => {
  expect(getGridBounds(chooseGridLayout([180, 90, 180, 90]))).toEqual([179.95, 89.95, 180, 90]);
});

it('chooses the same layout for the rounded bounds that the server receives', () => {
  fc.assert(
    fc.property(boundingBoxArbitrary, (bbox) => {
      const layout = chooseGridLayout(bbox);

      expect(chooseGridLayout(getGridBounds(layout))).toEqual(layout);
    }),
    { seed: 1 },
  );
});
