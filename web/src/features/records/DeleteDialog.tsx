import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import type { SavedRecord } from '../../storage/recordCache';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { formatRecordsSubject } from './labels';
import { createDeletion } from './undoableChanges';

export function DeleteDialog({ savedRecords }: { savedRecords: SavedRecord[] }): ReactNode {
  const { sync, undoHistory, workspace } = useAccount();

  function deleteRecords(): void {
    workspace.closeDialog();
    void undoHistory.applyChange(createDeletion(savedRecords, sync.getNowMs()));
  }

  return (
    <Dialog
      title={`Delete ${formatRecordsSubject(savedRecords)}?`}
      description={`${savedRecords.length === 1 ? 'It' : 'They'} will be deleted from all your devices.`}
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button onClick={workspace.closeDialog}>Cancel</Button>
          <Button variant="danger" autoFocus onClick={deleteRecords}>
            Delete
          </Button>
        </>
      }
    />
  );
}
