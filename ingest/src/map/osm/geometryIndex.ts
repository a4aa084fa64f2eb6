import type { LonLat } from '@sidehill/core/geodesy';
import Database from 'libsql';
import type { OsmNode, OsmWay } from './readOsmElements';

/** OpenStreetMap's precision. Integers take half the space of floating-point numbers. */
const UNITS_PER_DEGREE = 1e7;

const SCHEMA = `
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA cache_size = -65536;
  CREATE TABLE nodes (id INTEGER PRIMARY KEY, lon INTEGER, lat INTEGER);
  CREATE TABLE ways (id INTEGER PRIMARY KEY, node_ids TEXT);
`;

/** A way's positions, with null for each node that lies outside the extract. */
export type WayPath = (LonLat | null)[];

/** The nodes and ways read so far. They are on disk, because a state has tens of millions. */
export interface GeometryIndex {
  addNodes(nodes: OsmNode[]): void;
  addWays(ways: OsmWay[]): void;
  /** Returns an empty path for a way that lies outside the extract. */
  getWayPath(wayId: number): WayPath;
  close(): void;
}

export function createGeometryIndex(filePath: string): GeometryIndex {
  const database = new Database(filePath);
  database.exec(SCHEMA);
  // Rows are batched as JSON arrays, because one call per row would take most of the time.
  const insertNodes = database.prepare(
    'INSERT OR REPLACE INTO nodes SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
  );
  const insertWays = database.prepare(
    'INSERT OR REPLACE INTO ways SELECT value ->> 0, value -> 1 FROM json_each(?)',
  );
  const selectPath = database.prepare(`
    SELECT json_group_array(json_array(lon, lat)) AS path
    FROM json_each((SELECT node_ids FROM ways WHERE id = ?)) AS reference
    LEFT JOIN nodes ON nodes.id = reference.value
  `);
  const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);

  return {
    addNodes(nodes) {
      insertNodes.run([
        JSON.stringify(nodes.map(({ id, lon, lat }) => [id, toUnits(lon), toUnits(lat)])),
      ]);
    },
    addWays(ways) {
      insertWays.run([JSON.stringify(ways.map(({ id, refs }) => [id, refs]))]);
    },
    getWayPath(wayId) {
      const { path } = selectPath.get([wayId]) as { path: string };
      return (JSON.parse(path) as (LonLat | [null, null])[]).map(([lon, lat]) =>
        lon === null ? null : [lon / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE],
      );
    },
    close() {
      database.close();
    },
  };
}
