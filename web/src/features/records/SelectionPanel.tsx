import type { ReactNode } from 'react';
import { useSelectedRecords } from './hooks';
import { MultiSelectionPanel } from './MultiSelectionPanel';
import { RecordPanel } from './RecordPanel';

export function SelectionPanel(): ReactNode {
  const selectedRecords = useSelectedRecords();
  const [firstRecord] = selectedRecords;

  if (selectedRecords.length > 1) return <MultiSelectionPanel savedRecords={selectedRecords} />;
  return firstRecord && <RecordPanel key={firstRecord.key} savedRecord={firstRecord} />;
}
