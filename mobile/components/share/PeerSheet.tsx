import { formatCardinalPoint } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { PositionSummary } from '@/components/map/PositionSummary';
import { NavigateButton } from '@/components/navigation/NavigateButton';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ModeProps } from '@/lib/map/mapMode';
import { useAccount } from '@/lib/services/hooks';
import { usePeers } from '@/lib/share/hooks';

export function PeerSheet({ mode }: ModeProps<'peer'>): ReactNode {
  const { map } = useAccount();
  const peer = usePeers().find(({ userId }) => userId === mode.userId);
  if (!peer)
    return (
      <Sheet
        title="Sharing ended"
        subtitle="This position is no longer shared with you."
        onClose={map.closeMode}
      />
    );

  const { userId, name, lat, lon, headingDeg } = peer;
  const direction = headingDeg === null ? '' : `, heading ${formatCardinalPoint(headingDeg)}`;
  return (
    <Sheet
      title={name}
      subtitle={peer.lastSeenText + direction}
      leading={<IconTile name="person-outline" />}
      onClose={map.closeMode}
      footer={<NavigateButton target={{ id: userId, name, lat, lon }} />}
    >
      {peer.isStale && <Notice tone="warning" message="They may have moved since." />}
      <Text>{peer.email}</Text>
      <PositionSummary position={peer} />
    </Sheet>
  );
}
