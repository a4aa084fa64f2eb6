import type { ReactNode } from 'react';
import { useModeOpener } from '@/components/map/useModeOpener';
import { Notice } from '@/components/ui/Notice';
import { useShareState } from '@/lib/share/hooks';
import { END_MESSAGES, formatAudience } from '@/lib/share/statusText';

/** Says on the Map that sharing is on, or why it stopped. */
export function SharingIndicator(): ReactNode {
  const { session, viewerIds, endReason } = useShareState();
  const openSheet = useModeOpener({ name: 'share' });

  if (session) {
    const message = formatAudience(viewerIds.length);
    return <Notice tone="active" icon="radio-outline" message={message} onPress={openSheet} />;
  }
  return (
    endReason && <Notice tone="warning" message={END_MESSAGES[endReason]} onPress={openSheet} />
  );
}
