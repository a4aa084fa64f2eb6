import { deleteAccount, signOut } from '@sidehill/core/account';
import {
  acceptInvitation,
  declineInvitation,
  fetchPeers,
  HEARTBEAT_INTERVAL_MS,
  inviteContact,
  removeContact,
  startShareSession,
  stopShareSession,
  updateViewers,
} from '@sidehill/core/share';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createAcceptedShare,
  createTestUser,
  createPendingShare,
  type TestUser,
  LAPSED_PLAN,
  openPeerSocket,
  type RecordingSocket,
  type Share,
  START_MS,
  waitForLatitudes,
  waitUntil,
} from './__tests__/shareFixture';

const SHARED_LAT = 45;
const SECRET_LAT = 46;
const TWELVE_HOURS_MS = 12 * 3_600_000;

const clock = createFakeClock(START_MS);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stop());

async function waitForHeartbeat(socket: RecordingSocket) {
  const messageCount = socket.peerLists.length;
  clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  await waitUntil(() =>
    expect(socket.closeCode !== undefined || socket.peerLists.length > messageCount).toBe(true),
  );
}

async function expectNoAccess(viewer: TestUser, socket: RecordingSocket) {
  // The first wait can end on a message that was already in flight.
  await waitForHeartbeat(socket);
  await waitForHeartbeat(socket);
  const response = await fetch(`${server.url}/share/peers`, {
    headers: { Authorization: `Bearer ${viewer.token}` },
  });

  expect(socket.peerLists.flat().map(({ lat }) => lat)).not.toContain(SECRET_LAT);
  expect(response.status).toBeOneOf([200, 401, 403]);
  expect(await response.text()).not.toContain('"lat"');
}

describe('no position reaches', () => {
  it('an uninvited user', async () => {
    const share = await createAcceptedShare(server);
    const unrelatedUser = await createTestUser(server);
    const socket = await openPeerSocket(server, unrelatedUser);

    await share.publishLatitude(SECRET_LAT);

    await expectNoAccess(unrelatedUser, socket);
  });

  it('a pending viewer', async () => {
    const share = await createPendingShare(server);
    const socket = await openPeerSocket(server, share.viewer);

    await share.publishLatitude(SECRET_LAT);

    await expectNoAccess(share.viewer, socket);
  });

  it('a viewer who declined', async () => {
    const share = await createPendingShare(server);
    await declineInvitation(share.viewer.api, share.contact.id);
    const socket = await openPeerSocket(server, share.viewer);

    await share.publishLatitude(SECRET_LAT);

    await expectNoAccess(share.viewer, socket);
  });

  it('an accepted contact who was not chosen for the session', async () => {
    const share = await createAcceptedShare(server);
    const friend = await createTestUser(server);
    const contact = await inviteContact(share.owner.api, { email: friend.email });
    await acceptInvitation(friend.api, contact.id);
    const socket = await openPeerSocket(server, friend);

    await share.publishLatitude(SECRET_LAT);

    await expectNoAccess(friend, socket);
  });

  it('the sender of an invitation that the owner accepted', async () => {
    const share = await createAcceptedShare(server);
    const sender = await createTestUser(server);
    const contact = await inviteContact(sender.api, { email: share.owner.email });
    await acceptInvitation(share.owner.api, contact.id);
    const socket = await openPeerSocket(server, sender);

    await share.publishLatitude(SECRET_LAT);

    await expectNoAccess(sender, socket);
  });

  it("another owner's contact whose id is listed as a viewer", async () => {
    const [share, otherShare] = [
      await createAcceptedShare(server),
      await createAcceptedShare(server),
    ];
    await updateViewers(share.owner.api, share.session.id, {
      viewerIds: [otherShare.contact.id],
      revision: 1,
    });
    const socket = await openPeerSocket(server, otherShare.viewer);

    await share.publishLatitude(SECRET_LAT);

    await expectNoAccess(otherShare.viewer, socket);
  });
});

describe('an open socket and GET /share/peers deliver no position after', () => {
  const revocations: Record<string, (share: Share) => Promise<unknown>> = {
    'the owner stops': ({ owner, session }) => stopShareSession(owner.api, session.id),
    'the owner removes the contact': ({ owner, contact }) => removeContact(owner.api, contact.id),
    'the owner removes the viewer from the session': ({ owner, session }) =>
      updateViewers(owner.api, session.id, { viewerIds: [], revision: 1 }),
    'a removal that overtook an earlier update': async ({ owner, session, contact }) => {
      await updateViewers(owner.api, session.id, { viewerIds: [], revision: 2 });
      await updateViewers(owner.api, session.id, { viewerIds: [contact.id], revision: 1 });
    },
    'the owner signs out': ({ owner }) => signOut(owner.api),
    'the owner deletes their account': ({ owner }) => deleteAccount(owner.api),
    "the owner's plan lapses": ({ owner }) => server.setPlan(owner.email, LAPSED_PLAN),
    'the viewer declines': ({ viewer, contact }) => declineInvitation(viewer.api, contact.id),
    'the viewer signs out': ({ viewer }) => signOut(viewer.api),
    "the viewer's plan lapses": ({ viewer }) => server.setPlan(viewer.email, LAPSED_PLAN),
    '12 hours': () => server.shiftClock(TWELVE_HOURS_MS),
  };

  it.each(Object.entries(revocations))('%s', async (_, revokeAccess) => {
    const share = await createAcceptedShare(server);
    const socket = await openPeerSocket(server, share.viewer);
    await share.publishLatitude(SHARED_LAT);
    await waitForLatitudes(socket, [SHARED_LAT]);

    await revokeAccess(share);
    await Promise.allSettled([share.publishLatitude(SECRET_LAT)]);

    await expectNoAccess(share.viewer, socket);
  });
});

it("does not show the previous session's position to a new session's viewers", async () => {
  const { owner, viewer, contact, publishLatitude } = await createAcceptedShare(server);
  await publishLatitude(SECRET_LAT);

  await startShareSession(owner.api, [contact.id]);

  expect(await fetchPeers(viewer.api)).toEqual([]);
});
