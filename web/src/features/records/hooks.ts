import type { RecordByType, RecordType } from '@sidehill/core/records';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../services/context';
import { useWorkspace } from '../../services/hooks';
import type { RecordCacheState, SavedRecord } from '../../storage/recordCache';

const NO_KEYS: ReadonlySet<string> = new Set();

export function filterRecordsOfType<Type extends RecordType>(
  savedRecords: Iterable<SavedRecord>,
  type: Type,
): RecordByType[Type][] {
  return [...savedRecords]
    .filter((savedRecord) => savedRecord.type === type)
    .map(({ record }) => record as RecordByType[Type]);
}

export function useSavedRecords(): RecordCacheState['savedRecords'] {
  return useStore(useAccount().recordCache.store, (state) => state.savedRecords);
}

export function useTrackGeometries(): RecordCacheState['trackGeometries'] {
  return useStore(useAccount().recordCache.store, (state) => state.trackGeometries);
}

/** Returns the same array until a record of `type` changes. */
export function useRecordsOfType<Type extends RecordType>(type: Type): RecordByType[Type][] {
  return useStore(
    useAccount().recordCache.store,
    useShallow(({ savedRecords }) => filterRecordsOfType(savedRecords.values(), type)),
  );
}

export function useSelectedKeys(): ReadonlySet<string> {
  return useWorkspace(({ panel }) => (panel?.kind === 'selection' ? panel.keys : NO_KEYS));
}

/** Returns the selected records that still exist. */
export function useSelectedRecords(): SavedRecord[] {
  const selectedKeys = useSelectedKeys();
  return useStore(
    useAccount().recordCache.store,
    useShallow(({ savedRecords }) =>
      [...selectedKeys].flatMap((key) => savedRecords.get(key) ?? []),
    ),
  );
}
