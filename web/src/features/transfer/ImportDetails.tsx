import type { ImportWarning } from '@sidehill/core/import';
import { formatNumber } from '@sidehill/core/units';
import { type ReactNode, useState } from 'react';
import type { RecordEdit } from '../../services/records';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';

const PAGE_ROW_COUNT = 200;

type Outcome = 'created' | ImportWarning['kind'];

interface ImportDetailsProps {
  edits: RecordEdit[];
  warnings: ImportWarning[];
}

/** Lists what an import creates, shortens and skips, with the reasons. */
export function ImportDetails({ edits, warnings }: ImportDetailsProps): ReactNode {
  const [outcome, setOutcome] = useState<Outcome>(edits.length > 0 ? 'created' : 'skipped');
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  const rowsByOutcome: Record<Outcome, Partial<ImportWarning>[]> = {
    created: edits.map(({ fields }) => ({ subject: fields.name })),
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
        className="h-48 divide-y divide-border overflow-y-auto rounded-sm border border-border *:px-3 *:py-2"
      >
        {rows.slice(0, visibleRowCount).map(({ subject, reason }, index) => (
          <li key={index} className="wrap-anywhere">
            {subject}
            <p className="text-xs text-secondary-text">{reason}</p>
          </li>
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
