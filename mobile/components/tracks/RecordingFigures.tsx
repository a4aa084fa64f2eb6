import {
  calculateAverageSpeedMps,
  extendElevationProfile,
  formatDuration,
  getRecordingEndMs,
  type Recording,
} from '@sidehill/core/track';
import { formatElevation, formatLength, formatSpeed } from '@sidehill/core/units';
import { type ReactNode, useMemo } from 'react';
import { MetricTile } from '@/components/ui/MetricTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useNowMs } from '@/lib/device/useNowMs';
import { useUnits } from '@/lib/profile/hooks';
import { ElevationChart } from './ElevationChart';

/** Twice the battery saver's interval. */
const MAX_FIX_AGE_MS = 60_000;

export function RecordingFigures({ recording }: { recording: Recording }): ReactNode {
  const units = useUnits();
  const nowMs = useNowMs(1000);
  const { summary, recentPoints } = recording;
  const { statistics } = recording.accumulator;
  const { lastFix } = recording.filter;
  const isRecording = recording.state === 'recording';
  const hasRecentFix = lastFix !== null && nowMs - lastFix.timeMs <= MAX_FIX_AGE_MS;
  const speedMps = isRecording && hasRecentFix ? lastFix.speedMps : null;
  const elapsedSec = (getRecordingEndMs(recording, nowMs) - recording.startedAtMs) / 1000;
  const profile = useMemo(
    () => extendElevationProfile(summary.profile, summary.distanceM, recentPoints),
    [summary, recentPoints],
  );

  return (
    <>
      {isRecording && !hasRecentFix && (
        <Notice icon="locate-outline" message="Waiting for a good GPS signal" />
      )}
      <Row>
        <MetricTile label="Distance" value={formatLength(statistics.distanceM, units)} />
        <MetricTile label="Gain" value={formatElevation(statistics.gainM, units)} />
        <MetricTile label="Loss" value={formatElevation(statistics.lossM, units)} />
      </Row>
      <Row>
        <MetricTile label="Elapsed" value={formatDuration(elapsedSec)} />
        <MetricTile label="Speed" value={speedMps === null ? '–' : formatSpeed(speedMps, units)} />
        <MetricTile
          label="Avg speed"
          value={formatSpeed(calculateAverageSpeedMps(statistics), units)}
        />
      </Row>
      <ElevationChart profile={profile} emptyMessage="Your elevation appears as you move" />
    </>
  );
}
