import { formatDistance } from '@sidehill/core/units';
import { Crosshair, Signpost } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { useUnits } from '../../services/hooks';
import { RowText } from '../../ui/RowText';
import { RecordBadge } from '../records/RecordBadge';
import type { SearchResult } from './useSearchResults';

export function SearchResultRow({
  result,
  ...itemProps
}: ComponentProps<'li'> & { result: SearchResult }): ReactNode {
  const units = useUnits();

  return (
    <li
      {...itemProps}
      className="flex cursor-pointer items-center gap-3 rounded-sm p-2 aria-selected:bg-accent-tint"
    >
      {result.savedRecord ? (
        <RecordBadge savedRecord={result.savedRecord} />
      ) : (
        <span className="rounded-sm bg-subdued p-2 text-secondary-text">
          {result.placeName ? <Signpost /> : <Crosshair />}
        </span>
      )}
      <RowText title={result.title} subtitle={result.subtitle} />
      {result.distanceM !== null && (
        <span className="shrink-0 text-xs text-secondary-text">
          {formatDistance(result.distanceM, units)}
        </span>
      )}
    </li>
  );
}
