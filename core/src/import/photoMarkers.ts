import { createContentId } from '../exchange';
import { type Position, toPosition } from '../geodesy';
import { DEFAULT_RECORD_COLOR, MAX_NAME_LENGTH } from '../records';
import { DEFAULT_MARKER_FIELDS } from './recordFields';
import type { ImportedMarker, ImportedShape, ImportedTrack, ImportResult } from './result';
import { truncateText } from './textRules';

type PhotoOwner = ImportedMarker | ImportedShape | ImportedTrack;

/**
 * Returns `result` with every photo on a marker of its own. A marker keeps its first photo. Its
 * others, and those of a shape or a track, each get a new marker at the record's first position.
 */
export function addPhotoMarkers(result: ImportResult): ImportResult {
  const markers = [...result.markers];
  const ownersById = new Map(
    [...markers, ...result.shapes, ...result.tracks].map((owner) => [owner.id, owner]),
  );
  const photoCounts = new Map<string, number>();

  const photos = result.photos.map((photo) => {
    const owner = ownersById.get(photo.recordId)!;
    const photoNumber = (photoCounts.get(owner.id) ?? 0) + 1;
    photoCounts.set(owner.id, photoNumber);
    if ('icon' in owner && photoNumber === 1) return photo;
    const marker = createPhotoMarker(owner, photoNumber);
    markers.push(marker);
    return { ...photo, recordId: marker.id };
  });
  return { ...result, markers, photos };
}

function createPhotoMarker(owner: PhotoOwner, photoNumber: number): ImportedMarker {
  const { lat, lon } = getFirstPosition(owner);
  const suffix = ` (photo ${photoNumber})`;
  return {
    ...DEFAULT_MARKER_FIELDS,
    id: createContentId(owner.id, [], photoNumber),
    name: truncateText(owner.name, MAX_NAME_LENGTH - suffix.length) + suffix,
    lat,
    lon,
    color: owner.color ?? DEFAULT_RECORD_COLOR,
    // Markers at one position overlap on the map, so they must look alike.
    ...('icon' in owner && { icon: owner.icon, recordedAt: owner.recordedAt }),
  };
}

function getFirstPosition(owner: PhotoOwner): Position {
  if ('coords' in owner) return toPosition(owner.coords[0]!);
  return 'points' in owner ? owner.points[0]! : owner;
}
