import { once } from 'node:events';
import type { ApiClient } from '@sidehill/core/api';
import {
  acceptInvitation,
  getPeerSocketUrl,
  inviteContact,
  type Peer,
  publishPosition,
  startShareSession,
} from '@sidehill/core/share';
import type { TestAccount, TestAccountOptions } from '@sidehill/dev/testing/testControls';
import type { TestServer } from '@sidehill/dev/testing/testServer';
import { expect, onTestFinished, vi } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

export const START_MS = Date.parse('2027-10-01T12:00:00Z');
export const LAPSED_PLAN = { plan: 'pro', proExpiresAt: '2027-09-30T00:00:00.000Z' } as const;

export interface TestUser extends TestAccount {
  api: ApiClient;
}

export async function createTestUser(
  server: TestServer,
  options: TestAccountOptions = { plan: 'pro' },
): Promise<TestUser> {
  const account = await server.createAccount(options);
  return { ...account, api: server.createApiClient(account.token) };
}

/** Returns an owner with a session whose one chosen contact has not answered the invitation. */
export async function createPendingShare(server: TestServer) {
  const [owner, viewer] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const contact = await inviteContact(owner.api, { email: viewer.email });
  const session = await startShareSession(owner.api, [contact.id]);

  function publishLatitude(lat: number, timeMs = START_MS) {
    const t = new Date(timeMs).toISOString();
    return publishPosition(owner.api, { sessionId: session.id, lat, lon: -110, t, headingDeg: 90 });
  }

  return { owner, viewer, contact, session, publishLatitude };
}
export type Share = Awaited<ReturnType<typeof createPendingShare>>;

export async function createAcceptedShare(server: TestServer): Promise<Share> {
  const share = await createPendingShare(server);
  await acceptInvitation(share.viewer.api, share.contact.id);
  return share;
}

export interface RecordingSocket {
  /** The peers of each message received so far. */
  peerLists: Peer[][];
  closeCode?: number;
}

/** Resolves after the first message. The socket closes when the test ends. */
export async function openPeerSocket(
  server: TestServer,
  { token }: Pick<TestUser, 'token'>,
  options?: ClientOptions,
) {
  const headers = { Authorization: `Bearer ${token}` };
  const webSocket = new WebSocket(getPeerSocketUrl(server.url), { ...options, headers });
  const socket: RecordingSocket = { peerLists: [] };
  webSocket.on('message', (data) => socket.peerLists.push(JSON.parse(String(data)).peers));
  webSocket.on('close', (code) => (socket.closeCode = code));
  onTestFinished(() => webSocket.terminate());
  await once(webSocket, 'message');
  return socket;
}

export function waitUntil(assertCondition: () => unknown) {
  return vi.waitFor(assertCondition, { timeout: 30_000, interval: 10 });
}

export function waitForLatitudes(socket: RecordingSocket, expected: number[]) {
  return waitUntil(() => expect(socket.peerLists.at(-1)?.map(({ lat }) => lat)).toEqual(expected));
}
