import { describe, expect, it } from 'vitest';
import { createBaselines } from './baselines';
import type { TileFeature } from './mapFeature';
import type { TilePoint } from './tileGeometry';

/** Runs east across the tile and its buffer, between y = 2000 and y = 2080. */
const ZIGZAG = Array.from({ length: 69 }, (_, index): TilePoint => [
  -128 + 64 * index,
  2000 + 80 * (index % 2),
]);

function createUnit(...points: TilePoint[]): TileFeature {
  const ring: TilePoint[] = [...points, [...points[0]!]];
  return { layer: 'hunting_unit', type: 3, geometry: [ring], tags: { name: '44' } };
}

function createRectangularUnit(left: number, top: number, right: number, bottom: number) {
  return createUnit([left, top], [right, top], [right, bottom], [left, bottom]);
}

function createStream(line: TilePoint[], name?: string): TileFeature {
  return { layer: 'stream', type: 2, geometry: [line], tags: { name } };
}

/** Returns each baseline as its start x, start y, end x and end y. */
function listBaselines(...features: TileFeature[]) {
  return createBaselines(features, 14)
    .flatMap(({ geometry }) => geometry as TilePoint[][])
    .map((line) => line.flat());
}

describe('the baselines of a polygon', () => {
  it('are one straight line inside each side of a parcel', () => {
    expect(listBaselines(createRectangularUnit(1000, 1000, 3000, 3000))).toEqual([
      [1000, 1096, 3000, 1096],
      [2904, 1000, 2904, 3000],
      [3000, 2904, 1000, 2904],
      [1096, 3000, 1096, 1000],
    ]);
  });

  it('clear every bend of a winding boundary', () => {
    const unit = createUnit(...ZIGZAG, [4224, 4224], [-128, 4224]);

    expect(listBaselines(unit)).toEqual([[-128, 2176, 4224, 2176]]);
  });

  it('omit the edges at which it was clipped to the tile', () => {
    expect(listBaselines(createRectangularUnit(-128, -128, 4224, 4224))).toEqual([]);
  });

  it('omit a strip that is narrower than a label', () => {
    expect(listBaselines(createRectangularUnit(-128, 2000, 4224, 2180))).toEqual([]);
  });
});

describe('the baselines of a stream', () => {
  it('span its reaches, in whichever order they are listed', () => {
    const reaches = [ZIGZAG.slice(40), ZIGZAG.slice(0, 21), ZIGZAG.slice(20, 41)];

    const baselines = listBaselines(...reaches.map((reach) => createStream(reach, 'Lime Creek')));

    expect(baselines).toEqual([[-128, 2080, 4224, 2080]]);
  });

  it('are absent if it has no name', () => {
    expect(listBaselines(createStream(ZIGZAG))).toEqual([]);
  });
});
