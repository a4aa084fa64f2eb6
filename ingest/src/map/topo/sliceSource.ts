import { type BoundingBox, type LonLat, mergeBounds } from '@sidehill/core/geodesy';
import { type TileCoordinates, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { bbox } from '@turf/bbox';
import { coordAll } from '@turf/meta';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { getChildTiles } from '../raster/pixelGrid';
import type { VectorSource } from '../sources';
import { readMapFeatures } from '../vector/readMapFeatures';
import { createAreaLabels } from './areaLabels';
import { openFeatureCache, type Slice } from './featureCache';
import { getMinZoom, type MapFeature, serializeTileFeatures, type TileFeature } from './mapFeature';
import { TILE_EXTENT, UNITS_PER_PIXEL } from './tileGeometry';

/** Bounds the memory of a worker thread, whatever the size of the file. */
const BATCH_VERTEX_COUNT = 50_000;
/** Keeps a wide line from showing where a polygon was clipped. */
const TILE_BUFFER = 16 * UNITS_PER_PIXEL;
/** Mainland Alaska spans 38°. */
const MAX_FEATURE_SPAN_DEG = 40;

export interface SliceTask {
  source: VectorSource;
  featureCachePath: string;
  scratchDirectory: string;
}

async function* iterateBatches(features: AsyncIterable<MapFeature>): AsyncGenerator<MapFeature[]> {
  const batch: MapFeature[] = [];
  let vertexCount = 0;
  for await (const feature of features) {
    batch.push(feature);
    vertexCount += coordAll(feature.geometry).length;
    if (vertexCount < BATCH_VERTEX_COUNT) continue;
    yield batch.splice(0);
    vertexCount = 0;
  }
  if (batch.length > 0) yield batch;
}

/** @throws RangeError for a feature that a stray vertex, such as 0, 0, spreads over millions of tiles. */
function measureFeatureBounds({ geometry }: MapFeature): BoundingBox {
  const bounds = bbox(geometry, { recompute: true }) as BoundingBox;
  const [west, south, east, north] = bounds;
  if (Math.max(east - west, north - south) <= MAX_FEATURE_SPAN_DEG) return bounds;
  throw new RangeError(
    `a feature spans over ${MAX_FEATURE_SPAN_DEG}° (${bounds.join(', ')}); remove its stray vertex or split it`,
  );
}

/** Cuts `features` into tiles. They are simplified at every zoom except the highest. */
function sliceFeatures(features: MapFeature[]): Slice[] {
  const tileIndex = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry, properties }, id) => ({
        type: 'Feature',
        id,
        geometry,
        properties,
      })),
    },
    { maxZoom: TILESET_MAX_ZOOMS.topo, indexMaxZoom: 0, extent: TILE_EXTENT, buffer: TILE_BUFFER },
  );
  const minZooms = features.map(getMinZoom);
  const toTileFeature = ({ id, ...clipped }: LegacyFeature): TileFeature => {
    const { layer, geometry } = features[id as number]!;
    const position = geometry.type === 'Point' ? (geometry.coordinates as LonLat) : undefined;
    return { ...clipped, layer, position };
  };

  const slices: Slice[] = [];
  const visitTile = (tile: TileCoordinates): void => {
    const clippedFeatures = tileIndex.getTile(tile.z, tile.x, tile.y)?.features;
    if (!clippedFeatures) return;
    const visibleFeatures = clippedFeatures.filter(({ id }) => minZooms[id as number]! <= tile.z);
    if (visibleFeatures.length > 0) {
      slices.push({
        tile,
        serializedFeatures: serializeTileFeatures(visibleFeatures.map(toTileFeature)),
      });
    }
    if (tile.z < TILESET_MAX_ZOOMS.topo) getChildTiles(tile).forEach(visitTile);
  };
  visitTile({ z: 0, x: 0, y: 0 });
  return slices;
}

/** Writes the features of a source to the feature cache, and returns their bounds. */
export async function sliceSource({
  source,
  featureCachePath,
  scratchDirectory,
}: SliceTask): Promise<BoundingBox> {
  const cache = openFeatureCache(featureCachePath);
  const batchBounds: BoundingBox[] = [];
  try {
    for await (const features of iterateBatches(readMapFeatures(source, scratchDirectory))) {
      batchBounds.push(mergeBounds(features.map(measureFeatureBounds)));
      cache.addSlices(source, sliceFeatures([...features, ...createAreaLabels(features)]));
    }
  } finally {
    cache.close();
  }
  if (batchBounds.length === 0) throw new Error('the file has no features for the map');
  return mergeBounds(batchBounds);
}
