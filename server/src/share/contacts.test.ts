import {
  acceptInvitation,
  declineInvitation,
  fetchContacts,
  fetchInvitations,
  inviteContact,
  removeContact,
} from '@sidehill/core/share';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  createAcceptedShare,
  createTestUser,
  createPendingShare,
  LAPSED_PLAN,
  START_MS,
} from './__tests__/shareFixture';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock: createFakeClock(START_MS) });
});
afterAll(() => server.stop());

describe('inviting', () => {
  it('answers alike for a Pro account, a free account and no account', async () => {
    const owner = await createTestUser(server);
    const proUser = await createTestUser(server);
    const freeUser = await createTestUser(server, { plan: 'free' });
    const emails = [proUser.email, freeUser.email, 'nobody@example.com'];

    const contacts = await Promise.all(emails.map((email) => inviteContact(owner.api, { email })));

    expect(contacts).toEqual(
      emails.map((email) => ({ id: expect.any(String), email, hasAccepted: false })),
    );
  });

  it("mails the recipient the owner's address", async () => {
    const { owner, viewer } = await createPendingShare(server);

    expect(server.inbox.mails.at(-1)).toMatchObject({
      to: viewer.email,
      text: expect.stringContaining(owner.email),
    });
  });

  it('reaches an account that is created later, whatever case was typed', async () => {
    const owner = await createTestUser(server);
    await inviteContact(owner.api, { email: ' Later@Example.com ' });

    const recipient = await createTestUser(server, { email: 'later@example.com' });

    expect(await fetchInvitations(recipient.api)).toMatchObject([
      { ownerEmail: owner.email, isAccepted: false },
    ]);
  });

  it('keeps an accepted contact as it is', async () => {
    const { owner, viewer, contact } = await createAcceptedShare(server);

    await inviteContact(owner.api, { email: viewer.email });

    expect(await fetchContacts(owner.api)).toEqual([{ ...contact, hasAccepted: true }]);
  });

  it("refuses the owner's own address", async () => {
    const owner = await createTestUser(server);

    await expect(inviteContact(owner.api, { email: owner.email })).rejects.toMatchObject({
      code: 'own_address',
    });
  });

  it('refuses a 51st contact', async () => {
    const owner = await createTestUser(server);
    await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        inviteContact(owner.api, { email: `${index}@example.com` }),
      ),
    );

    await expect(inviteContact(owner.api, { email: '50@example.com' })).rejects.toThrow(
      'at most 50 contacts',
    );
  });

  it('stores 50 of 60 concurrent invitations', async () => {
    const owner = await createTestUser(server);

    await Promise.allSettled(
      Array.from({ length: 60 }, (_, index) =>
        inviteContact(owner.api, { email: `${index}@example.com` }),
      ),
    );

    expect(await fetchContacts(owner.api)).toHaveLength(50);
  });

  it('is rate limited per sender', async () => {
    const limitedServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      rateLimits: { windowSec: 3600, maxAttemptsPerEmail: 1, maxAttemptsPerIpAddress: 1000 },
    });
    onTestFinished(limitedServer.stop);
    const owner = await createTestUser(limitedServer);
    await inviteContact(owner.api, { email: 'first@example.com' });

    await expect(inviteContact(owner.api, { email: 'second@example.com' })).rejects.toMatchObject({
      status: 429,
    });
  });
});

describe('declining', () => {
  it('looks to the owner like no answer', async () => {
    const { owner, viewer, contact } = await createPendingShare(server);

    await declineInvitation(viewer.api, contact.id);

    expect(await fetchContacts(owner.api)).toEqual([contact]);
  });

  it("removes the invitation from the recipient's list", async () => {
    const { viewer, contact } = await createPendingShare(server);

    await declineInvitation(viewer.api, contact.id);

    expect(await fetchInvitations(viewer.api)).toEqual([]);
  });

  it('leaves a repeated invitation pending', async () => {
    const { owner, viewer, contact } = await createAcceptedShare(server);
    await declineInvitation(viewer.api, contact.id);

    await inviteContact(owner.api, { email: viewer.email });

    expect(await fetchInvitations(viewer.api)).toMatchObject([{ isAccepted: false }]);
  });
});

it('lets only the recipient accept', async () => {
  const { contact } = await createPendingShare(server);
  const unrelatedUser = await createTestUser(server);

  await expect(acceptInvitation(unrelatedUser.api, contact.id)).rejects.toMatchObject({
    status: 404,
  });
});

describe('removing a contact', () => {
  it('has no effect for a user who is not its owner', async () => {
    const { owner, viewer, contact } = await createPendingShare(server);

    await removeContact(viewer.api, contact.id);

    expect(await fetchContacts(owner.api)).toEqual([contact]);
  });

  it('needs no Pro plan', async () => {
    const { owner, contact } = await createAcceptedShare(server);
    await server.setPlan(owner.email, LAPSED_PLAN);

    await removeContact(owner.api, contact.id);

    expect(await fetchContacts(owner.api)).toEqual([]);
  });
});
