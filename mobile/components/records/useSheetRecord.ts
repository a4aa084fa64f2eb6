import type { RecordByType, RecordType } from '@sidehill/core/records';
import { useEffect } from 'react';
import { useRecord } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';

/** Returns the record that a map sheet shows, and closes the sheet if the record is deleted. */
export function useSheetRecord<Type extends RecordType>(
  type: Type,
  id: string,
): RecordByType[Type] | undefined {
  const { map } = useAccount();
  const record = useRecord(type, id);
  useEffect(() => {
    if (!record) map.closeMode();
  }, [map, record]);
  return record;
}
