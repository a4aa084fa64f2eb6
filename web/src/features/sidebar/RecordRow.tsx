import { Check } from 'lucide-react';
import type { ComponentProps, MouseEvent, ReactNode } from 'react';
import { useUnits } from '../../services/hooks';
import type { SavedRecord } from '../../storage/recordCache';
import { RowText } from '../../ui/RowText';
import { describeRecord } from '../records/labels';
import { RecordBadge } from '../records/RecordBadge';
import type { SelectionMode } from './useListSelection';

interface RecordRowProps extends ComponentProps<'div'> {
  savedRecord: SavedRecord;
  isSelected: boolean;
  onChoose: (mode: SelectionMode) => void;
}

export function RecordRow({
  savedRecord,
  isSelected,
  onChoose,
  ...optionProps
}: RecordRowProps): ReactNode {
  const units = useUnits();

  return (
    <div
      role="option"
      aria-selected={isSelected}
      className="group absolute inset-x-2 flex cursor-pointer items-center gap-3 rounded-sm border-y border-card pl-2 -outline-offset-2 outline-accent-text select-none hover:bg-subdued aria-selected:bg-accent-tint group-focus-visible/list:data-active:outline-2"
      onClick={(event) => onChoose(getSelectionMode(event))}
      {...optionProps}
    >
      <RecordBadge savedRecord={savedRecord} />
      <RowText title={savedRecord.record.name} subtitle={describeRecord(savedRecord, units)} />
      {/* Selects several with the mouse alone. The Space key does the same. */}
      <span
        className="invisible grid h-full w-10 shrink-0 place-items-center group-hover:visible group-aria-selected:visible"
        onClick={(event) => {
          event.stopPropagation();
          onChoose(event.shiftKey ? 'extend' : 'toggle');
        }}
      >
        <Check className="rounded-[5px] border-[1.5px] border-tertiary-text stroke-4 p-px text-transparent group-aria-selected:border-accent group-aria-selected:bg-accent group-aria-selected:text-on-accent" />
      </span>
    </div>
  );
}

function getSelectionMode({ shiftKey, ctrlKey, metaKey }: MouseEvent): SelectionMode {
  if (shiftKey) return 'extend';
  return ctrlKey || metaKey ? 'toggle' : 'replace';
}
