import { calculateDestination } from '../../geodesy';
import { type TrackPoint, trackPointSchema } from '../../records';

interface PointOptions extends Partial<Pick<TrackPoint, 'altM' | 'segmentIndex'>> {
  northM?: number;
  eastM?: number;
  timeSec?: number;
}

/** Returns a point at an offset from 45, -110. */
export function createPoint({
  northM = 0,
  eastM = 0,
  timeSec,
  ...fields
}: PointOptions): TrackPoint {
  const north = calculateDestination({ lat: 45, lon: -110 }, northM, 0);
  const t = timeSec === undefined ? null : new Date(timeSec * 1000).toISOString();
  return trackPointSchema.parse({ ...calculateDestination(north, eastM, 90), t, ...fields });
}
