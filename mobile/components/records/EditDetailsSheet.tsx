import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRecord } from '@/lib/records/hooks';
import { useAccount } from '@/lib/services/hooks';
import { RecordDetailsSheet } from './RecordDetailsSheet';
import { useDeleteRecord } from './useDeleteRecord';

/** Edits or deletes a saved track or shape. */
export function EditDetailsSheet({ type, id }: { type: 'track' | 'shape'; id: string }): ReactNode {
  const { records } = useAccount();
  const deleteRecord = useDeleteRecord();
  // The first version is kept, so that a delete arriving by sync does not discard typed text.
  const [record] = useState(useRecord(type, id));
  if (!record) return <Redirect href="/" />;

  return (
    <RecordDetailsSheet
      title={`Edit ${type}`}
      initialValues={record}
      onSave={(details) => records.updateRecord(type, id, details)}
      successMessage="Changes saved"
      removal={{ label: 'Delete', onPress: (closeSheet) => deleteRecord(type, record, closeSheet) }}
    />
  );
}
