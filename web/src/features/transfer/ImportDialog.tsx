import { FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { FileButton } from '../../ui/FileButton';
import { Notice } from '../../ui/Notice';
import { ImportPreview } from './ImportPreview';
import { useParsedFiles } from './useParsedFiles';

export function ImportDialog({ files = [] }: { files?: File[] }): ReactNode {
  const { workspace } = useAccount();

  if (files.length > 0) {
    const key = files.map(({ name, lastModified }) => `${name} ${lastModified}`).join();
    return <FileImport key={key} files={files} />;
  }
  return (
    <Dialog
      title="Import"
      description="Bring in waypoints, tracks and areas from onX, Garmin, Gaia GPS, Google Earth and others."
      onClose={workspace.closeDialog}
    >
      <div className="rounded-md border-2 border-dashed border-strong-border py-3">
        <EmptyState icon={FileUp} title="Drop files here" message="GPX, KML or KMZ, up to 100 MB">
          <ChooseFileButton label="Choose files" />
        </EmptyState>
      </div>
    </Dialog>
  );
}

function FileImport({ files }: { files: File[] }): ReactNode {
  const { workspace } = useAccount();
  const { progress, outcome } = useParsedFiles(files);
  const description = files.length === 1 ? files[0]!.name : `${files.length} files`;

  if (outcome?.result) return <ImportPreview description={description} parsed={outcome.result} />;
  return (
    <Dialog
      title={outcome ? "Can't import this file" : 'Reading your file'}
      description={description}
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button onClick={workspace.closeDialog}>Cancel</Button>
          {outcome && <ChooseFileButton label="Choose another file" />}
        </>
      }
    >
      {outcome ? (
        <Notice tone="error">{outcome.errorMessage}</Notice>
      ) : (
        <div
          role="progressbar"
          aria-label="Reading"
          aria-valuenow={Math.round(progress * 100)}
          className="h-1.5 rounded-pill bg-placeholder"
        >
          <div className="h-full rounded-pill bg-accent" style={{ width: `${progress * 100}%` }} />
        </div>
      )}
    </Dialog>
  );
}

function ChooseFileButton({ label }: { label: string }): ReactNode {
  const { workspace } = useAccount();
  return (
    <FileButton
      variant="filled"
      accept=".gpx,.kml,.kmz,.xml,.zip"
      multiple
      onChoose={(files) => workspace.openDialog({ kind: 'import', files })}
    >
      {label}
    </FileButton>
  );
}
