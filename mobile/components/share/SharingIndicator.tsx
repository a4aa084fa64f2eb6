import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/services/hooks';
import { useShareState } from '@/lib/share/hooks';
import { END_MESSAGES, formatAudience } from '@/lib/share/statusText';

/** Says on the Map that sharing is on, or why it stopped. */
export function SharingIndicator(): ReactNode {
  const { map } = useAccount();
  const { session, viewerIds, endReason } = useShareState();
  const openSheet = (): void => map.setMode({ name: 'share' });

  if (session) {
    const message = formatAudience(viewerIds.length);
    return <Notice tone="active" icon="radio-outline" message={message} onPress={openSheet} />;
  }
  return (
    endReason && <Notice tone="warning" message={END_MESSAGES[endReason]} onPress={openSheet} />
  );
}
