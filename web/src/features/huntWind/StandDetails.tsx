import {
  formatGameDirection,
  formatPeriodTimes,
  formatPeriodWind,
  GAME_DIRECTIONS,
  listGoodPeriods,
  MAX_HOUR_OFFSET,
  type StandPlan,
} from '@sidehill/core/wind';
import { useMutation } from '@tanstack/react-query';
import { Moon, Sun } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useUnits } from '../../services/hooks';
import { SAVE_FAILURE_MESSAGE } from '../../services/records';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ScentRiskWarning } from './Thermals';

const DIRECTION_OPTIONS = Object.fromEntries(GAME_DIRECTIONS.map(({ label }) => [label, label]));

interface StandDetailsProps {
  plan: StandPlan;
  nowMs: number;
  onSelectHour: (hourStartMs: number) => void;
}

export function StandDetails(props: StandDetailsProps): ReactNode {
  const { saveRecords } = useAccount();
  const { stand, hours } = props.plan;
  const saving = useMutation({
    mutationFn(selectedLabel: string) {
      const { approachBearingDeg } = GAME_DIRECTIONS.find(({ label }) => label === selectedLabel)!;
      return saveRecords([{ type: 'marker', id: stand.id, fields: { approachBearingDeg } }]);
    },
  });
  return (
    <>
      <Section title="Game comes from">
        <SegmentedControl
          label="Game comes from"
          options={DIRECTION_OPTIONS}
          value={
            stand.approachBearingDeg === null ? '' : formatGameDirection(stand.approachBearingDeg)
          }
          onChange={saving.mutate}
        />
        {saving.isError && <Notice tone="error">{SAVE_FAILURE_MESSAGE}</Notice>}
      </Section>
      {stand.approachBearingDeg !== null && hours.length > 0 && <GoodHours {...props} />}
    </>
  );
}

function GoodHours({ plan, nowMs, onSelectHour }: StandDetailsProps): ReactNode {
  const units = useUnits();
  const periods = listGoodPeriods(plan.hours);
  return (
    <Section title="Good hours">
      {periods.length === 0 && (
        <p className="text-secondary-text">
          None in the next {Math.min(plan.hours.length, MAX_HOUR_OFFSET)} h. Try another stand.
        </p>
      )}
      {periods.map((period) => (
        <button
          key={period.startMs}
          type="button"
          onClick={() => onSelectHour(period.startMs)}
          className="-mx-2 -my-1 flex items-center gap-3 rounded-sm px-2 py-1.5 text-left text-secondary-text hover:bg-pressed"
        >
          {period.isDark ? <Moon /> : <Sun className="text-accent-text" />}
          <span>
            <span className="block font-semibold text-text">
              {formatPeriodTimes(period, nowMs)}
            </span>
            {formatPeriodWind(period, units)}
            <ScentRiskWarning stand={plan.stand} startMs={period.startMs} endMs={period.endMs} />
          </span>
        </button>
      ))}
    </Section>
  );
}
