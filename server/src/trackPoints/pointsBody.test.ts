import { Readable } from 'node:stream';
import { trackPointsBodySchema } from '@sidehill/core/sync';
import { buildTrackPoints } from '@sidehill/dev/testing/recordFixtures';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parsePointsBody } from './pointsBody';

const POINT_JSON = '{"lat":45,"lon":-110}';
const FRAGMENTS = [
  '',
  ...'{}[]",:-.09\\\0é',
  'e999',
  'null',
  '\\ud800',
  '"points":',
  '"__proto__":{},',
];

async function parsePoints(body: string) {
  return (await Readable.from(parsePointsBody(Buffer.from(body))).toArray()).flat();
}

it('reads indented JSON that spans many chunks', async () => {
  const points = buildTrackPoints(5000);

  expect(await parsePoints(JSON.stringify({ points }, null, 2))).toEqual(points);
});

it('ignores unknown fields', async () => {
  const body = '{"version":2,"points":[{"lat":45,"lon":-110,"heartRate":90}]}';

  expect(await parsePoints(body)).toEqual(await parsePoints(`{"points":[${POINT_JSON}]}`));
});

it.each([
  '',
  '{}',
  '{"points":null}',
  `[${POINT_JSON}]`,
  `{"points":{"0":${POINT_JSON}}}`,
  `{"points":[${POINT_JSON}`,
  `{"points":[${POINT_JSON}]}]`,
  `{"points":[${POINT_JSON}],"points":[${POINT_JSON}]}`,
])('refuses the body %s', async (body) => {
  await expect(parsePoints(body)).rejects.toThrow('Expected a JSON object with one "points" array');
});

it.each([
  ['many values', `[${'0,'.repeat(1e6)}0]`],
  ['deep nesting', '['.repeat(1e6) + ']'.repeat(1e6)],
  ['a long string', `"${'a'.repeat(1e6)}"`],
])('refuses a point of %s and names the limit', async (_name, pointJson) => {
  await expect(parsePoints(`{"points":[${pointJson}]}`)).rejects.toThrow('at most 100 kB');
});

it('reads a mutated body as JSON.parse and the schema do, or answers 400 where they throw', async () => {
  const json = JSON.stringify({ points: buildTrackPoints(2) });
  const mutatedBody = fc
    .tuple(fc.noBias(fc.nat(json.length)), fc.nat(8), fc.constantFrom(...FRAGMENTS))
    .map(([index, count, fragment]) => json.slice(0, index) + fragment + json.slice(index + count));

  function getExpectedResult(body: string) {
    try {
      return trackPointsBodySchema.parse(JSON.parse(body)).points;
    } catch {
      return 400;
    }
  }

  const property = fc.asyncProperty(mutatedBody, async (body) => {
    expect(await parsePoints(body).catch((error) => error.status)).toEqual(getExpectedResult(body));
  });

  await fc.assert(property, { seed: 1, numRuns: 2000 });
});
