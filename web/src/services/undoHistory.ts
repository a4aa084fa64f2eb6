import { toast } from 'sonner';
import { type RecordEdit, SAVE_FAILURE_MESSAGE, type SaveRecords } from './records';

const UNDO_TOAST_DURATION_MS = 10_000;

export interface UndoableChange {
  /** Tells the user what happened, such as "Deleted 3 items". */
  message: string;
  edits: RecordEdit[];
  undoEdits: RecordEdit[];
}

/** Reports each result in a toast, so no method rejects. */
export interface UndoHistory {
  applyChange(change: UndoableChange): Promise<void>;
  undoLastChange(): Promise<void>;
}

export function createUndoHistory(saveRecords: SaveRecords): UndoHistory {
  const toastIdsByChange = new Map<UndoableChange, string | number>();

  async function applyChange(change: UndoableChange): Promise<void> {
    await saveRecords(change.edits);
    const toastId = toast(change.message, {
      duration: UNDO_TOAST_DURATION_MS,
      action: { label: 'Undo', onClick: () => void undoChange(change).catch(reportFailure) },
    });
    toastIdsByChange.set(change, toastId);
  }

  async function undoChange(change: UndoableChange): Promise<void> {
    await saveRecords(change.undoEdits);
    toast.dismiss(toastIdsByChange.get(change));
    toastIdsByChange.delete(change);
  }

  return {
    applyChange: (change) => applyChange(change).catch(reportFailure),
    async undoLastChange() {
      const change = [...toastIdsByChange.keys()].at(-1);
      if (!change) return;
      await undoChange(change).then(() => toast(`Undone: ${change.message}`), reportFailure);
    },
  };
}

function reportFailure(): void {
  toast.error(SAVE_FAILURE_MESSAGE);
}
