/** The `sidehill:record` elements, which other apps ignore and which make a re-import exact. */
import { createContentId, type EmbeddedRecord } from '../exchange';
import { type Position, toPosition } from '../geodesy';
import type { Favorite, Marker, RecordType, Shape } from '../records';
import { createExportOutline } from './outline';
import type { TrackWithPoints } from './types';
import { formatTextElement } from './xml';

export function formatMarkerExtension(marker: Marker): string {
  const { icon, color, kind, altM, sourceLat, sourceLon, rangeM, bearingDeg, approachBearingDeg } =
    marker;
  const sighting = { sourceLat, sourceLon, rangeM, bearingDeg };
  return formatExtension('marker', marker, [marker], {
    icon,
    color,
    kind,
    altM,
    approachBearingDeg,
    ...sighting,
  });
}

export function formatFavoriteExtension(favorite: Favorite): string {
  return formatExtension('favorite', favorite, [favorite], { zoom: favorite.zoom });
}

export function formatShapeExtension(shape: Shape): string {
  const { type, coords, radiusM, lengthM, areaM2, color } = shape;
  const outline = createExportOutline(shape);
  const vertices = type === 'line' ? outline : outline.slice(0, -1);
  return formatExtension('shape', shape, vertices.map(toPosition), {
    lengthM,
    areaM2,
    color,
    ...(type === 'circle' && { type, coords, radiusM }),
  });
}

export function formatTrackExtension(track: TrackWithPoints): string {
  const { color, startedAt, endedAt, distanceM, gainM, lossM, movingSec, movingDistanceM } = track;
  const statistics = { distanceM, gainM, lossM, movingSec, movingDistanceM };
  return formatExtension('track', track, track.points, {
    color,
    startedAt,
    endedAt,
    ...statistics,
  });
}

function formatExtension(
  type: RecordType,
  { id, name }: { id: string; name: string },
  positions: Position[],
  fields: EmbeddedRecord['fields'],
): string {
  const embedded: EmbeddedRecord = {
    type,
    contentId: createContentId(name, positions),
    fields: { id, name, ...fields },
  };
  return formatTextElement('sidehill:record', JSON.stringify(embedded));
}
