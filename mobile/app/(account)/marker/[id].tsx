import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { MarkerEditor } from '@/components/markers/MarkerEditor';
import { useRecord } from '@/lib/records/hooks';

export default function EditMarkerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The first version is kept, so that a delete arriving by sync does not discard typed text.
  const [marker] = useState(useRecord('marker', id));
  return marker ? <MarkerEditor marker={marker} /> : <Redirect href="/" />;
}
