import type { LonLat } from '@sidehill/core/geodesy';
import { RECORD_TYPES } from '@sidehill/core/records';
import { formatKey } from '@sidehill/core/sync';
import type { GeoJSONSource, Map as MapLibreMap, Point } from 'maplibre-gl';
import { z } from 'zod';

const HIT_TOLERANCE_PX = 4;
/** A shape is hit on its outline only, so that a click inside it still describes the land. */
const CLICKABLE_LAYER_IDS = [
  'markers-disc',
  'clusters-disc',
  'favorites-disc',
  'tracks-casing',
  'shapes-casing',
];

const recordPropertiesSchema = z.object({ id: z.string(), recordType: z.enum(RECORD_TYPES) });

interface ClusterHit {
  kind: 'cluster';
  sourceId: string;
  clusterId: number;
  center: LonLat;
}

/** Returns the topmost record or cluster of markers at `point`. */
export function findRecordAt(
  map: MapLibreMap,
  { x, y }: Point,
): ClusterHit | { kind: 'record'; key: string } | null {
  const [feature] = map.queryRenderedFeatures(
    [
      [x - HIT_TOLERANCE_PX, y - HIT_TOLERANCE_PX],
      [x + HIT_TOLERANCE_PX, y + HIT_TOLERANCE_PX],
    ],
    { layers: CLICKABLE_LAYER_IDS.filter((id) => map.getLayer(id)) },
  );
  if (!feature) return null;
  if (feature.properties.cluster && feature.geometry.type === 'Point') {
    return {
      kind: 'cluster',
      sourceId: feature.source,
      clusterId: Number(feature.properties.cluster_id),
      center: feature.geometry.coordinates as LonLat,
    };
  }
  const { recordType, id } = recordPropertiesSchema.parse(feature.properties);
  return { kind: 'record', key: formatKey({ type: recordType, id }) };
}

/** Zooms in on the cluster until it splits. */
export async function expandCluster(
  map: MapLibreMap,
  { sourceId, clusterId, center }: ClusterHit,
): Promise<void> {
  const zoom = await map.getSource<GeoJSONSource>(sourceId)?.getClusterExpansionZoom(clusterId);
  map.easeTo({ center, zoom });
}
