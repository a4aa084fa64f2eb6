import { ApiError, getErrorMessage } from '@sidehill/core/api';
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

const UNAVAILABLE_TITLE = 'Weather unavailable offline';

/** The weather of one cell. It shows what is stored at once, and never waits for a request. */
export function CellWeather({ cell }: { cell: Position }): ReactNode {
  const units = useUnits();
  const isOnline = useIsOnline();
  const nowMs = useNowMs(millisecondsInMinute);
  const error = useSnapshotError(cell);
  const { stored, isLoaded } = useStoredWeather([cell]);
  useSnapshotRefresh(cell);

  const cellReport = createWeatherReport(stored, cell, nowMs);
  const hasRequestFailed = !isOnline || (error !== undefined && !isOutsideForecast(error));
  // A hunter who has walked out of the cell still gets the last snapshot.
  const otherCell =
    !cellReport && hasRequestFailed ? findNearestSnapshot(stored.snapshots, cell) : undefined;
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
      {isOnline && error !== undefined && (
        <Notice
          tone="warning"
          message={`${getErrorMessage(error)} Showing saved weather${origin}.`}
        />
      )}
      <ReportView report={report} position={cell} nowMs={nowMs} />
    </>
  );
}

function MissingWeather({ cell }: { cell: Position }): ReactNode {
  const { weather } = useAccount();
  const isOnline = useIsOnline();
  const error = useSnapshotError(cell);

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={UNAVAILABLE_TITLE}
        message="It loads as soon as you have a signal."
      />
    );
  }
  if (error === undefined) {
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
      title={isOutsideForecast(error) ? 'No weather to show' : UNAVAILABLE_TITLE}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

/** Returns undefined unless the latest request for `cell` failed. */
function useSnapshotError(cell: Position): unknown {
  const { statusStore } = useAccount().weather.snapshots;
  return useStore(statusStore, ({ errors }) => errors[getSnapshotKey(cell)]);
}

function isOutsideForecast(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'no_forecast';
}
