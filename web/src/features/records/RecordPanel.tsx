import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useUnits } from '../../services/hooks';
import type { SavedRecord } from '../../storage/recordCache';
import { Button } from '../../ui/Button';
import { Coordinates } from '../map/Coordinates';
import { MarkerDetails } from '../markers/MarkerDetails';
import { ShapeStats } from '../shapes/ShapeStats';
import { Panel } from '../shell/Panel';
import { useShortcut } from '../shell/useShortcut';
import { TrackDetails } from '../tracks/TrackDetails';
import { describeRecord } from './labels';
import { RecordBadge } from './RecordBadge';
import { RecordPin } from './RecordPin';
import { SelectionActions } from './SelectionActions';

export function RecordPanel({ savedRecord }: { savedRecord: SavedRecord }): ReactNode {
  const { workspace } = useAccount();
  const units = useUnits();
  const { type, record } = savedRecord;
  const openEditor = (): boolean => workspace.requestPanel({ kind: 'editor', savedRecord });
  useShortcut('e', openEditor);

  return (
    <Panel
      title={record.name}
      subtitle={describeRecord(savedRecord, units)}
      badge={<RecordBadge savedRecord={savedRecord} />}
      actions={
        <>
          <Button variant="filled" icon={Pencil} className="flex-1" onClick={openEditor}>
            Edit
          </Button>
          <SelectionActions savedRecords={[savedRecord]} />
        </>
      }
    >
      {type !== 'favorite' && record.notes && (
        <p className="wrap-anywhere whitespace-pre-line">{record.notes}</p>
      )}
      {type === 'marker' && <MarkerDetails marker={record} />}
      {type === 'shape' && <ShapeStats geometry={record} />}
      {type === 'track' && <TrackDetails track={record} />}
      {type === 'favorite' && <Coordinates position={record} />}
      {(type === 'marker' || type === 'favorite') && (
        <RecordPin savedRecord={savedRecord} position={record} />
      )}
    </Panel>
  );
}
