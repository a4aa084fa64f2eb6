import { getHourOffset } from '@sidehill/core/weather';
import {
  formatDayAndHour,
  formatStandHour,
  MAX_HOUR_OFFSET,
  type StandHour,
} from '@sidehill/core/wind';
import type { ReactNode } from 'react';
import { useUnits } from '../../services/hooks';

interface HourSliderProps {
  hourStartMs: number;
  nowMs: number;
  standHour?: StandHour;
  onChange: (hourOffset: number) => void;
}

export function HourSlider({
  hourStartMs,
  nowMs,
  standHour,
  onChange,
}: HourSliderProps): ReactNode {
  const units = useUnits();
  const hourOffset = getHourOffset(hourStartMs, nowMs);
  const hourLabel = hourOffset === 0 ? 'Now' : formatDayAndHour(hourStartMs, nowMs);
  return (
    <div className="flex flex-col gap-1">
      <p className="title text-xl">{hourLabel}</p>
      <input
        type="range"
        aria-label="Hours ahead"
        aria-valuetext={hourLabel}
        max={MAX_HOUR_OFFSET}
        value={hourOffset}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        className="h-6 accent-accent"
      />
      {standHour && (
        <p
          className={
            standHour.rating === 'good' ? 'font-semibold text-accent-text' : 'text-secondary-text'
          }
        >
          {formatStandHour(standHour, units)}
        </p>
      )}
    </div>
  );
}
