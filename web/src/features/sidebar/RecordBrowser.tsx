import { ListFilter } from 'lucide-react';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useViewBounds } from '../map/useViewBounds';
import { useSavedRecords, useTrackGeometries } from '../records/hooks';
import { formatItemCount, RECORD_TYPE_LABELS } from '../records/labels';
import { NoMatches, NoRecords } from './EmptyList';
import {
  filterRecords,
  type RecordFilter,
  SORT_ORDER_LABELS,
  type SortOrder,
  sortRecords,
} from './recordFilter';
import { RecordList } from './RecordList';

const TYPE_OPTIONS = { all: 'All', ...RECORD_TYPE_LABELS };

/** The list of saved records, with its filters. */
export function RecordBrowser(): ReactNode {
  const savedRecords = useSavedRecords();
  const trackGeometries = useTrackGeometries();
  const viewBounds = useViewBounds();
  const [typedText, setTypedText] = useState('');
  const [type, setType] = useState<RecordFilter['type']>('all');
  const [isLimitedToView, setIsLimitedToView] = useState(false);
  const [sortOrder, setSortOrder] = useState<SortOrder>('recent');

  const text = useDeferredValue(typedText);
  const bounds = isLimitedToView ? viewBounds : null;
  const sortedRecords = useMemo(
    () => sortRecords(savedRecords.values(), sortOrder),
    [savedRecords, sortOrder],
  );
  const rows = useMemo(
    () => filterRecords(sortedRecords, { text, type, bounds }, trackGeometries),
    [sortedRecords, text, type, bounds, trackGeometries],
  );

  function clearFilters(): void {
    setTypedText('');
    setIsLimitedToView(false);
  }
  const emptyState =
    text || bounds ? <NoMatches onClear={clearFilters} /> : <NoRecords type={type} />;

  return (
    <>
      <div className="flex flex-col gap-2 border-b border-border px-3 pb-1.5">
        <div className="relative">
          <ListFilter className="absolute top-2.5 left-3 size-4 text-tertiary-text" />
          <input
            type="search"
            aria-label="Filter saved items"
            placeholder="Filter by name, note, icon or colour"
            spellCheck={false}
            className="h-9 w-full rounded-sm border border-strong-border pr-2 pl-9 -outline-offset-1 placeholder:text-tertiary-text"
            value={typedText}
            onChange={({ target }) => setTypedText(target.value)}
          />
        </div>
        <SegmentedControl
          label="Kind of item"
          options={TYPE_OPTIONS}
          value={type}
          onChange={setType}
        />
        <div className="flex items-center gap-3 pl-1 text-[13px] text-secondary-text">
          <span role="status" className="mr-auto">
            {formatItemCount(rows.length)}
          </span>
          <label className="flex h-7 cursor-pointer items-center gap-1.5">
            <input
              type="checkbox"
              className="accent-accent"
              checked={isLimitedToView}
              onChange={({ target }) => setIsLimitedToView(target.checked)}
            />
            In view
          </label>
          <select
            aria-label="Sort by"
            className="h-7 cursor-pointer rounded-xs bg-card"
            value={sortOrder}
            onChange={({ target }) => setSortOrder(target.value as SortOrder)}
          >
            {Object.entries(SORT_ORDER_LABELS).map(([order, label]) => (
              <option key={order} value={order}>
                {label}
              </option>
            ))}
          </select>
        </div>
      </div>
      {/* The key returns the list to its top for each new filter. */}
      {rows.length > 0 ? (
        <RecordList key={`${type} ${sortOrder} ${text}`} rows={rows} />
      ) : (
        emptyState
      )}
    </>
  );
}
