import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import type { SavedRecord } from '../../storage/recordCache';
import { Button } from '../../ui/Button';
import { Panel } from '../shell/Panel';
import { ColorPicker } from './ColorPicker';
import { formatItemCount } from './labels';
import { RecordCounts } from './RecordCounts';
import { SelectionActions } from './SelectionActions';
import { createRecoloring } from './undoableChanges';

export function MultiSelectionPanel({ savedRecords }: { savedRecords: SavedRecord[] }): ReactNode {
  const { undoHistory, workspace } = useAccount();
  const colors = new Set(
    savedRecords.flatMap(({ type, record }) => (type === 'favorite' ? [] : [record.color])),
  );
  const [firstColor = null] = colors;

  return (
    <Panel
      title={`${formatItemCount(savedRecords.length)} selected`}
      actions={
        <>
          <Button className="flex-1" onClick={() => workspace.requestPanel(null)}>
            Clear selection
          </Button>
          <SelectionActions savedRecords={savedRecords} />
        </>
      }
    >
      <RecordCounts items={savedRecords} />
      {colors.size > 0 && (
        <ColorPicker
          value={colors.size === 1 ? firstColor : null}
          onChange={(color) => void undoHistory.applyChange(createRecoloring(savedRecords, color))}
        />
      )}
    </Panel>
  );
}
