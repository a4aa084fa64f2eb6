import { type ApiClient, type ApiRequest, emptyResponseSchema } from '../api';
import {
  type Contact,
  contactListSchema,
  contactSchema,
  type Invitation,
  invitationListSchema,
  type InviteRequest,
  type Peer,
  peerListSchema,
  type PositionUpdate,
  type ShareSession,
  shareSessionSchema,
  type ViewersUpdate,
} from './schemas';

export async function fetchContacts(api: ApiClient): Promise<Contact[]> {
  const { contacts } = await api.sendRequest({
    method: 'GET',
    path: '/share/contacts',
    responseSchema: contactListSchema,
  });
  return contacts;
}

export function inviteContact(api: ApiClient, body: InviteRequest): Promise<Contact> {
  return api.sendRequest({
    method: 'POST',
    path: '/share/contacts',
    body,
    responseSchema: contactSchema,
  });
}

export function removeContact(api: ApiClient, contactId: string): Promise<void> {
  return sendCommand(api, { method: 'DELETE', path: `/share/contacts/${contactId}` });
}

export async function fetchInvitations(api: ApiClient): Promise<Invitation[]> {
  const { invitations } = await api.sendRequest({
    method: 'GET',
    path: '/share/invitations',
    responseSchema: invitationListSchema,
  });
  return invitations;
}

export function acceptInvitation(api: ApiClient, invitationId: string): Promise<void> {
  return sendCommand(api, { method: 'POST', path: `/share/invitations/${invitationId}/accept` });
}

export function declineInvitation(api: ApiClient, invitationId: string): Promise<void> {
  return sendCommand(api, { method: 'POST', path: `/share/invitations/${invitationId}/decline` });
}

export function startShareSession(api: ApiClient, viewerIds: string[]): Promise<ShareSession> {
  return api.sendRequest({
    method: 'POST',
    path: '/share/sessions',
    body: { viewerIds },
    responseSchema: shareSessionSchema,
  });
}

export function updateViewers(
  api: ApiClient,
  sessionId: string,
  body: ViewersUpdate,
): Promise<void> {
  return sendCommand(api, { method: 'PUT', path: `/share/sessions/${sessionId}/viewers`, body });
}

export function stopShareSession(api: ApiClient, sessionId: string): Promise<void> {
  return sendCommand(api, { method: 'DELETE', path: `/share/sessions/${sessionId}` });
}

export function publishPosition(api: ApiClient, body: PositionUpdate): Promise<void> {
  return sendCommand(api, { method: 'PUT', path: '/share/position', body });
}

export async function fetchPeers(api: ApiClient): Promise<Peer[]> {
  const { peers } = await api.sendRequest({
    method: 'GET',
    path: '/share/peers',
    responseSchema: peerListSchema,
  });
  return peers;
}

export function getPeerSocketUrl(apiBaseUrl: string): string {
  return `${apiBaseUrl.replace(/^http/, 'ws')}/share/socket`;
}

async function sendCommand(
  api: ApiClient,
  request: Pick<ApiRequest<void>, 'method' | 'path' | 'body'>,
): Promise<void> {
  await api.sendRequest({ ...request, responseSchema: emptyResponseSchema });
}
