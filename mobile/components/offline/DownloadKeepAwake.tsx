import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useOfflineAreas } from '@/lib/offline/hooks';

/** Keeps the screen on during a download, because the auto-lock would suspend it. */
export function DownloadKeepAwake(): ReactNode {
  return useOfflineAreas().some(({ state }) => state === 'downloading') && <KeepAwake />;
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
