import * as shareApi from '@sidehill/core/share';
import type { InviteRequest } from '@sidehill/core/share';
import type { ApiClient } from '@sidehill/core/api';
import type { CommandQueue } from './commandQueue';
import type { ShareStore } from './shareStore';

/** The asynchronous actions need a signal. The others take effect at once. */
export interface ContactActions {
  /** Fetches the contacts and the invitations. */
  refreshLists(): Promise<void>;
  inviteContact(request: InviteRequest): Promise<void>;
  acceptInvitation(invitationId: string): Promise<void>;
  removeContact(contactId: string): void;
  declineInvitation(invitationId: string): void;
}

export function createContactActions(
  api: ApiClient,
  store: ShareStore,
  queue: CommandQueue,
): ContactActions {
  return {
    async refreshLists() {
      await queue.flushCommands();
      const previousState = store.getState();
      const [contacts, invitations] = await Promise.all([
        shareApi.fetchContacts(api),
        shareApi.fetchInvitations(api),
      ]);
      const currentState = store.getState();
      // The response would undo a change that the user made while it was in flight.
      if (
        currentState.contacts !== previousState.contacts ||
        currentState.invitations !== previousState.invitations
      )
        return;
      const viewerIds = currentState.viewerIds.filter((viewerId) =>
        contacts.some(({ id }) => id === viewerId),
      );
      store.setState({ contacts, invitations, viewerIds });
    },

    async inviteContact(request) {
      await queue.flushCommands();
      const contact = await shareApi.inviteContact(api, request);
      store.setState(({ contacts, session, viewerIds }) => ({
        contacts: [...contacts.filter(({ id }) => id !== contact.id), contact],
        // Start confirms a preselected contact. A running session needs an explicit choice.
        viewerIds: session ? viewerIds : [...new Set([...viewerIds, contact.id])],
      }));
    },

    async acceptInvitation(invitationId) {
      await queue.flushCommands();
      await shareApi.acceptInvitation(api, invitationId);
      store.setState(({ invitations }) => ({
        invitations: invitations.map((invitation) =>
          invitation.id === invitationId ? { ...invitation, isAccepted: true } : invitation,
        ),
      }));
    },

    removeContact(contactId) {
      const { contacts, viewerIds } = store.getState();
      queue.enqueueCommand(
        { type: 'removeContact', contactId },
        {
          contacts: contacts.filter(({ id }) => id !== contactId),
          viewerIds: viewerIds.filter((id) => id !== contactId),
        },
      );
    },

    declineInvitation(invitationId) {
      const invitations = store.getState().invitations.filter(({ id }) => id !== invitationId);
      queue.enqueueCommand({ type: 'declineInvitation', invitationId }, { invitations });
    },
  };
}
