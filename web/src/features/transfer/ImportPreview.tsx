import { excludeExistingRecords, type ImportResult } from '@sidehill/core/import';
import { formatKey } from '@sidehill/core/sync';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { toast } from 'sonner';
import { useAccount } from '../../services/context';
import { useSyncStatus } from '../../services/hooks';
import { SAVE_FAILURE_MESSAGE } from '../../services/undoHistory';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { useSavedRecords } from '../records/hooks';
import { formatItemCount } from '../records/labels';
import { RecordCounts } from '../records/RecordCounts';
import { useShowRecords } from '../records/useShowRecords';
import { buildImportEdits } from './importEdits';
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

  const result = useMemo(
    () => excludeExistingRecords(parsed, (key) => savedRecords.has(formatKey(key))),
    [parsed, savedRecords],
  );
  const edits = useMemo(() => buildImportEdits(result, sync.getNowMs()), [result, sync]);

  const save = useMutation({
    async mutationFn() {
      for (const { id, points } of result.tracks) await attachments.writeTrackPoints(id, points);
      await saveRecords(edits);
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
      <ImportDetails edits={edits} warnings={result.warnings} />
    </Dialog>
  );
}
