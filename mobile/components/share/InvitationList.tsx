import { getErrorMessage } from '@sidehill/core/api';
import type { Invitation } from '@sidehill/core/share';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/confirmAction';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/services/hooks';
import { type DisplayedPeer, usePeers, useShareState } from '@/lib/share/hooks';

export function InvitationList(): ReactNode {
  const { invitations } = useShareState();
  const peers = usePeers();
  if (invitations.length === 0) return null;

  return (
    <Section title="Shared with you">
      {invitations.map((invitation) =>
        invitation.isAccepted ? (
          <AcceptedInvitation
            key={invitation.id}
            invitation={invitation}
            peer={peers.find(({ userId }) => userId === invitation.ownerId)}
          />
        ) : (
          <PendingInvitation key={invitation.id} invitation={invitation} />
        ),
      )}
    </Section>
  );
}

function PendingInvitation({ invitation }: { invitation: Invitation }): ReactNode {
  const { share } = useAccount();
  const { mutate, isPending, error } = useMutation({ mutationFn: share.acceptInvitation });
  return (
    <>
      <Text>
        <Text variant="strong">{invitation.ownerEmail}</Text> invited you to see their position.
        Accepting doesn't share yours.
      </Text>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Row>
        <Button
          variant="outlined"
          label="Decline"
          isDisabled={isPending}
          onPress={() => share.declineInvitation(invitation.id)}
        />
        <Button
          variant="outlined"
          icon="checkmark"
          label="Accept"
          isLoading={isPending}
          onPress={() => mutate(invitation.id)}
        />
      </Row>
    </>
  );
}

function AcceptedInvitation({
  invitation,
  peer,
}: {
  invitation: Invitation;
  peer?: DisplayedPeer;
}): ReactNode {
  const { map, share } = useAccount();
  const { id, ownerEmail } = invitation;

  function showPeer({ userId, lat, lon }: DisplayedPeer): void {
    map.setMode({ name: 'peer', userId });
    map.showPosition({ lat, lon });
  }

  function confirmDecline(): void {
    confirmAction({
      title: `Stop seeing ${ownerEmail}?`,
      message: 'They would have to invite you again.',
      confirmLabel: 'Stop seeing',
      onConfirm: () => share.declineInvitation(id),
    });
  }

  return (
    <ListRow
      leading={<IconTile name="person-outline" />}
      title={ownerEmail}
      subtitle={peer?.lastSeenText ?? 'Not sharing right now'}
      trailing={
        <IconButton
          icon="eye-off-outline"
          label={`Stop seeing ${ownerEmail}`}
          onPress={confirmDecline}
        />
      }
      onPress={peer && (() => showPeer(peer))}
    />
  );
}
