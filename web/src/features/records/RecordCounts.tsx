import { RECORD_TYPES, type RecordType } from '@sidehill/core/records';
import { formatNumber } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { FigureRow } from '../../ui/StatGrid';
import { RECORD_TYPE_LABELS } from './labels';

/** Shows how many of `items` each record type has, for the types that occur. */
export function RecordCounts({ items }: { items: { type: RecordType }[] }): ReactNode {
  const figures = RECORD_TYPES.flatMap((type) => {
    const count = items.filter((item) => item.type === type).length;
    return count > 0 ? [[RECORD_TYPE_LABELS[type], formatNumber(count)] as const] : [];
  });
  return <FigureRow figures={Object.fromEntries(figures)} />;
}
