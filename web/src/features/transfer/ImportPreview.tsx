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
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { Switch } from '../../ui/Switch';
import { useSavedRecords } from '../records/hooks';
import { formatItemCount } from '../records/labels';
import { RecordCounts } from '../records/RecordCounts';
import { useShowRecords } from '../records/useShowRecords';
import { buildImportEdits, storeImportAttachments } from './importEdits';
import { ImportDetails } from './ImportDetails';

interface ImportPreviewProps {
  fileName: string;
  parsed: ImportResult;
}

export function ImportPreview({ fileName, parsed }: ImportPreviewProps): ReactNode {
  const { attachments, recordCache, saveRecords, sync, workspace } = useAccount();
  const savedRecords = useSavedRecords();
  const showRecords = useShowRecords();
  const { lastSyncedAtMs, failure } = useSyncStatus();

  // Until a pull has finished, a record that was imported and edited elsewhere looks new here, and
  // importing it would overwrite that edit.
  useEffect(() => void sync.syncNow(), [sync]);
  const [initialSyncedAtMs] = useState(lastSyncedAtMs);
  const isUpToDate = lastSyncedAtMs !== initialSyncedAtMs;

  const [areLinesConverted, setAreLinesConverted] = useState(false);
  const newItems = useMemo(
    () => excludeExistingRecords(parsed, (key) => savedRecords.has(formatKey(key))),
    [parsed, savedRecords],
  );
  const result = useMemo(
    () => (areLinesConverted ? convertLinesToTracks(newItems) : newItems),
    [newItems, areLinesConverted],
  );
  const edits = useMemo(() => buildImportEdits(result, sync.getNowMs()), [result, sync]);

  const save = useMutation({
    async mutationFn() {
      // Attachments are stored first, so that no saved record refers to a missing one.
      const storedResult = await storeImportAttachments(result, attachments);
      await saveRecords(buildImportEdits(storedResult, sync.getNowMs()));
      workspace.closeDialog();
      toast(`Imported ${formatItemCount(edits.length)}`);
      showRecords(
        edits.flatMap(
          (edit) => recordCache.store.getState().savedRecords.get(formatKey(edit)) ?? [],
        ),
      );
    },
  });

  return (
    <Dialog
      title={edits.length > 0 ? 'Ready to import' : 'Nothing new to import'}
      description={fileName}
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button disabled={save.isPending} onClick={workspace.closeDialog}>
            Cancel
          </Button>
          {edits.length > 0 && (
            <Button
              variant="filled"
              disabled={!isUpToDate}
              isBusy={save.isPending}
              onClick={() => save.mutate()}
            >
              Import {formatItemCount(edits.length)}
            </Button>
          )}
        </>
      }
    >
      {!isUpToDate && failure && (
        <Notice tone="warning">Waiting for sync, to check what you already have.</Notice>
      )}
      {save.isError && <Notice tone="error">{SAVE_FAILURE_MESSAGE}</Notice>}
      <RecordCounts items={edits} />
      {newItems.lineTracks.length > 0 && (
        <Switch
          label="Import lines with elevations or times as tracks"
          isOn={areLinesConverted}
          onChange={setAreLinesConverted}
        />
      )}
      <ImportDetails edits={edits} warnings={result.warnings} />
    </Dialog>
  );
}
