import {
  convertLinesToTracks,
  excludeExistingRecords,
  type ImportResult,
} from '@sidehill/core/import';
import { formatKey } from '@sidehill/core/sync';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { toast } from 'sonner';
import { useAccount } from '../../services/context';
import { useSyncStatus } from '../../services/hooks';
import { SAVE_FAILURE_MESSAGE } from '../../services/records';
import { createSelectionPanel } from '../../services/workspace';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { Switch } from '../../ui/Switch';
import { useSavedRecords } from '../records/hooks';
import { formatItemCount } from '../records/labels';
import { RecordCounts } from '../records/RecordCounts';
import { useShowRecords } from '../records/useShowRecords';
import { listImportedRecords, storeImportAttachments } from './importedRecords';
import { ImportDetails } from './ImportDetails';

interface ImportPreviewProps {
  description: string;
  parsed: ImportResult;
}

export function ImportPreview({ description, parsed }: ImportPreviewProps): ReactNode {
  const { attachments, saveRecords, sync, workspace } = useAccount();
  const savedRecords = useSavedRecords();
  const showRecords = useShowRecords();
  const { lastSyncedAtMs, failure } = useSyncStatus();

  // Until a pull has finished, a record that was imported and edited elsewhere looks new here, and
  // importing it would overwrite that edit.
  useEffect(() => void sync.syncNow(), [sync]);
  const [initialSyncedAtMs] = useState(lastSyncedAtMs);
  const isUpToDate = lastSyncedAtMs !== initialSyncedAtMs;

  const [areLinesConverted, setAreLinesConverted] = useState(true);
  const newItems = useMemo(
    () => excludeExistingRecords(parsed, (key) => savedRecords.has(formatKey(key))),
    [parsed, savedRecords],
  );
  const result = useMemo(
    () => (areLinesConverted ? convertLinesToTracks(newItems) : newItems),
    [newItems, areLinesConverted],
  );
  const records = useMemo(() => listImportedRecords(result, sync.getNowMs()), [result, sync]);

  const save = useMutation({
    async mutationFn() {
      // Attachments are stored first, so that no saved record refers to a missing one.
      const storedResult = await storeImportAttachments(result, attachments);
      const storedRecords = listImportedRecords(storedResult, sync.getNowMs());
      await saveRecords(
        storedRecords.map(({ type, record }) => ({ type, id: record.id, fields: record })),
      );
      workspace.closeDialog();
      toast(`Imported ${formatItemCount(records.length)}`);
      showRecords(records);
      // The selection lets the user recolour or delete the whole import.
      if (!workspace.store.getState().hasUnsavedChanges) {
        workspace.replacePanel(createSelectionPanel(records.map(({ key }) => key)));
      }
    },
  });

  return (
    <Dialog
      title={records.length > 0 ? 'Ready to import' : 'Nothing new to import'}
      description={description}
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button disabled={save.isPending} onClick={workspace.closeDialog}>
            Cancel
          </Button>
          {records.length > 0 && (
            <Button
              variant="filled"
              disabled={!isUpToDate}
              isBusy={save.isPending}
              onClick={() => save.mutate()}
            >
              Import {formatItemCount(records.length)}
            </Button>
          )}
        </>
      }
    >
      {!isUpToDate && failure && (
        <Notice tone="warning">Waiting for sync, to check what you already have.</Notice>
      )}
      {save.isError && <Notice tone="error">{SAVE_FAILURE_MESSAGE}</Notice>}
      <RecordCounts items={records} />
      {newItems.lineTracks.length > 0 && (
        <Switch
          label="Import lines with elevations or times as tracks"
          isOn={areLinesConverted}
          onChange={setAreLinesConverted}
        />
      )}
      <ImportDetails records={records} warnings={result.warnings} />
    </Dialog>
  );
}
