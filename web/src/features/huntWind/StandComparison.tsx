import { THEME_COLORS } from '@sidehill/core/theme';
import { WIND_SPEED_UNITS } from '@sidehill/core/weather';
import {
  HOUR_LEGEND,
  LIGHT_WIND_LABEL,
  LIGHT_WIND_SYMBOL,
  rankStandPlans,
  SIT_LABELS,
  type SitName,
} from '@sidehill/core/wind';
import { Grid3x3 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { createPortal } from 'react-dom';
import { useUnits } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useThemeName } from '../../ui/useThemeName';
import { useMapInstance } from '../map/hooks';
import { StandGrid, type StandGridProps } from './StandGrid';

type StandComparisonProps = Omit<StandGridProps, 'sitName'>;

/** A button that shows the stand-by-hour grid along the bottom of the map. */
export function StandComparison(props: StandComparisonProps): ReactNode {
  const map = useMapInstance();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={isOpen ? 'outlined' : 'filled'}
        icon={Grid3x3}
        className="flex-1"
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? 'Hide comparison' : 'Compare stands'}
      </Button>
      {isOpen && createPortal(<ComparisonCard {...props} />, map.getContainer())}
    </>
  );
}

function ComparisonCard({ plans, ...gridProps }: StandComparisonProps): ReactNode {
  const units = useUnits();
  const colors = THEME_COLORS[useThemeName()];
  const [sitName, setSitName] = useState<SitName>('morning');
  // At full opacity, Chromium without a GPU leaves a hole in the map that mirrors the sticky column.
  return (
    <section
      aria-label="Compare stands"
      className="surface absolute inset-x-3 z-10 flex max-h-[42%] flex-col overflow-hidden opacity-99 @max-2xl:top-3 @2xl:bottom-26 @2xl:left-90 @4xl:right-18"
    >
      <header className="flex flex-wrap items-center gap-x-4 gap-y-1 p-2 text-xs text-secondary-text">
        <SegmentedControl
          label="Rank for"
          options={SIT_LABELS}
          value={sitName}
          onChange={setSitName}
        />
        {HOUR_LEGEND.map(({ label, background }) => (
          <span key={label} className="flex items-center gap-1.5">
            <span
              className="size-3 border border-strong-border"
              style={{ background: colors[background] }}
            />
            {label}
          </span>
        ))}
        <span>
          {LIGHT_WIND_SYMBOL} {LIGHT_WIND_LABEL}
        </span>
        <span>Speed in {WIND_SPEED_UNITS[units]}</span>
      </header>
      <StandGrid plans={rankStandPlans(plans, sitName)} sitName={sitName} {...gridProps} />
    </section>
  );
}
