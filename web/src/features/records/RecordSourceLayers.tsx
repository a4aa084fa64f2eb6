import type { RecordSource } from '@sidehill/core/recordLayers';
import type { GeoJSONSource } from 'maplibre-gl';
import { type ReactNode, useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useMapInstance } from '../map/hooks';
import { SourceLayers } from '../map/SourceLayers';

const NO_FEATURES: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };

/** A change of style replaces each source with an empty one, which has no entry here. */
const drawnRecordsBySource = new WeakMap<GeoJSONSource, Map<string, unknown>>();

interface RecordData<DrawnRecord> {
  records: DrawnRecord[];
  /** Each feature must have its record's id in the property `id`. */
  buildFeatures: (records: DrawnRecord[]) => GeoJSON.FeatureCollection;
}

/**
 * Draws `records` with each of `sources`. Only changed records are sent to the map's worker, since
 * copying 10,000 features blocks the main thread for several frames.
 */
export function RecordSourceLayers<DrawnRecord extends { id: string }>({
  sources,
  isVisible,
  ...recordData
}: RecordData<DrawnRecord> & { sources: RecordSource[]; isVisible: boolean }): ReactNode {
  return (
    <SourceLayers
      sources={sources}
      data={NO_FEATURES}
      promoteId="id"
      // A visible layer costs time in every frame, even with no features.
      isVisible={isVisible && recordData.records.length > 0}
    >
      <SourceUpdater {...recordData} />
    </SourceLayers>
  );
}

/** The enclosing `Source` passes its id as `source`, and renders again after a change of style. */
function SourceUpdater<DrawnRecord extends { id: string }>({
  source: sourceId,
  records,
  buildFeatures,
}: RecordData<DrawnRecord> & { source?: string }): null {
  const source = useMapInstance().getSource<GeoJSONSource>(sourceId!);

  useEffect(() => {
    if (!source) return;
    const drawnRecords = drawnRecordsBySource.get(source) ?? new Map<string, unknown>();
    const currentRecords = new Map(records.map((record) => [record.id, record]));
    const changedRecords = records.filter(
      (record) => !shallow(record, drawnRecords.get(record.id)),
    );
    void source.updateData({
      remove: [...drawnRecords.keys()].filter((id) => !currentRecords.has(id)),
      // An added feature replaces the one with the same id.
      add: buildFeatures(changedRecords).features,
    });
    drawnRecordsBySource.set(source, currentRecords);
  }, [source, records, buildFeatures]);
  return null;
}
