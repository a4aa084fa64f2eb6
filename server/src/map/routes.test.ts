import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { BoundingBox } from '@sidehill/core/geodesy';
import { fetchMapInfo } from '@sidehill/core/mapStyle';
import { type AreaDefinition, fetchAreaEstimate } from '@sidehill/core/offline';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { type TilesetFixture, writeTileset } from '@sidehill/dev/testing/tilesetFixture';
import { PbfWriter } from 'pbf';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { sendRequest } from '../__tests__/http';
import { GLYPH_BYTE_COUNT } from '../glyphs/glyphRanges';
import { createLogger } from '../logger';

const BOUNDS: BoundingBox = [-110.1, 44.9, -109.9, 45.1];
/** Lies within one tile at every zoom up to 17. At zoom 10 that tile is 199/368. */
const SMALL_BBOX: BoundingBox = [-110.0001, 45.0001, -110.00005, 45.00015];
let server: TestServer;

function publishTileset(fixture: Pick<TilesetFixture, 'name'> & Partial<TilesetFixture>) {
  writeTileset(server.mapDataDirectory, {
    bounds: BOUNDS,
    maxZoom: 12,
    createTile({ z, x, y }) {
      const text = `${fixture.name} ${z}/${x}/${y}`;
      return fixture.name === 'topo' ? gzipSync(text) : Buffer.from(text);
    },
    ...fixture,
  });
}

function publishTopoWithLayer(layerName: string) {
  const writer = new PbfWriter();
  writer.writeMessage(3, () => writer.writeStringField(1, layerName), undefined);
  const tile = gzipSync(writer.finish());
  publishTileset({ name: 'topo', createTile: () => tile });
}

function getSatellitePath() {
  return path.join(server.mapDataDirectory, 'satellite.mbtiles');
}

function fetchTile(tilePath: string, headers?: Record<string, string>) {
  return sendRequest(server, `GET /tiles/${tilePath}`, { headers });
}

beforeAll(async () => {
  server = await startTestServer({ logger: createLogger('silent') });
  return server.stop;
});

beforeEach(() => {
  for (const name of ['satellite', 'topo', 'terrain'] as const) publishTileset({ name });
});

describe('tiles', () => {
  it.each([
    ['satellite', 'satellite', 'image/webp'],
    ['terrain', 'terrain', 'image/png'],
    ['topo', 'topo', 'application/vnd.mapbox-vector-tile'],
    ['hybrid', 'topo', 'application/vnd.mapbox-vector-tile'],
  ])('serves %s from the %s tileset as %s', async (style, tilesetName, contentType) => {
    const response = await fetchTile(`${style}/10/199/368`);

    expect(response.headers.get('Content-Type')).toBe(contentType);
    expect(await response.text()).toBe(`${tilesetName} 10/199/368`);
  });

  it.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])('answers Accept-Encoding "%s" with Content-Encoding %s', async (acceptEncoding, expected) => {
    const response = await fetchTile('topo/10/199/368', { 'Accept-Encoding': acceptEncoding });

    expect(response.headers.get('Content-Encoding')).toBe(expected);
    expect(await response.text()).toBe('topo 10/199/368');
  });

  it.each([
    ['satellite/10/199/368?online=1', 200],
    ['satellite/10/0/0', 404],
    ['satellite/1/5/5', 404],
    ['topo/10/0/0', 204],
    ['satellite/10/-1/0', 400],
    ['satellite/9999/0/0', 400],
    ['..%2Fsatellite/10/199/368', 400],
  ])('answers %s with status %i', async (tilePath, expectedStatus) => {
    expect((await fetchTile(tilePath)).status).toBe(expectedStatus);
  });

  it('sends the whole of a tile that exceeds the socket buffers', async () => {
    const tile = randomBytes(20_000_000);
    publishTileset({ name: 'satellite', maxZoom: 0, createTile: () => tile });

    const body = await (await fetchTile('satellite/0/0/0')).arrayBuffer();

    expect(tile.equals(Buffer.from(body))).toBe(true);
  });

  it('allows an expired tile to be drawn offline', async () => {
    const response = await fetchTile('satellite/10/199/368');

    expect(response.headers.get('Cache-Control')).toMatch(/^public, max-age=\d+$/);
  });

  it('answers 304 to the current ETag', async () => {
    const { headers } = await fetchTile('satellite/10/199/368');

    const response = await fetchTile('satellite/10/199/368', {
      'If-None-Match': headers.get('ETag'),
    });

    expect(response.status).toBe(304);
  });

  it('serves a replaced file without a restart', async () => {
    const { headers } = await fetchTile('satellite/10/199/368');

    publishTileset({ name: 'satellite', createTile: () => Buffer.from('new imagery') });

    const response = await fetchTile('satellite/10/199/368', {
      'If-None-Match': headers.get('ETag'),
    });
    expect(await response.text()).toBe('new imagery');
  });

  it('serves a vector tile again from the cache', async () => {
    await fetchTile('topo/10/199/368');

    expect(await (await fetchTile('topo/10/199/368')).text()).toBe('topo 10/199/368');
  });

  it('serves no cached vector tile of a replaced file', async () => {
    await fetchTile('topo/10/199/368');

    publishTileset({ name: 'topo', createTile: () => gzipSync('new roads') });

    expect(await (await fetchTile('topo/10/199/368')).text()).toBe('new roads');
  });

  it('serves a file that appears after a request missed it', async () => {
    await rm(getSatellitePath());
    expect((await fetchTile('satellite/10/199/368')).status).toBe(404);

    publishTileset({ name: 'satellite' });

    expect((await fetchTile('satellite/10/199/368')).status).toBe(200);
  });

  it('answers 500 for a corrupt file, because a download would skip a 404', async () => {
    await rm(getSatellitePath());
    await writeFile(getSatellitePath(), 'not a database');

    expect((await fetchTile('satellite/10/199/368')).status).toBe(500);
  });
});

describe('styles', () => {
  it('refers to the tiles under the public URL, with their credits', async () => {
    const style = await (await sendRequest(server, 'GET /styles/hybrid.json')).json();

    expect(style.sources.satellite).toMatchObject({
      tiles: [`${server.url}/tiles/satellite/{z}/{x}/{y}`],
      attribution: 'Test satellite data',
    });
  });

  it('reports the union of the bounds of all tilesets', async () => {
    publishTileset({ name: 'terrain', bounds: [-110, 45, -109.8, 45.2] });

    const { bounds } = await fetchMapInfo(server.createApiClient());

    expect(bounds).toEqual([-110.1, 44.9, -109.8, 45.2]);
  });
});

describe('size estimate', () => {
  function fetchEstimate(area: Partial<AreaDefinition>) {
    return fetchAreaEstimate(server.createApiClient(), {
      bbox: SMALL_BBOX,
      style: 'hybrid',
      minZoom: 0,
      maxZoom: 17,
      ...area,
    });
  }

  it('counts each tileset up to its own last zoom', async () => {
    const { tileCount } = await fetchEstimate({});

    expect(tileCount).toBe(18 + 15 + 14);
  });

  it("adds the glyphs to the stored sizes of the style's tiles", async () => {
    publishTileset({ name: 'topo', createTile: () => Buffer.alloc(100) });
    publishTileset({ name: 'satellite', createTile: () => Buffer.alloc(9000) });
    publishTileset({ name: 'terrain', createTile: () => undefined });

    const { byteCount } = await fetchEstimate({ style: 'satellite', minZoom: 10 });

    expect(byteCount).toBe(3 * (100 + 9000) + GLYPH_BYTE_COUNT);
  });

  it("includes the bundle's elevation for a style that draws no terrain", async () => {
    const withElevation = await fetchEstimate({ style: 'satellite' });
    publishTileset({ name: 'terrain', createTile: () => undefined });

    const withoutElevation = await fetchEstimate({ style: 'satellite' });

    expect(withElevation.byteCount).toBeGreaterThan(withoutElevation.byteCount);
  });

  it('refuses an area over 100,000 tiles and names the limit', async () => {
    await expect(fetchEstimate({ bbox: [-180, -85, 180, 85] })).rejects.toThrow('limit is 100,000');
  });

  it('refuses an area whose bundle is over the limit, even at a low zoom', async () => {
    await expect(fetchEstimate({ bbox: [-180, -85, 180, 85], maxZoom: 1 })).rejects.toThrow(
      'Choose a smaller area.',
    );
  });

  it('refuses an area outside the bounds', async () => {
    await expect(fetchEstimate({ bbox: [-92.3, 46.6, -92.2, 46.7] })).rejects.toMatchObject({
      code: 'outside_coverage',
    });
  });

  it('refuses an area whose tiles hold only the elevation mask', async () => {
    publishTileset({ name: 'terrain', createTile: () => undefined });
    publishTopoWithLayer('elevation_mask');

    await expect(fetchEstimate({ style: 'topo' })).rejects.toThrow('map coverage');
  });

  it('accepts an area that has roads and no elevation', async () => {
    publishTileset({ name: 'terrain', createTile: () => undefined });
    publishTopoWithLayer('road');

    expect((await fetchEstimate({ style: 'topo' })).byteCount).toBeGreaterThan(GLYPH_BYTE_COUNT);
  });

  it('refuses a satellite area within the bounds that has no imagery', async () => {
    publishTopoWithLayer('road');
    publishTileset({
      name: 'satellite',
      createTile: ({ z }) => (z < 8 ? Buffer.alloc(1) : undefined),
    });

    await expect(fetchEstimate({ style: 'satellite' })).rejects.toThrow('satellite coverage');
  });

  it.each<Partial<AreaDefinition>>([
    { minZoom: 12, maxZoom: 10 },
    { minZoom: 15 },
    { bbox: [-109, 45, -110, 46] },
  ])('refuses %j', async (area) => {
    await expect(fetchEstimate(area)).rejects.toMatchObject({ status: 400 });
  });
});
