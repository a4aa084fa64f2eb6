import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HandOffScreen } from '@/components/handOff/HandOffScreen';
import { useRecord } from '@/lib/records/hooks';

export default function HandOffRoute(): ReactNode {
  const marker = useRecord('marker', useLocalSearchParams<{ id: string }>().id);
  return marker ? <HandOffScreen marker={marker} /> : <Redirect href="/" />;
}
