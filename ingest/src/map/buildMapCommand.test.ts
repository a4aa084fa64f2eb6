import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { startTestServer } from '@sidehill/dev/testing/testServer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFeature, createRectangle, createTestDirectory } from './__tests__/fixtures';
import { locateTile } from './__tests__/readTilesets';

const { getPath, writeGeoJson, writeManifest } = createTestDirectory();

function runBuildMap(manifestPath: string, mapDataDirectory: string) {
  const mainPath = path.join(import.meta.dirname, '../main.ts');
  return promisify(execFile)(
    process.execPath,
    ['--import=tsx', mainPath, 'build-map', manifestPath],
    {
      env: { ...process.env, MAP_DATA_DIR: mapDataDirectory },
    },
  );
}

describe('ingest build-map', () => {
  it('writes tiles to MAP_DATA_DIR that a running server then serves', async () => {
    const mapDataDirectory = getPath('served');
    mkdirSync(mapDataDirectory);
    const server = await startTestServer({ mapDataDirectory });
    onTestFinished(server.stop);
    const lake = createFeature(createRectangle([-110.01, 45, -110, 45.01]));

    await runBuildMap(
      writeManifest([{ type: 'water', path: writeGeoJson([lake]) }]),
      mapDataDirectory,
    );

    const { z, x, y } = locateTile([-110.005, 45.005], 14);
    const fetchStatus = async () => (await fetch(`${server.url}/tiles/topo/${z}/${x}/${y}`)).status;
    await expect.poll(fetchStatus, { timeout: 30_000 }).toBe(200);
  });

  it('exits with status 1 and names a missing file', async () => {
    const manifestPath = writeManifest([{ type: 'imagery', path: 'naip/*.tif' }]);

    await expect(runBuildMap(manifestPath, getPath('unused'))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`error: ${manifestPath}: no file matches path "naip/*.tif"`),
    });
  });
});
