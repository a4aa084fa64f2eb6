import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { type KeyboardEvent, type ReactNode, useEffect, useId, useRef } from 'react';
import type { SavedRecord } from '../../storage/recordCache';
import { useSelectedKeys } from '../records/hooks';
import { RecordRow } from './RecordRow';
import { type SelectionMode, useListSelection } from './useListSelection';
import { useRevealMap } from './useRevealMap';

const ROW_HEIGHT_PX = 54;
const LIST_PADDING_PX = 6;
const ROW_STEPS_BY_KEY: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

/** A multi-select listbox that renders only the rows in view. */
export function RecordList({ rows }: { rows: SavedRecord[] }): ReactNode {
  const listRef = useRef<HTMLDivElement>(null);
  const listId = useId();
  const selectedKeys = useSelectedKeys();
  const { activeIndex, activateRow, selectRow, selectAll } = useListSelection(rows);
  const revealMap = useRevealMap();
  // eslint-disable-next-line react-hooks/incompatible-library -- the build does not use React Compiler
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => listRef.current,
    estimateSize: () => ROW_HEIGHT_PX,
    paddingStart: LIST_PADDING_PX,
    paddingEnd: LIST_PADDING_PX,
    overscan: 6,
    // `aria-activedescendant` needs the active row to exist while it is scrolled out of view.
    rangeExtractor: (range) =>
      [...new Set([...defaultRangeExtractor(range), activeIndex])].filter((index) => index >= 0),
  });

  useEffect(() => {
    if (activeIndex >= 0) virtualizer.scrollToIndex(activeIndex);
  }, [virtualizer, activeIndex]);

  function chooseRow(index: number, mode: SelectionMode): void {
    selectRow(index, mode);
    if (mode === 'replace') revealMap();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const hasModifier = event.ctrlKey || event.metaKey;
    const rowStep = ROW_STEPS_BY_KEY[event.key];
    if (rowStep) {
      const index = Math.min(rows.length - 1, Math.max(0, activeIndex + rowStep));
      if (hasModifier) activateRow(index);
      else selectRow(index, event.shiftKey ? 'extend' : 'replace');
    } else if (event.key === ' ' || event.key === 'Enter') {
      chooseRow(activeIndex, event.key === ' ' ? 'toggle' : 'replace');
    } else if (event.key === 'a' && hasModifier) {
      selectAll();
    } else {
      return;
    }
    event.preventDefault();
  }

  return (
    <div
      ref={listRef}
      role="listbox"
      aria-label="Saved items"
      aria-multiselectable
      aria-activedescendant={activeIndex >= 0 ? `${listId}-${activeIndex}` : undefined}
      tabIndex={0}
      className="group/list min-h-0 flex-1 overflow-y-auto -outline-offset-2 has-data-active:outline-none"
      onKeyDown={handleKeyDown}
    >
      <div className="relative" style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const row = rows[index]!;
          return (
            <RecordRow
              key={row.key}
              id={`${listId}-${index}`}
              aria-posinset={index + 1}
              aria-setsize={rows.length}
              data-active={index === activeIndex || undefined}
              style={{ top: start, height: ROW_HEIGHT_PX }}
              savedRecord={row}
              isSelected={selectedKeys.has(row.key)}
              onChoose={(mode) => chooseRow(index, mode)}
            />
          );
        })}
      </div>
    </div>
  );
}
