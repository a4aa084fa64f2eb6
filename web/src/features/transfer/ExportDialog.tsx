import { getErrorMessage } from '@sidehill/core/api';
import { formatNumber } from '@sidehill/core/units';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useAccount, useAppServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSavedRecords, useSelectedRecords, useTrackGeometries } from '../records/hooks';
import { formatItemCount, formatRecordsSubject } from '../records/labels';
import { RecordCounts } from '../records/RecordCounts';
import { createExportFile, downloadFile, type ExportFormat, omitSighting } from './exportFile';

const FORMAT_HINTS: Record<ExportFormat, string> = {
  gpx: 'For Garmin units and most GPS apps.',
  kml: 'For Google Earth and GIS programs. Best for areas.',
};

export function ExportDialog(): ReactNode {
  const { clock } = useAppServices();
  const { attachments, workspace } = useAccount();
  const allRecords = [...useSavedRecords().values()];
  const selectedRecords = useSelectedRecords();
  const trackGeometries = useTrackGeometries();
  const [scope, setScope] = useState<'selected' | 'all'>(
    selectedRecords.length > 0 ? 'selected' : 'all',
  );
  const [exportFormat, setExportFormat] = useState<ExportFormat>('gpx');

  const records = scope === 'selected' ? selectedRecords.map(omitSighting) : allRecords;
  const pendingTracks = records.filter(
    ({ type, record }) => type === 'track' && !trackGeometries.has(record.id),
  );
  const readyRecords = records.filter((savedRecord) => !pendingTracks.includes(savedRecord));
  const download = useMutation({
    mutationFn: () =>
      createExportFile(readyRecords, exportFormat, attachments, clock.getNowMs()).then(
        downloadFile,
      ),
    onSuccess: workspace.closeDialog,
  });

  return (
    <Dialog
      title="Export"
      description="Save a copy to open in another app. Photos aren't included."
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button onClick={workspace.closeDialog}>Cancel</Button>
          <Button
            variant="filled"
            icon={Download}
            disabled={readyRecords.length === 0}
            isBusy={download.isPending}
            onClick={() => download.mutate()}
          >
            Export {formatItemCount(readyRecords.length)}
          </Button>
        </>
      }
    >
      <Section title="Items">
        {selectedRecords.length > 0 && (
          <SegmentedControl
            label="Items"
            options={{
              selected: `Selected (${formatNumber(selectedRecords.length)})`,
              all: `Everything (${formatNumber(allRecords.length)})`,
            }}
            value={scope}
            onChange={setScope}
          />
        )}
        <RecordCounts items={readyRecords} />
        {records.length === 0 && <Notice tone="info">You haven't saved anything yet.</Notice>}
        {pendingTracks.length > 0 && (
          <Notice tone="warning">
            Tracks that are still syncing will be left out: {formatRecordsSubject(pendingTracks)}.
          </Notice>
        )}
      </Section>
      <Section title="Format">
        <SegmentedControl
          label="Format"
          options={{ gpx: 'GPX', kml: 'KML' }}
          value={exportFormat}
          onChange={setExportFormat}
        />
        <p className="text-secondary-text">{FORMAT_HINTS[exportFormat]}</p>
      </Section>
      {download.error && <Notice tone="error">{getErrorMessage(download.error)}</Notice>}
    </Dialog>
  );
}
