import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { GLYPH_BYTE_COUNT } from './glyphRanges';
import { createGlyphRoutes } from './routes';

const router = createGlyphRoutes().onError(({ status }) => new Response(null, { status }));

function requestAllRanges() {
  return Promise.all(
    Array.from({ length: 256 }, async (_, index) => {
      const range = `${index * 256}-${index * 256 + 255}`;
      const response = await router.request(`/glyphs/Noto%20Sans%20Regular/${range}.pbf`);
      return { range, body: Buffer.from(await response.arrayBuffer()) };
    }),
  );
}

describe('GET /glyphs', () => {
  it('answers each of the 256 ranges that a pack requests', async () => {
    const responses = await requestAllRanges();

    // The protocol buffer holds the name of its range.
    expect(responses.filter(({ range, body }) => !gunzipSync(body).includes(range))).toEqual([]);
  });

  it('sends GLYPH_BYTE_COUNT bytes in all', async () => {
    const responses = await requestAllRanges();

    expect(Buffer.concat(responses.map(({ body }) => body)).length).toBe(GLYPH_BYTE_COUNT);
  });

  it.each(['Arial/0-255.pbf', 'Noto%20Sans%20Regular/1-2.pbf'])(
    'answers 404 for %s',
    async (path) => {
      expect((await router.request(`/glyphs/${path}`)).status).toBe(404);
    },
  );
});
