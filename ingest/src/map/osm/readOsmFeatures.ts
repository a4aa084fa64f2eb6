import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { calculatePathBounds } from '@sidehill/core/geodesy';
import type { Geometry, Point } from 'geojson';
import type { Classification, MapFeature } from '../topo/mapFeature';
import { assembleLines, assemblePolygons } from './assembleGeometry';
import { classifyArea, classifyLine, classifyPlace } from './classifyTags';
import { createGeometryIndex, type GeometryIndex, type WayPath } from './geometryIndex';
import { type OsmElement, type OsmRelation, readOsmElements } from './readOsmElements';

/** Calls `assemble` only for an element that is on the map, which most are not. */
function createFeatures(
  classification: Classification | undefined,
  assemble: () => Geometry[],
): MapFeature[] {
  return classification ? assemble().map((geometry) => ({ ...classification, geometry })) : [];
}

/** Campsites are often drawn as areas, and the map shows them as points. */
function locateCenter(wayPath: WayPath): Point[] {
  const positions = wayPath.filter((position) => position !== null);
  if (positions.length === 0) return [];
  const [west, south, east, north] = calculatePathBounds(positions);
  return [{ type: 'Point', coordinates: [(west + east) / 2, (south + north) / 2] }];
}

function assembleMultipolygon({ members }: OsmRelation, index: GeometryIndex): Geometry[] {
  const ways = members.filter(({ type }) => type === 'way');
  return assemblePolygons(
    ways.filter(({ role }) => role !== 'inner').map(({ ref }) => index.getWayPath(ref)),
    ways.filter(({ role }) => role === 'inner').map(({ ref }) => index.getWayPath(ref)),
  );
}

function convertElement(element: OsmElement, index: GeometryIndex): MapFeature[] {
  const { tags } = element;
  if (!tags) return [];
  if (element.type === 'node') {
    return createFeatures(classifyPlace(tags), () => [
      { type: 'Point', coordinates: [element.lon, element.lat] },
    ]);
  }
  if (element.type === 'way') {
    return [
      ...createFeatures(classifyLine(tags), () => assembleLines(index.getWayPath(element.id))),
      ...createFeatures(classifyArea(tags), () =>
        assemblePolygons([index.getWayPath(element.id)], []),
      ),
      ...createFeatures(classifyPlace(tags), () => locateCenter(index.getWayPath(element.id))),
    ];
  }
  if (element.type === 'relation' && tags.type === 'multipolygon') {
    return createFeatures(classifyArea(tags), () => assembleMultipolygon(element, index));
  }
  return [];
}

/** Streams the map features of an `.osm.pbf` file in one pass. */
export async function* readOsmFeatures(
  filePath: string,
  scratchDirectory: string,
): AsyncGenerator<MapFeature> {
  const index = createGeometryIndex(path.join(scratchDirectory, `${randomUUID()}.sqlite`));
  let hasReadWays = false;
  try {
    for await (const elements of readOsmElements(filePath)) {
      const nodes = elements.filter((element) => element.type === 'node');
      const ways = elements.filter((element) => element.type === 'way');
      if (hasReadWays && nodes.length > 0) {
        throw new Error('nodes must precede ways; reorder the file with "osmium sort"');
      }
      hasReadWays ||= ways.length > 0;
      index.addNodes(nodes);
      index.addWays(ways);
      yield* elements.flatMap((element) => convertElement(element, index));
    }
  } finally {
    index.close();
  }
}
