import { useState } from 'react';
import { useAccount } from '../../services/context';
import { createSelectionPanel } from '../../services/workspace';
import type { SavedRecord } from '../../storage/recordCache';
import { useSelectedKeys } from '../records/hooks';
import { getKeysInRange, toggleKey } from '../records/selection';
import { useShowRecords } from '../records/useShowRecords';

/** A plain click replaces the selection, Ctrl toggles one row and Shift extends from the anchor. */
export type SelectionMode = 'replace' | 'toggle' | 'extend';

interface ListSelection {
  /** The row that the keyboard is on, or -1. */
  activeIndex: number;
  activateRow(index: number): void;
  selectRow(index: number, mode: SelectionMode): void;
  selectAll(): void;
}

/** Selects among `rows` as a file manager does. */
export function useListSelection(rows: SavedRecord[]): ListSelection {
  const { workspace } = useAccount();
  const selectedKeys = useSelectedKeys();
  const showRecords = useShowRecords();
  const [activeKey, setActiveKey] = useState<string>();
  const [anchorKey, setAnchorKey] = useState<string>();
  const findIndex = (key?: string): number => rows.findIndex((row) => row.key === key);

  // A record that was selected on the map or in search becomes the active row too.
  const [previousKeys, setPreviousKeys] = useState(selectedKeys);
  if (selectedKeys !== previousKeys) {
    setPreviousKeys(selectedKeys);
    if (selectedKeys.size === 1) {
      const [selectedKey] = selectedKeys;
      setActiveKey(selectedKey);
      setAnchorKey(selectedKey);
    }
  }

  // When the active row is deleted, the row that takes its index becomes active.
  const [activeIndex, setActiveIndex] = useState(-1);
  const foundIndex = findIndex(activeKey);
  if (foundIndex >= 0 && foundIndex !== activeIndex) setActiveIndex(foundIndex);

  function selectKeys(keys: string[]): boolean {
    return workspace.requestPanel(createSelectionPanel(keys));
  }

  return {
    activeIndex: Math.min(activeIndex, rows.length - 1),
    activateRow: (index) => setActiveKey(rows[index]?.key),
    selectAll: () => selectKeys(rows.map(({ key }) => key)),
    selectRow(index, mode) {
      const row = rows[index];
      if (!row) return;
      setActiveKey(row.key);
      const anchorIndex = findIndex(anchorKey);
      if (mode === 'extend' && anchorIndex >= 0) {
        selectKeys(getKeysInRange(rows, anchorIndex, index));
      } else if (mode === 'toggle') {
        setAnchorKey(row.key);
        selectKeys(toggleKey(selectedKeys, row.key));
      } else if (selectKeys([row.key])) {
        showRecords([row]);
      }
    },
  };
}
