import { Download, ScanSearch, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import type { SavedRecord } from '../../storage/recordCache';
import { IconButton } from '../../ui/IconButton';
import { useShortcut } from '../shell/useShortcut';
import { useShowRecords } from './useShowRecords';

/** The buttons that apply to one selected record and to several. */
export function SelectionActions({ savedRecords }: { savedRecords: SavedRecord[] }): ReactNode {
  const { workspace } = useAccount();
  const showRecords = useShowRecords();
  const confirmDeletion = (): void => workspace.openDialog({ kind: 'delete', savedRecords });
  useShortcut(['delete', 'backspace'], confirmDeletion);

  return (
    <div className="flex gap-0.5">
      <IconButton
        icon={ScanSearch}
        label="Show on the map"
        onClick={() => showRecords(savedRecords)}
      />
      <IconButton
        icon={Download}
        label="Export selected"
        onClick={() => workspace.openDialog({ kind: 'export' })}
      />
      <IconButton icon={Trash2} label="Delete" shortcut="Del" onClick={confirmDeletion} />
    </div>
  );
}
