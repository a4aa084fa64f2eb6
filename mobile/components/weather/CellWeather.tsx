import { getErrorMessage } from '@sidehill/core/api';
import { calculateDistanceM, type Position } from '@sidehill/core/geodesy';
import { formatDistance } from '@sidehill/core/units';
import { createWeatherReport, findNearestSnapshot, getSnapshotKey } from '@sidehill/core/weather';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useNowMs } from '@/lib/device/useNowMs';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useUnits } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { useSnapshotRefresh } from '@/lib/weather/hooks';
import { useStoredWeather } from '@/lib/weather/useStoredWeather';
import { ReportView } from './ReportView';
import { SunAndMoon } from './SunAndMoon';

/** The weather of one cell. It shows what is stored at once, and never waits for a request. */
export function CellWeather({ cell }: { cell: Position }): ReactNode {
  const units = useUnits();
  const isOnline = useIsOnline();
  const nowMs = useNowMs(millisecondsInMinute);
  const errorMessage = useSnapshotErrorMessage(cell);
  const { stored, isLoaded } = useStoredWeather([cell]);
  useSnapshotRefresh(cell);

  const cellReport = createWeatherReport(stored, cell, nowMs);
  // A hunter who walks out of both the cell and the signal still gets the last snapshot.
  const otherCell =
    cellReport || isOnline ? undefined : findNearestSnapshot(stored.snapshots, cell);
  const report = otherCell ? createWeatherReport(stored, otherCell, nowMs) : cellReport;

  if (!isLoaded) return null;
  if (!report) {
    return (
      <>
        <MissingWeather cell={cell} />
        <SunAndMoon position={cell} nowMs={nowMs} />
      </>
    );
  }
  const origin = otherCell
    ? ` from ${formatDistance(calculateDistanceM(cell, otherCell), units)} away`
    : '';
  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          message={`No signal. Showing saved weather${origin}.`}
        />
      )}
      {isOnline && errorMessage !== null && <Notice tone="warning" message={errorMessage} />}
      <ReportView report={report} position={cell} nowMs={nowMs} />
    </>
  );
}

function MissingWeather({ cell }: { cell: Position }): ReactNode {
  const { weather } = useAccount();
  const isOnline = useIsOnline();
  const errorMessage = useSnapshotErrorMessage(cell);

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Weather unavailable offline"
        message="It loads as soon as you have a signal."
      />
    );
  }
  if (errorMessage === null) {
    return (
      <EmptyState
        icon="partly-sunny-outline"
        title="Getting the forecast…"
        message="This can take a moment on a weak signal."
      />
    );
  }
  const action = { label: 'Try again', onPress: () => void weather.refreshSnapshot(cell) };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="No weather to show"
      message={errorMessage}
      action={action}
    />
  );
}

function useSnapshotErrorMessage(cell: Position): string | null {
  const { statusStore } = useAccount().weather.snapshots;
  const error = useStore(statusStore, ({ errors }) => errors[getSnapshotKey(cell)]);
  return error === undefined ? null : getErrorMessage(error);
}
