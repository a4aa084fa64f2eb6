import { mkdirSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTestDirectory } from './__tests__/fixtures';
import { loadSources } from './sources';

const { getPath, writeFile, writeManifest } = createTestDirectory();

describe('loadSources', () => {
  it('expands a glob relative to the manifest, in name order', async () => {
    ['naip_2.tif', 'naip_1.tif', 'other.tif'].forEach((name) => writeFile(name, name));

    const sources = await loadSources([writeManifest([{ type: 'imagery', path: 'naip_*.tif' }])]);

    expect(sources.map((source) => path.basename(source.path))).toEqual([
      'naip_1.tif',
      'naip_2.tif',
    ]);
  });

  it('matches a file geodatabase as one source', async () => {
    mkdirSync(getPath('padus.gdb'));
    writeFile('padus.gdb/a00000001.gdbtable', '');

    const sources = await loadSources([writeManifest([{ type: 'water', path: '*.gdb' }])]);

    expect(sources).toMatchObject([{ path: getPath('padus.gdb') }]);
  });

  it('accepts Windows path separators', async () => {
    const filePath = writeFile('windows.tif', '');

    const sources = await loadSources([writeManifest([{ type: 'imagery', path: '.\\win*.tif' }])]);

    expect(sources).toMatchObject([{ path: filePath }]);
  });

  it('finds a file whose name has glob characters', async () => {
    const filePath = writeFile('units (1) [2026].zip', '');

    const sources = await loadSources([
      writeManifest([{ type: 'water', path: path.basename(filePath) }]),
    ]);

    expect(sources).toMatchObject([{ path: filePath }]);
  });

  it('lists an entry that two manifests share once', async () => {
    const entry = { type: 'osm', path: writeFile('state.osm.pbf', '') } as const;

    expect(await loadSources([writeManifest([entry]), writeManifest([entry])])).toHaveLength(1);
  });

  it('reads a manifest that starts with a byte-order mark', async () => {
    const sources = [{ type: 'osm', path: writeFile('bom.osm.pbf', '') }];
    const manifestPath = writeFile('bom.json', `\uFEFF${JSON.stringify({ sources })}`);

    expect(await loadSources([manifestPath])).toMatchObject(sources);
  });

  it('names the encoding when a manifest is not UTF-8', async () => {
    const manifestPath = writeFile('utf16.json', Buffer.from('\uFEFF{}', 'utf16le'));

    await expect(loadSources([manifestPath])).rejects.toThrow('not valid for encoding utf-8');
  });

  it("changes the hash when only a shapefile's attributes change", async () => {
    const manifestPath = writeManifest([{ type: 'water', path: writeFile('lakes.shp', '') }]);
    writeFile('lakes.dbf', 'first');
    const [before] = await loadSources([manifestPath]);

    writeFile('lakes.dbf', 'second');
    const [after] = await loadSources([manifestPath]);

    expect(after!.hash).not.toBe(before!.hash);
  });

  it('changes the hash with elevationUnit', async () => {
    const entry = { type: 'elevation', path: writeFile('dem.tif', '') } as const;

    const [inMeters] = await loadSources([writeManifest([entry])]);
    const [inFeet] = await loadSources([writeManifest([{ ...entry, elevationUnit: 'feet' }])]);

    expect(inFeet!.hash).not.toBe(inMeters!.hash);
  });

  it('changes the hash of a cached file that is edited and keeps its size', async () => {
    const options = { cachePath: getPath('checksums.sqlite') };
    const manifestPath = writeManifest([{ type: 'imagery', path: 'edited.tif' }]);
    utimesSync(writeFile('edited.tif', '2025'), 1, 1);
    const [before] = await loadSources([manifestPath], options);

    utimesSync(writeFile('edited.tif', '2026'), 2, 2);
    const [after] = await loadSources([manifestPath], options);

    expect(after!.hash).not.toBe(before!.hash);
  });

  it('rejects a directory', async () => {
    const manifestPath = writeManifest([{ type: 'imagery', path: '.' }]);

    await expect(loadSources([manifestPath])).rejects.toThrow('select its files with a glob');
  });

  it('names the manifest and the path that matches no file', async () => {
    const manifestPath = writeManifest([{ type: 'elevation', path: 'missing.tif' }]);

    await expect(loadSources([manifestPath])).rejects.toThrow(
      `${manifestPath}: no file matches path "missing.tif"`,
    );
  });

  it.each([
    ['a misspelled field', { type: 'trails', path: 'a.shp', namefield: 'NAME' }, 'namefield'],
    [
      'an unknown class',
      { type: 'roads', path: 'a.shp', classMapping: { A: 'highway' } },
      'classMapping.A',
    ],
    ['land with no class', { type: 'land', path: 'a.shp' }, 'needs class or classField'],
  ])('rejects %s', async (_, source, expectedMessage) => {
    const manifestPath = writeFile('invalid.json', JSON.stringify({ sources: [source] }));

    await expect(loadSources([manifestPath])).rejects.toThrow(expectedMessage);
  });
});
