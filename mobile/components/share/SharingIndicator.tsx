import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useMapState } from '@/lib/map/hooks';
import { useAccount } from '@/lib/services/hooks';
import { useShareState } from '@/lib/share/hooks';
import { END_MESSAGES, formatAudience } from '@/lib/share/statusText';

/** Says on the Map that sharing is on, or why it stopped, unless the Share sheet says so. */
export function SharingIndicator(): ReactNode {
  const { map } = useAccount();
  const { session, viewerIds, endReason } = useShareState();
  const isSheetOpen = useMapState(({ mode }) => mode?.name === 'share');
  const openSheet = (): void => map.setMode({ name: 'share' });

  if (isSheetOpen) return null;
  if (session)
    return (
      <Notice
        tone="active"
        icon="radio-outline"
        message={formatAudience(viewerIds.length)}
        onPress={openSheet}
      />
    );
  return (
    endReason && <Notice tone="warning" message={END_MESSAGES[endReason]} onPress={openSheet} />
  );
}
