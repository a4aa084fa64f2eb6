import type { Position } from '@sidehill/core/geodesy';
import {
  EYE_HEIGHTS_M,
  getPostureLabels,
  type Posture,
  VIEWSHED_CAVEAT,
} from '@sidehill/core/viewshed';
import { type ReactNode, useState } from 'react';
import { useUnits } from '../../services/hooks';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { getUncoveredCenter } from '../map/camera';
import { DragHandle } from '../map/DragHandle';
import { useMapClick, useMapCursor, useMapInstance } from '../map/hooks';
import { MarkerBadge } from '../records/RecordBadge';
import type { MapToolProps } from '../shell/mapTool';
import { Panel } from '../shell/Panel';
import { SightLine } from './SightLine';
import { VisibleArea } from './VisibleArea';

export function ViewshedPanel({ startPosition }: MapToolProps): ReactNode {
  const map = useMapInstance();
  const units = useUnits();
  const [observer, setObserver] = useState(() => startPosition ?? getUncoveredCenter(map));
  // Follows a drag, while the viewshed is calculated only for where the pin is dropped.
  const [pinPosition, setPinPosition] = useState(observer);
  const [target, setTarget] = useState<Position | null>(null);
  const [posture, setPosture] = useState<Posture>('standing');
  const eyeHeightM = EYE_HEIGHTS_M[posture];
  useMapCursor('crosshair');
  useMapClick(({ position }) => setTarget(position));

  return (
    <Panel title="Viewshed" subtitle={VIEWSHED_CAVEAT}>
      <SegmentedControl
        label="Eye height"
        options={getPostureLabels(units)}
        value={posture}
        onChange={setPosture}
      />
      <VisibleArea observer={observer} eyeHeightM={eyeHeightM} />
      {target ? (
        <SightLine observer={observer} target={target} eyeHeightM={eyeHeightM} />
      ) : (
        <Notice tone="info">
          Drag the pin to try another spot. Click the map to check a line of sight.
        </Notice>
      )}
      <DragHandle
        label="Move the viewpoint"
        position={pinPosition}
        onMove={setPinPosition}
        onMoveEnd={setObserver}
      >
        <span className="selected-pin">
          <MarkerBadge icon="glassing" color="black" />
        </span>
      </DragHandle>
    </Panel>
  );
}
