import { deleteAccount, requestMagicLink, signOut, verifyCode } from '@sidehill/core/account';
import {
  acceptInvitation,
  HEARTBEAT_INTERVAL_MS,
  removeContact,
  stopShareSession,
} from '@sidehill/core/share';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  createAcceptedShare,
  createTestUser,
  createPendingShare,
  LAPSED_PLAN,
  openPeerSocket,
  type Share,
  START_MS,
  type TestUser,
  waitForLatitudes,
  waitUntil,
} from './__tests__/shareFixture';

// No heartbeat is sent unless a test advances the clock, so each other message is a push.
const clock = createFakeClock(START_MS);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stop());

async function resetPassword({ api, email }: TestUser) {
  await requestMagicLink(api, { email });
  const { code } = await server.readSignInMail(email);
  await verifyCode(api, { email, code, password: 'a new password' });
}

describe('the handshake', () => {
  it('answers 401 to an unknown token', async () => {
    await expect(openPeerSocket(server, { token: 'unknown' })).rejects.toThrow('401');
  });

  it.each([
    ['a free', { plan: 'free' } as const],
    ['an expired', LAPSED_PLAN],
  ])('answers 403 to %s account', async (_, planStatus) => {
    const account = await createTestUser(server, planStatus);

    await expect(openPeerSocket(server, account)).rejects.toThrow('403');
  });
});

describe('the socket', () => {
  it('starts with the current positions', async () => {
    const { viewer, publishLatitude } = await createAcceptedShare(server);
    await publishLatitude(45);

    const socket = await openPeerSocket(server, viewer);

    expect(socket.peerLists[0]).toMatchObject([{ lat: 45 }]);
  });

  it("pushes a position to each of the viewer's sockets", async () => {
    const { viewer, publishLatitude } = await createAcceptedShare(server);
    const sockets = [await openPeerSocket(server, viewer), await openPeerSocket(server, viewer)];

    await publishLatitude(45);

    await Promise.all(sockets.map((socket) => waitForLatitudes(socket, [45])));
  });

  it('pushes the position when the viewer accepts', async () => {
    const { viewer, contact, publishLatitude } = await createPendingShare(server);
    await publishLatitude(45);
    const socket = await openPeerSocket(server, viewer);

    await acceptInvitation(viewer.api, contact.id);

    await waitForLatitudes(socket, [45]);
  });

  const withdrawals: Record<string, (share: Share) => Promise<unknown>> = {
    stops: ({ owner, session }) => stopShareSession(owner.api, session.id),
    'removes the contact': ({ owner, contact }) => removeContact(owner.api, contact.id),
    'signs out': ({ owner }) => signOut(owner.api),
    'resets their password': ({ owner }) => resetPassword(owner),
    'deletes their account': ({ owner }) => deleteAccount(owner.api),
  };

  it.each(Object.entries(withdrawals))(
    'pushes an empty list when the owner %s',
    async (_, withdrawPosition) => {
      const share = await createAcceptedShare(server);
      await share.publishLatitude(45);
      const socket = await openPeerSocket(server, share.viewer);

      await withdrawPosition(share);

      await waitForLatitudes(socket, []);
    },
  );

  it('closes with 4401 after sign-out', async () => {
    const account = await createTestUser(server);
    const socket = await openPeerSocket(server, account);

    await signOut(account.api);
    clock.advanceTime(HEARTBEAT_INTERVAL_MS);

    await waitUntil(() => expect(socket.closeCode).toBe(4401));
  });

  it('closes with 4403 after the plan lapses', async () => {
    const account = await createTestUser(server);
    const socket = await openPeerSocket(server, account);

    await server.setPlan(account.email, LAPSED_PLAN);
    clock.advanceTime(HEARTBEAT_INTERVAL_MS);

    await waitUntil(() => expect(socket.closeCode).toBe(4403));
  });

  it('repeats an unchanged list with each heartbeat', async () => {
    const socket = await openPeerSocket(server, await createTestUser(server));

    for (const expectedMessageCount of [2, 3, 4, 5, 6]) {
      clock.advanceTime(HEARTBEAT_INTERVAL_MS);

      await waitUntil(() => expect(socket.peerLists).toHaveLength(expectedMessageCount));
    }
  });

  it('is terminated after three unanswered pings', async () => {
    const socket = await openPeerSocket(server, await createTestUser(server), { autoPong: false });

    clock.advanceTime(4 * HEARTBEAT_INTERVAL_MS);

    await waitUntil(() => expect(socket.closeCode).toBe(1006));
  });
});

describe('a socket on a second instance', () => {
  const APPLICATION_NAME = 'second-instance';

  async function startSecondInstance() {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    const instanceClock = createFakeClock(clock.getNowMs());
    const instance = await startTestServer({ databaseUrl: databaseUrl.href, clock: instanceClock });
    onTestFinished(instance.stop);
    return { instance, instanceClock };
  }

  it('receives a position published on the first', async () => {
    const { viewer, publishLatitude } = await createAcceptedShare(server);
    const { instance } = await startSecondInstance();
    const socket = await openPeerSocket(instance, viewer);

    await publishLatitude(45);

    await waitForLatitudes(socket, [45]);
  });

  it('receives the missed position and later ones after losing its PostgreSQL connections', async () => {
    const { viewer, publishLatitude } = await createAcceptedShare(server);
    const { instance, instanceClock } = await startSecondInstance();
    const socket = await openPeerSocket(instance, viewer);
    await publishLatitude(45);
    await waitForLatitudes(socket, [45]);

    await server.database.execute(sql`
      select pg_terminate_backend(pid, 30000) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}`);
    await publishLatitude(45.1);
    instanceClock.advanceTime(1000);

    await waitForLatitudes(socket, [45.1]);
    await publishLatitude(45.2);
    await waitForLatitudes(socket, [45.2]);
  });
});
