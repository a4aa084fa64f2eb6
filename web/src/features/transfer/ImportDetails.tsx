import type { ImportWarning } from '@sidehill/core/import';
import { formatNumber } from '@sidehill/core/units';
import { type ReactNode, useState } from 'react';
import { useUnits } from '../../services/hooks';
import type { SavedRecord } from '../../storage/recordCache';
import { Button } from '../../ui/Button';
import { RowText } from '../../ui/RowText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { describeRecord } from '../records/labels';
import { RecordBadge } from '../records/RecordBadge';

const PAGE_ROW_COUNT = 200;

type Outcome = 'created' | ImportWarning['kind'];

interface ImportDetailsProps {
  records: SavedRecord[];
  warnings: ImportWarning[];
}

/** Lists what an import creates, shortens and skips, with the reasons. */
export function ImportDetails({ records, warnings }: ImportDetailsProps): ReactNode {
  const [outcome, setOutcome] = useState<Outcome>(records.length > 0 ? 'created' : 'skipped');
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  const rowsByOutcome: Record<Outcome, (SavedRecord | ImportWarning)[]> = {
    created: records,
    shortened: warnings.filter(({ kind }) => kind === 'shortened'),
    skipped: warnings.filter(({ kind }) => kind === 'skipped'),
  };
  const rows = rowsByOutcome[outcome];

  return (
    <div className="flex flex-col gap-2">
      <SegmentedControl
        label="Items to list"
        options={{
          created: `New (${formatNumber(rowsByOutcome.created.length)})`,
          shortened: `Shortened (${formatNumber(rowsByOutcome.shortened.length)})`,
          skipped: `Skipped (${formatNumber(rowsByOutcome.skipped.length)})`,
        }}
        value={outcome}
        onChange={setOutcome}
      />
      <ul
        key={outcome}
        tabIndex={0}
        aria-label="Items in the file"
        className="h-56 divide-y divide-border overflow-y-auto rounded-sm border border-border *:px-3 *:py-2"
      >
        {rows.slice(0, visibleRowCount).map((row, index) => (
          <ImportRow key={index} row={row} />
        ))}
        {rows.length === 0 && <li className="text-secondary-text">None</li>}
        {rows.length > visibleRowCount && (
          <li>
            <Button
              variant="text"
              className="w-full"
              onClick={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
            >
              Show more
            </Button>
          </li>
        )}
      </ul>
    </div>
  );
}

function ImportRow({ row }: { row: SavedRecord | ImportWarning }): ReactNode {
  const units = useUnits();
  return 'record' in row ? (
    <li className="flex items-center gap-3">
      <RecordBadge savedRecord={row} />
      <RowText title={row.record.name} subtitle={describeRecord(row, units)} />
    </li>
  ) : (
    <li className="wrap-anywhere">
      {row.subject}
      <p className="text-xs text-secondary-text">{row.reason}</p>
    </li>
  );
}
