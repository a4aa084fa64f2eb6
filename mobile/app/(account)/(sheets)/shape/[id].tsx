import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditDetailsSheet } from '@/components/records/EditDetailsSheet';

export default function EditShapeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditDetailsSheet type="shape" id={id} />;
}
