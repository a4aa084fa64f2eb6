import type { RecordByType, RecordType } from '@sidehill/core/records';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/services/hooks';

/** Returns the live records of `type`, in no particular order. */
export function useRecords<Type extends RecordType>(type: Type): RecordByType[Type][] {
  const records = useStore(useAccount().records.store, (state) => state[type]);
  return useMemo(() => [...records.values()], [records]);
}

/** Returns undefined if the record does not exist or was deleted. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): RecordByType[Type] | undefined {
  return useStore(useAccount().records.store, (state) => state[type].get(id));
}
