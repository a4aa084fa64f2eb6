import { signOut } from '@sidehill/core/account';
import {
  acceptInvitation,
  fetchPeers,
  inviteContact,
  publishPosition,
  startShareSession,
  stopShareSession,
  updateViewers,
} from '@sidehill/core/share';
import { livePositions } from '@sidehill/db/schema/share';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createAcceptedShare,
  LAPSED_PLAN,
  type Share,
  START_MS,
  waitUntil,
} from './__tests__/shareFixture';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

const clock = createFakeClock(START_MS);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stop());

function countStoredPositions({ session }: Share) {
  return server.database.$count(livePositions, eq(livePositions.sessionId, session.id));
}

describe('PUT /share/position', () => {
  it('shows the viewer only the latest position', async () => {
    const { owner, viewer, session, publishLatitude } = await createAcceptedShare(server);
    await publishLatitude(45, START_MS - MINUTE_MS);

    await publishLatitude(45.1, START_MS);

    expect(await fetchPeers(viewer.api)).toEqual([
      {
        userId: owner.user.id,
        email: owner.email,
        lat: 45.1,
        lon: -110,
        t: '2027-10-01T12:00:00.000Z',
        headingDeg: 90,
        expiresAt: new Date(Date.parse(session.startedAt) + 12 * HOUR_MS).toISOString(),
      },
    ]);
  });

  it('ignores a position with an older t', async () => {
    const { viewer, publishLatitude } = await createAcceptedShare(server);
    await publishLatitude(45.1, START_MS);

    await publishLatitude(45, START_MS - 6 * HOUR_MS);

    expect(await fetchPeers(viewer.api)).toMatchObject([{ lat: 45.1 }]);
  });

  it("replaces a future t with the server's time", async () => {
    const { viewer, session, publishLatitude } = await createAcceptedShare(server);

    await publishLatitude(45, Date.parse(session.startedAt) + HOUR_MS);

    expect(await fetchPeers(viewer.api)).toMatchObject([{ t: session.startedAt }]);
  });

  it('refuses a latitude above 90', async () => {
    const { publishLatitude } = await createAcceptedShare(server);

    await expect(publishLatitude(91)).rejects.toMatchObject({ status: 400 });
  });

  it('is accepted 1 ms before the 12-hour end', async () => {
    const { viewer, publishLatitude } = await createAcceptedShare(server);
    await server.shiftClock(12 * HOUR_MS - 1);

    await publishLatitude(45);

    expect(await fetchPeers(viewer.api)).toHaveLength(1);
  });

  it('is refused at the 12-hour end', async () => {
    const { publishLatitude } = await createAcceptedShare(server);
    await server.shiftClock(12 * HOUR_MS);

    await expect(publishLatitude(45)).rejects.toMatchObject({ status: 409, code: 'sharing_ended' });
  });
});

describe('the stored position is deleted within a minute after', () => {
  const endings: Record<string, (share: Share) => Promise<unknown>> = {
    stop: ({ owner, session }) => stopShareSession(owner.api, session.id),
    'sign-out': ({ owner }) => signOut(owner.api),
    'the plan lapses': ({ owner }) => server.setPlan(owner.email, LAPSED_PLAN),
    '12 hours': () => server.shiftClock(12 * HOUR_MS),
  };

  it.each(Object.entries(endings))('%s', async (_, endSharing) => {
    const share = await createAcceptedShare(server);
    await share.publishLatitude(45);

    await endSharing(share);
    clock.advanceTime(MINUTE_MS);

    await waitUntil(async () => expect(await countStoredPositions(share)).toBe(0));
  });
});

describe("a viewer cannot change the owner's session by", () => {
  const requests: Record<string, (share: Share) => Promise<unknown>> = {
    'stopping it': ({ viewer, session }) => stopShareSession(viewer.api, session.id),
    'replacing its viewers': ({ viewer, session }) =>
      updateViewers(viewer.api, session.id, { viewerIds: [], revision: 1 }),
    'publishing to it': ({ viewer, session }) =>
      publishPosition(viewer.api, {
        sessionId: session.id,
        lat: 0,
        lon: 0,
        t: session.startedAt,
        headingDeg: null,
      }),
  };

  it.each(Object.entries(requests))('%s', async (_, sendRequest) => {
    const share = await createAcceptedShare(server);
    await share.publishLatitude(45);

    await Promise.allSettled([sendRequest(share)]);

    expect(await fetchPeers(share.viewer.api)).toMatchObject([{ lat: 45 }]);
  });
});

describe.each([
  ['a free', { plan: 'free', proExpiresAt: null } as const],
  ['an expired', LAPSED_PLAN],
])('%s account gets 403 from', (_, planStatus) => {
  const requests: Record<string, (share: Share) => Promise<unknown>> = {
    inviting: ({ owner }) => inviteContact(owner.api, { email: 'friend@example.com' }),
    accepting: ({ viewer, contact }) => acceptInvitation(viewer.api, contact.id),
    starting: ({ owner, contact }) => startShareSession(owner.api, [contact.id]),
    publishing: ({ publishLatitude }) => publishLatitude(45),
    'listing peers': ({ viewer }) => fetchPeers(viewer.api),
  };

  it.each(Object.entries(requests))('%s', async (_, sendRequest) => {
    const share = await createAcceptedShare(server);
    await server.setPlan(share.owner.email, planStatus);
    await server.setPlan(share.viewer.email, planStatus);

    await expect(sendRequest(share)).rejects.toMatchObject({ status: 403, code: 'pro_required' });
  });
});
