import type { RecordType } from '@sidehill/core/records';
import { confirmAction } from '@/components/ui/confirmAction';
import { useSave } from '@/components/ui/useSave';
import { useAccount } from '@/lib/services/hooks';

type DeleteRecord = (
  type: RecordType,
  record: { id: string; name: string },
  onDeleted?: () => void,
) => void;

/** Returns a function that deletes a record after the user confirms. */
export function useDeleteRecord(): DeleteRecord {
  const { records } = useAccount();
  const saveChange = useSave();
  return (type, { id, name }, onDeleted) =>
    confirmAction({
      title: `Delete "${name}"?`,
      message: 'It will be deleted from all your devices.',
      confirmLabel: 'Delete',
      onConfirm: () => {
        if (saveChange(() => records.deleteRecord(type, id))) onDeleted?.();
      },
    });
}
