import type { ElevationSample } from '@sidehill/core/track';
import { formatElevation, formatLength } from '@sidehill/core/units';
import { type PointerEvent, type ReactNode, useState } from 'react';
import { useUnits } from '../../services/hooks';
import { PositionDot } from '../map/PositionDot';

/** Keeps the noise of a level walk from filling the chart. */
const MIN_ALTITUDE_RANGE_M = 30;
const VERTICAL_MARGIN_PERCENT = 10;

/** The elevation profile. Pointing at it, or moving its slider, marks that spot on the map. */
export function ElevationChart({ profile }: { profile: ElevationSample[] }): ReactNode {
  const units = useUnits();
  const [activePercent, setActivePercent] = useState<number | null>(null);
  const altitudesM = profile.map(({ altM }) => altM);
  const [lowM, highM] = [Math.min(...altitudesM), Math.max(...altitudesM)];
  const lengthM = Math.max(1, profile.at(-1)!.distanceM);

  /** Returns percentages of the chart's width and height. */
  function projectSample({ distanceM, altM }: ElevationSample): { x: number; y: number } {
    const heightFraction = (altM - lowM) / Math.max(MIN_ALTITUDE_RANGE_M, highM - lowM);
    const y = 100 - VERTICAL_MARGIN_PERCENT - heightFraction * (100 - 2 * VERTICAL_MARGIN_PERCENT);
    return { x: (distanceM / lengthM) * 100, y };
  }

  function handlePointerMove({ currentTarget, clientX }: PointerEvent): void {
    const { left, width } = currentTarget.getBoundingClientRect();
    setActivePercent(((clientX - left) / width) * 100);
  }

  const linePoints = profile
    .map(projectSample)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  const activeSample =
    activePercent === null ? null : findNearestSample(profile, (activePercent / 100) * lengthM);
  const activePoint = activeSample && projectSample(activeSample);
  const readout = activeSample
    ? `${formatElevation(activeSample.altM, units)} at ${formatLength(activeSample.distanceM, units)}`
    : `${formatElevation(lowM, units)} to ${formatElevation(highM, units)}`;

  return (
    <figure className="flex flex-col gap-1.5">
      <figcaption className="flex justify-between">
        <span className="font-semibold">Elevation</span>
        <span className="text-secondary-text tabular-nums">{readout}</span>
      </figcaption>
      <div
        className="relative h-28 border-b border-strong-border outline-accent-text has-focus-visible:outline-2"
        onPointerMove={handlePointerMove}
        onPointerLeave={() => setActivePercent(null)}
      >
        <svg aria-hidden viewBox="0 0 100 100" preserveAspectRatio="none" className="size-full">
          <polygon points={`0,100 ${linePoints} 100,100`} className="fill-accent-tint" />
          <polyline
            points={linePoints}
            vectorEffect="non-scaling-stroke"
            className="fill-none stroke-accent-text stroke-2"
          />
        </svg>
        {activePoint && (
          <span
            className="absolute size-3 -translate-1/2 rounded-pill border-2 border-card bg-accent-text"
            style={{ left: `${activePoint.x}%`, top: `${activePoint.y}%` }}
          />
        )}
        <input
          type="range"
          aria-label="Position along the track"
          aria-valuetext={readout}
          className="absolute inset-0 size-full cursor-crosshair opacity-0"
          value={activePercent ?? 0}
          onChange={({ target }) => setActivePercent(target.valueAsNumber)}
          onBlur={() => setActivePercent(null)}
        />
      </div>
      <div className="flex justify-between text-xs text-tertiary-text">
        <span>Start</span>
        <span>{formatLength(lengthM, units)}</span>
      </div>
      {activeSample && <PositionDot position={activeSample} />}
    </figure>
  );
}

function findNearestSample(profile: ElevationSample[], distanceM: number): ElevationSample {
  const getOffsetM = (sample: ElevationSample): number => Math.abs(sample.distanceM - distanceM);
  return profile.reduce((nearest, sample) =>
    getOffsetM(sample) < getOffsetM(nearest) ? sample : nearest,
  );
}
