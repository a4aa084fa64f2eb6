import type { Contact } from '@sidehill/core/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@sidehill/core/theme';
import { confirmAction } from '@/components/ui/confirmAction';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/services/hooks';
import { useShareState } from '@/lib/share/hooks';

export function ContactList(): ReactNode {
  const { contacts, viewerIds } = useShareState();
  return (
    <Section title="Share your position with">
      {contacts.length === 0 && (
        <Text color="secondaryText">
          Invite a hunting partner who has Pro. They see you only while you share, for up to 12
          hours.
        </Text>
      )}
      {contacts.map((contact) => (
        <ContactRow key={contact.id} contact={contact} isChosen={viewerIds.includes(contact.id)} />
      ))}
    </Section>
  );
}

function ContactRow({ contact, isChosen }: { contact: Contact; isChosen: boolean }): ReactNode {
  const { share } = useAccount();

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove ${contact.email}?`,
      message: "They won't see you again unless you invite them.",
      confirmLabel: 'Remove',
      onConfirm: () => share.removeContact(contact.id),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.switch}>
        <SwitchRow
          label={contact.email}
          description={contact.hasAccepted ? 'Accepted' : "Hasn't accepted yet"}
          value={isChosen}
          onChange={(value) => share.setViewerChosen(contact.id, value)}
        />
      </View>
      <IconButton icon="trash-outline" label={`Remove ${contact.email}`} onPress={confirmRemoval} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  switch: { flex: 1 },
});
