import { describe, expect, it } from 'vitest';
import { countTiles, flipTileRow, getTileBounds, getTileRange, iterateTiles } from './tileGrid';

describe('tile grid', () => {
  it('returns the bounds of the north-west quarter of the world', () => {
    expect(getTileBounds({ z: 1, x: 0, y: 0 })).toEqual([-180, 0, 0, expect.closeTo(85.0511, 4)]);
  });

  it('finds the tile that contains a small bounding box', () => {
    const range = getTileRange([-104.9, 38.6, -104.8, 38.65], 11);

    expect([...iterateTiles(range)]).toEqual([{ z: 11, x: 427, y: 785 }]);
  });

  it('limits a range to the tiles that exist', () => {
    expect(countTiles(getTileRange([-180, -90, 180, 90], 2))).toBe(16);
  });

  it('counts MBTiles rows from the south', () => {
    expect(flipTileRow(11, 791)).toBe(1256);
  });
});
