import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useDropzone } from 'react-dropzone';
import { useAccount } from '../../services/context';
import { EmptyState } from '../../ui/EmptyState';

/** Fills the window, and opens the import dialog for a file that is dropped on it. */
export function ImportDropZone({ children }: { children: ReactNode }): ReactNode {
  const { workspace } = useAccount();
  const { getRootProps, isDragActive } = useDropzone({
    noClick: true,
    noKeyboard: true,
    onDrop: (files) => workspace.openDialog({ kind: 'import', files }),
  });

  return (
    <div {...getRootProps({ className: 'flex h-dvh overflow-clip' })}>
      {children}
      {isDragActive && (
        <div className="pointer-events-none fixed inset-3 z-50 flex rounded-sheet border-2 border-dashed border-accent bg-map-panel">
          <EmptyState
            icon={Upload}
            title="Drop to import"
            message="GPX, KML or KMZ. You see a preview first."
          />
        </div>
      )}
    </div>
  );
}
