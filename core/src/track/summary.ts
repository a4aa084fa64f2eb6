import type { TrackPoint } from '../records';
import { type ElevationSample, extendElevationProfile } from './elevationProfile';
import { extendTrackOutline, type TrackOutline } from './outline';
import { calculateTrackStatistics } from './statistics';

/** What the map and the chart need of a track. It stays small however long the track is. */
export interface TrackSummary {
  outline: TrackOutline;
  profile: ElevationSample[];
  /** The distance that the summary covers. */
  distanceM: number;
}

export const EMPTY_TRACK_SUMMARY: TrackSummary = { outline: [], profile: [], distanceM: 0 };

export function createTrackSummary(points: readonly TrackPoint[]): TrackSummary {
  return extendTrackSummary(EMPTY_TRACK_SUMMARY, points);
}

/** @param points starts with the last point that `summary` already covers. */
export function extendTrackSummary(
  summary: TrackSummary,
  points: readonly TrackPoint[],
): TrackSummary {
  return {
    outline: extendTrackOutline(summary.outline, points),
    profile: extendElevationProfile(summary.profile, summary.distanceM, points),
    distanceM: summary.distanceM + calculateTrackStatistics(points).distanceM,
  };
}
