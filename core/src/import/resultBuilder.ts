import { createContentId } from '../exchange';
import { formatKey } from '../sync';
import type { SourceDocument, SourceFeature, SourceGeometry } from './features';
import {
  cleanGeometry,
  findSkipReason,
  hasElevationsOrTimes,
  listLossReasons,
} from './geometryRules';
import { type IllustratedRecord, selectPhotos } from './photos';
import { createRecord, createTrack } from './recordFields';
import type { ImportedRecord, ImportedTrack, ImportResult, ImportWarning } from './result';
import { restoreSidehillFields } from './sidehillFields';
import { fitText } from './textRules';

const DEFAULT_NAMES = {
  point: 'Imported marker',
  line: 'Imported line',
  polygon: 'Imported area',
  track: 'Imported track',
};
const NO_GEOMETRY: SourceGeometry = { type: 'point', points: [] };

/** Turns each geometry of each feature into a record or a warning. */
export function buildImportResult(
  documents: SourceDocument[],
  imagesByPath: Map<string, Uint8Array>,
): ImportResult {
  const warnings: ImportWarning[] = documents.flatMap((document) => document.warnings);
  const recordsByKey = new Map<string, ImportedRecord>();
  const occurrenceCounts = new Map<string, number>();
  const lineTracks: ImportedTrack[] = [];
  const illustratedRecords: IllustratedRecord[] = [];

  function addGeometry(feature: SourceFeature, sourceGeometry: SourceGeometry): void {
    const geometry = cleanGeometry(sourceGeometry);
    const { name, notes, reasons } = fitText(
      feature.name,
      feature.notes,
      DEFAULT_NAMES[geometry.type],
    );
    const skipReason = findSkipReason(geometry);
    if (skipReason !== null) {
      warnings.push({ kind: 'skipped', subject: name, reason: skipReason });
      return;
    }
    reasons.push(...listLossReasons(sourceGeometry));
    for (const reason of reasons) warnings.push({ kind: 'shortened', subject: name, reason });

    const contentId = createContentId(name, geometry.points);
    const occurrenceIndex = occurrenceCounts.get(contentId) ?? 0;
    occurrenceCounts.set(contentId, occurrenceIndex + 1);
    const id =
      occurrenceIndex === 0 ? contentId : createContentId(name, geometry.points, occurrenceIndex);

    const standard = createRecord({ id, name, notes }, geometry, feature.style);
    const restored = restoreSidehillFields(standard, contentId, feature.embeddedRecordJson);
    // A copy made in another app carries the embedded id of its original.
    const imported = recordsByKey.has(formatImportedKey(restored)) ? standard : restored;
    recordsByKey.set(formatImportedKey(imported), imported);

    if (geometry.type === 'line' && hasElevationsOrTimes(sourceGeometry.points)) {
      const fields = { id: imported.record.id, name, notes };
      lineTracks.push(createTrack(fields, geometry.points, feature.style));
    }
    const { imageUrls, geometries } = feature;
    if (sourceGeometry === geometries[0] && imported.type !== 'favorite') {
      illustratedRecords.push({ id: imported.record.id, name, imageUrls });
    }
  }

  for (const feature of documents.flatMap((document) => document.features)) {
    const geometries = feature.geometries.length > 0 ? feature.geometries : [NO_GEOMETRY];
    for (const geometry of geometries) addGeometry(feature, geometry);
  }
  const { photos, warnings: photoWarnings } = selectPhotos(illustratedRecords, imagesByPath);
  return {
    ...groupRecords([...recordsByKey.values()]),
    lineTracks,
    photos,
    warnings: [...warnings, ...photoWarnings],
  };
}

function formatImportedKey({ type, record }: ImportedRecord): string {
  return formatKey({ type, id: record.id });
}

function groupRecords(
  records: ImportedRecord[],
): Pick<ImportResult, 'markers' | 'tracks' | 'shapes' | 'favorites'> {
  return {
    markers: records.flatMap(({ type, record }) => (type === 'marker' ? [record] : [])),
    tracks: records.flatMap(({ type, record }) => (type === 'track' ? [record] : [])),
    shapes: records.flatMap(({ type, record }) => (type === 'shape' ? [record] : [])),
    favorites: records.flatMap(({ type, record }) => (type === 'favorite' ? [record] : [])),
  };
}
