import { describe, expect, it } from 'vitest';
import { encodeOsmPbf } from '../__tests__/encodeOsmPbf';
import { collectItems, createRectangle, createTestDirectory } from '../__tests__/fixtures';
import type { OsmNode, OsmRelation, OsmTags, OsmWay } from './readOsmElements';
import { readOsmFeatures } from './readOsmFeatures';

const { getPath, writeFile } = createTestDirectory();

const OUTER_RING = createRectangle([0, 0, 4, 4]).coordinates[0]!;
const INNER_RING = createRectangle([1, 1, 2, 2]).coordinates[0]!;
/** Nodes 1 to 4 are the corners of the outer ring, and 5 to 8 those of the inner ring. */
const NODES = [...OUTER_RING.slice(0, 4), ...INNER_RING.slice(0, 4)].map(
  ([lon, lat], index): OsmNode => ({ type: 'node', id: index + 1, lon: lon!, lat: lat! }),
);
const MISSING_ID = 99;

const createWay = (id: number, refs: number[], tags?: OsmTags): OsmWay => ({
  type: 'way',
  id,
  refs,
  tags,
});

function createLake(rolesByWayId: Record<number, string>): OsmRelation {
  return {
    type: 'relation',
    tags: { type: 'multipolygon', natural: 'water' },
    members: Object.entries(rolesByWayId).map(([ref, role]) => ({
      type: 'way',
      ref: Number(ref),
      role,
    })),
  };
}

function readBytes(contents: Uint8Array | string) {
  return collectItems(readOsmFeatures(writeFile('extract.osm.pbf', contents), getPath('.')));
}

function readElements(...elements: (OsmNode | OsmWay | OsmRelation)[]) {
  return readBytes(encodeOsmPbf([...NODES, ...elements]));
}

describe('readOsmFeatures', () => {
  it.each([
    [
      { highway: 'primary', name: 'Beartooth Highway' },
      'road',
      { class: 'major', name: 'Beartooth Highway' },
    ],
    [{ highway: 'unclassified' }, 'road', { class: 'minor' }],
    [{ highway: 'track', ref: 'FS 212' }, 'road', { class: 'track', number: 'FS 212' }],
    [{ highway: 'track', ref: 'CR 243;FR 596' }, 'road', { number: 'CR 243\nFR 596' }],
    [{ highway: 'path' }, 'trail', {}],
    [{ waterway: 'river' }, 'stream', { class: 'perennial' }],
    [{ waterway: 'stream', intermittent: 'yes' }, 'stream', { class: 'intermittent' }],
    [{ waterway: 'stream', tunnel: 'culvert' }, 'stream', { class: 'perennial' }],
    [{ waterway: 'ditch' }, 'stream', { class: 'intermittent' }],
    [{ waterway: 'ditch', intermittent: 'no' }, 'stream', { class: 'perennial' }],
    [{ barrier: 'fence' }, 'infrastructure', { class: 'fence' }],
    [{ power: 'minor_line' }, 'infrastructure', { class: 'powerLine' }],
    [{ railway: 'narrow_gauge' }, 'infrastructure', { class: 'railway' }],
    [{ man_made: 'pipeline', location: 'underground' }, 'infrastructure', { class: 'pipeline' }],
    [{ man_made: 'cutline' }, 'infrastructure', { class: 'cutline' }],
    [{ man_made: 'cutline', highway: 'track' }, 'road', { class: 'track' }],
    [{ natural: 'water', name: 'Round Lake' }, 'water', { name: 'Round Lake' }],
    [{ natural: 'wood' }, 'landcover', { class: 'forest' }],
    [{ natural: 'wetland' }, 'landcover', { class: 'wetland' }],
    [{ building: 'cabin' }, 'building', {}],
    [{ tourism: 'camp_site' }, 'place', { kind: 'campsite' }],
  ])('puts a closed way tagged %j in the %s layer', async (tags, layer, properties) => {
    expect(await readElements(createWay(1, [1, 2, 3, 4, 1], tags))).toMatchObject([
      { layer, properties },
    ]);
  });

  it.each([
    [
      { natural: 'peak', ele: '3110' },
      { kind: 'peak', elevationM: 3110 },
    ],
    [{ natural: 'peak', ele: '10204 ft' }, { kind: 'peak' }],
    [{ natural: 'spring' }, { kind: 'spring' }],
    [{ barrier: 'gate' }, { kind: 'gate' }],
  ])('reads a node tagged %j as a place', async (tags, properties) => {
    const features = await readElements({ type: 'node', id: 2 ** 33, lon: -110, lat: 45, tags });

    expect(features).toEqual([
      { layer: 'place', properties, geometry: { type: 'Point', coordinates: [-110, 45] } },
    ]);
  });

  it.each([
    { highway: 'footway', footway: 'sidewalk' },
    { highway: 'proposed' },
    { railway: 'abandoned' },
    { railway: 'rail', tunnel: 'yes' },
    { waterway: 'canal', tunnel: 'flooded' },
    { landuse: 'forest', boundary: 'protected_area' },
  ])('leaves out a way tagged %j', async (tags) => {
    expect(await readElements(createWay(1, [1, 2, 3, 4, 1], tags))).toEqual([]);
  });

  it.each([
    [{ access: 'private' }, 'private'],
    [{ access: 'no' }, 'noVehicles'],
    [{ motor_vehicle: 'private' }, 'noVehicles'],
    [{ access: 'no', motor_vehicle: 'yes' }, undefined],
    [{ access: 'permissive' }, undefined],
  ])('gives a road tagged %j the restriction %s', async (tags, restriction) => {
    const [road] = await readElements(createWay(1, [1, 2], { highway: 'track', ...tags }));

    expect(road!.properties).toEqual({ class: 'track', restriction });
  });

  it('splits a way at a node outside the extract', async () => {
    const features = await readElements(
      createWay(1, [1, 2, MISSING_ID, 3, 4], { highway: 'path' }),
    );

    expect(features).toMatchObject([
      { geometry: { coordinates: OUTER_RING.slice(0, 2) } },
      { geometry: { coordinates: OUTER_RING.slice(2, 4) } },
    ]);
  });

  it('assembles a lake with an island from ways in both directions', async () => {
    const features = await readElements(
      createWay(1, [1, 2, 3]),
      createWay(2, [1, 4, 3]),
      createWay(3, [5, 6, 7, 8, 5]),
      createLake({ 1: 'outer', 2: 'outer', 3: 'inner' }),
    );

    expect(features).toMatchObject([{ geometry: { coordinates: [OUTER_RING, INNER_RING] } }]);
  });

  it('leaves out a lake whose shore is incomplete', async () => {
    expect(
      await readElements(
        createWay(1, [1, 2, 3, 4]),
        createLake({ 1: 'outer', [MISSING_ID]: 'outer' }),
      ),
    ).toEqual([]);
  });

  it('rejects a file whose ways precede their nodes', async () => {
    await expect(readBytes(encodeOsmPbf([createWay(1, [1, 2]), ...NODES]))).rejects.toThrow(
      'osmium sort',
    );
  });

  it('rejects a truncated file', async () => {
    await expect(readBytes(encodeOsmPbf(NODES).subarray(0, -5))).rejects.toThrow(
      'the file is truncated',
    );
  });

  it('rejects a corrupt block', async () => {
    const contents = encodeOsmPbf(NODES);

    await expect(readBytes(contents.fill(0, contents.length - 4))).rejects.toThrow(
      'incorrect data check',
    );
  });

  it('rejects OpenStreetMap XML', async () => {
    await expect(readBytes('<?xml version="1.0"?><osm/>')).rejects.toThrow(
      'not an OpenStreetMap PBF file',
    );
  });
});
