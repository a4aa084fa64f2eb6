import { type BoundingBox, doBoundsOverlap } from '@sidehill/core/geodesy';
import { MARKER_ICON_LABELS, type RecordType } from '@sidehill/core/records';
import type { RecordCacheState, SavedRecord } from '../../storage/recordCache';
import { calculateRecordBounds } from '../records/bounds';

export interface RecordFilter {
  /** Each word must occur in the name, the notes, the icon's label or the colour. */
  text: string;
  type: RecordType | 'all';
  /** Null keeps records wherever they are. */
  bounds: BoundingBox | null;
}

export const SORT_ORDER_LABELS = { recent: 'Last changed', name: 'Name' };
export type SortOrder = keyof typeof SORT_ORDER_LABELS;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function sortRecords(savedRecords: Iterable<SavedRecord>, order: SortOrder): SavedRecord[] {
  return [...savedRecords].sort(({ record: left }, { record: right }) => {
    if (order === 'name' || left.updatedAt === right.updatedAt) {
      return nameCollator.compare(left.name, right.name);
    }
    return left.updatedAt > right.updatedAt ? -1 : 1;
  });
}

export function filterRecords(
  savedRecords: SavedRecord[],
  { text, type, bounds }: RecordFilter,
  trackGeometries: RecordCacheState['trackGeometries'],
): SavedRecord[] {
  const words = foldText(text).match(/\S+/g);

  return savedRecords
    .filter((savedRecord) => type === 'all' || savedRecord.type === type)
    .filter((savedRecord) => !words || containsWords(savedRecord, words))
    .filter((savedRecord) => {
      if (!bounds) return true;
      const recordBounds = calculateRecordBounds(savedRecord, trackGeometries);
      return recordBounds !== null && doBoundsOverlap(bounds, recordBounds);
    });
}

function containsWords({ type, record }: SavedRecord, words: string[]): boolean {
  const iconLabel = type === 'marker' ? MARKER_ICON_LABELS[record.icon] : '';
  const details = type === 'favorite' ? [] : [record.color, record.notes];
  const recordText = foldText([record.name, iconLabel, ...details].join(' '));
  return words.every((word) => recordText.includes(word));
}

/** Removes the differences of case, accents and apostrophes. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase();
}
