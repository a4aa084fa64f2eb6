import type { Marker } from '@sidehill/core/records';
import { THEME_COLORS } from '@sidehill/core/theme';
import { formatHour, listHourStartsMs } from '@sidehill/core/weather';
import {
  findStandHour,
  formatCellSpeed,
  formatSitScore,
  formatStandHour,
  getHourColors,
  getSitHourOffset,
  PLANNED_HOUR_COUNT,
  type SitName,
  type StandHour,
  type StandPlan,
} from '@sidehill/core/wind';
import { format } from 'date-fns/format';
import { ArrowDown } from 'lucide-react';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useUnits } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { useThemeName } from '../../ui/useThemeName';

const COLUMN_WIDTH_PX = 44;
/** A row has a button for each hour, so hundreds of rows would freeze the page. */
const PAGE_ROW_COUNT = 10;

export interface StandGridProps {
  plans: StandPlan[];
  sitName: SitName;
  nowMs: number;
  onSelectStand: (stand: Marker) => void;
  onSelectHour: (hourStartMs: number) => void;
}

/** A row for each of `plans`, in order, and a column for each hour, scrolled to the next sit. */
export function StandGrid({
  plans,
  sitName,
  nowMs,
  onSelectStand,
  onSelectHour,
}: StandGridProps): ReactNode {
  const units = useUnits();
  const colors = THEME_COLORS[useThemeName()];
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  const hourStartsMs = listHourStartsMs(nowMs, PLANNED_HOUR_COUNT);
  const sitHourOffset = getSitHourOffset(plans, sitName, nowMs);

  useEffect(() => {
    scrollerRef.current?.scrollTo({ left: sitHourOffset * COLUMN_WIDTH_PX });
  }, [sitHourOffset]);

  // Cells are not tab stops: the keyboard reaches the same choice by the row header and the slider.
  function renderHour(stand: Marker, hour: StandHour | undefined): ReactNode {
    if (!hour) return null;
    const { background, text } = getHourColors(hour);
    const label = formatStandHour(hour, units);
    return (
      <button
        type="button"
        tabIndex={-1}
        title={label}
        aria-label={label}
        onClick={() => {
          onSelectStand(stand);
          onSelectHour(hour.startMs);
        }}
        style={{ background: colors[background], color: colors[text] }}
        className="flex h-11 w-full flex-col items-center justify-center font-semibold -outline-offset-2 hover:outline-2"
      >
        <ArrowDown style={{ rotate: `${hour.windDeg}deg` }} />
        {formatCellSpeed(hour, units)}
      </button>
    );
  }

  return (
    <div ref={scrollerRef} className="isolate overflow-auto">
      <table className="border-separate border-spacing-0 text-xs">
        <thead className="sticky top-0 z-20 bg-card text-secondary-text">
          <tr>
            <th className="sticky left-0 border-r border-strong-border bg-card px-3 text-left">
              Stand
            </th>
            {hourStartsMs.map((hourStartMs) => (
              <th
                key={hourStartMs}
                style={{ minWidth: COLUMN_WIDTH_PX }}
                className="px-0 py-1 font-medium"
              >
                {format(hourStartMs, 'EEE')}{' '}
                <span className="block">{formatHour(hourStartMs)}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {plans.slice(0, visibleRowCount).map((plan, index) => (
            <tr key={plan.stand.id} className="*:border-t *:border-t-border *:p-0">
              <th
                scope="row"
                className="sticky left-0 z-10 border-r border-r-strong-border bg-card"
              >
                <button
                  type="button"
                  onClick={() => onSelectStand(plan.stand)}
                  className="block h-11 w-44 px-3 text-left -outline-offset-2 hover:bg-pressed"
                >
                  <span className="block truncate text-[13px]">
                    {plan.nextSits[sitName] && `${index + 1}. `}
                    {plan.stand.name}
                  </span>
                  <span className="font-normal text-secondary-text">
                    {formatSitScore(plan, sitName)}
                  </span>
                </button>
              </th>
              {hourStartsMs.map((hourStartMs) => (
                <td key={hourStartMs}>
                  {renderHour(plan.stand, findStandHour(plan, hourStartMs))}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      {plans.length > visibleRowCount && (
        <Button
          variant="text"
          className="sticky left-0"
          onClick={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        >
          Show more stands
        </Button>
      )}
    </div>
  );
}
