import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Terrain3dScreen } from '@/components/terrain3d/Terrain3dScreen';
import { useIsPro } from '@/lib/profile/hooks';

export default function Terrain3dRoute(): ReactNode {
  return useIsPro() ? <Terrain3dScreen /> : <Redirect href="/upgrade?feature=terrain3d" />;
}
