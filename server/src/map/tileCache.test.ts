import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { millisecondsInHour } from 'date-fns/constants';
import { beforeEach, expect, it } from 'vitest';
import { createTileCache } from './tileCache';

const TILE = Buffer.alloc(10_000);
let clock;
let cache;

beforeEach(() => {
  clock = createFakeClock();
  cache = createTileCache(clock, 15_000);
  cache.addTile('first', TILE);
});

it('returns an added tile', () => {
  expect(cache.findTile('first')).toBe(TILE);
});

it('refuses a tile that would exceed maxByteCount', () => {
  expect(cache.addTile('second', TILE)).toBe(false);
  expect(cache.findTile('second')).toBeUndefined();
});

it('replaces its tiles after an hour', () => {
  clock.advanceTime(millisecondsInHour);

  cache.addTile('second', TILE);

  expect([cache.findTile('first'), cache.findTile('second')]).toEqual([undefined, TILE]);
});
