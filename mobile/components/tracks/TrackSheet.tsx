import {
  calculateAverageSpeedMps,
  calculateTrackDurationSec,
  formatDuration,
} from '@sidehill/core/track';
import { formatElevation, formatLength, formatSpeed } from '@sidehill/core/units';
import { toPosition } from '@sidehill/core/geodesy';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { NavigateButton } from '@/components/navigation/NavigateButton';
import { useSheetRecord } from '@/components/records/useSheetRecord';
import { Button } from '@/components/ui/Button';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ModeProps } from '@/lib/map/mapMode';
import { useUnits } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { ElevationChart } from './ElevationChart';

/** The details of a saved track. */
export function TrackSheet({ mode: { id } }: ModeProps<'track'>): ReactNode {
  const { map, trackSummaries } = useAccount();
  const units = useUnits();
  const track = useSheetRecord('track', id);
  const hasSummary = useStore(trackSummaries.store, (state) => state.outlineJsonByTrackId.has(id));
  const summary = useMemo(
    () => (hasSummary ? trackSummaries.readSummary(id) : undefined),
    [trackSummaries, id, hasSummary],
  );
  if (!track) return null;

  const start = summary?.outline[0]?.[0];
  const footer = (
    <Row>
      <Button
        variant="outlined"
        icon="create-outline"
        label="Edit"
        onPress={() => router.navigate(`/track/${id}`)}
      />
      {start && (
        <NavigateButton
          label="Go to start"
          target={{ ...toPosition(start), name: `Start of ${track.name}` }}
        />
      )}
    </Row>
  );
  return (
    <Sheet
      title={track.name}
      subtitle={format(track.startedAt, 'PPp')}
      onClose={map.closeMode}
      footer={footer}
    >
      <Row>
        <MetricTile label="Distance" value={formatLength(track.distanceM, units)} />
        <MetricTile label="Gain" value={formatElevation(track.gainM, units)} />
        <MetricTile label="Loss" value={formatElevation(track.lossM, units)} />
      </Row>
      <Row>
        <MetricTile label="Elapsed" value={formatDuration(calculateTrackDurationSec(track))} />
        <MetricTile label="Moving" value={formatDuration(track.movingSec)} />
        <MetricTile label="Avg speed" value={formatSpeed(calculateAverageSpeedMps(track), units)} />
      </Row>
      <ElevationChart
        profile={summary?.profile ?? []}
        emptyMessage={
          summary ? 'This track has no elevations' : 'The route appears after the next sync'
        }
      />
      {!!track.notes && <Text selectable>{track.notes}</Text>}
    </Sheet>
  );
}
