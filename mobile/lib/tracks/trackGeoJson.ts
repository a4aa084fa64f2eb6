import { buildTrackFeatures, type RecordProperties } from '@sidehill/core/recordLayers';
import type { Track } from '@sidehill/core/records';
import type { TrackOutline } from '@sidehill/core/track';

/**
 * Returns the GeoJSON of the `tracks` that have an outline. Stored outlines are inserted as text,
 * because parsing them and serializing them again would dominate the time to open the Map.
 */
export function serializeTracks(
  tracks: readonly Track[],
  outlineJsonByTrackId: ReadonlyMap<string, string>,
): string {
  const features = tracks.flatMap(({ id, name, color }) => {
    const outlineJson = outlineJsonByTrackId.get(id) ?? '[]';
    if (outlineJson === '[]') return [];
    const properties: RecordProperties = { id, recordType: 'track', name, color };
    const geometry = `{"type":"MultiLineString","coordinates":${outlineJson}}`;
    return `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":${geometry}}`;
  });
  return `{"type":"FeatureCollection","features":[${features.join(',')}]}`;
}

/** Returns the GeoJSON of a part of the track that is being recorded. */
export function serializeRecordingOutline(outline: TrackOutline): string {
  return JSON.stringify(
    buildTrackFeatures([{ id: 'recording', name: '', color: 'red', segments: outline }]),
  );
}
