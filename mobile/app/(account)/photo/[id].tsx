import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoViewer } from '@/components/photos/PhotoViewer';

export default function PhotoRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoViewer photoId={id} />;
}
