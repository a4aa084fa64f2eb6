import type { ImportResult } from './result';

export const LINE_ELEVATION_REASON =
  'A line has no elevations or times. Import it as a track to keep them.';

/** Returns `result` with a track in place of each line that has elevations or times. */
export function convertLinesToTracks(result: ImportResult): ImportResult {
  const convertedIds = new Set(result.lineTracks.map(({ id }) => id));
  return {
    ...result,
    shapes: result.shapes.filter(({ id }) => !convertedIds.has(id)),
    tracks: [...result.tracks, ...result.lineTracks],
    lineTracks: [],
    warnings: result.warnings.filter(({ reason }) => reason !== LINE_ELEVATION_REASON),
  };
}
