import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { useWorkspace } from '../../services/hooks';
import { createSelectionPanel } from '../../services/workspace';
import { PointPanel } from '../land/PointPanel';
import { useMapClick, useMapInstance } from '../map/hooks';
import { expandCluster, findRecordAt } from '../records/hitTest';
import { useSelectedKeys } from '../records/hooks';
import { toggleKey } from '../records/selection';
import { SelectionPanel } from '../records/SelectionPanel';
import { useRecordCursor } from '../records/useRecordCursor';
import { useShortcut } from './useShortcut';

/** The map with no tool open: a click selects a record or describes the ground. */
export function BrowseMode(): ReactNode {
  const { workspace, undoHistory } = useAccount();
  const map = useMapInstance();
  const panel = useWorkspace((state) => state.panel);
  const selectedKeys = useSelectedKeys();

  useRecordCursor();
  useShortcut('mod+z', undoHistory.undoLastChange);
  useMapClick(({ position, point, isAdditive }) => {
    const hit = findRecordAt(map, point);
    if (!hit) {
      workspace.requestPanel({ kind: 'point', position });
    } else if (hit.kind === 'cluster') {
      void expandCluster(map, hit);
    } else {
      workspace.requestPanel(
        createSelectionPanel(isAdditive ? toggleKey(selectedKeys, hit.key) : [hit.key]),
      );
    }
  });

  if (panel?.kind !== 'point') return <SelectionPanel />;
  const { position, name } = panel;
  return <PointPanel key={`${position.lat},${position.lon}`} position={position} name={name} />;
}
