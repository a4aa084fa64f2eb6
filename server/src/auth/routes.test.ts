import { randomUUID } from 'node:crypto';
import {
  fetchAccount,
  requestMagicLink,
  signIn,
  signOut,
  verifyCode,
} from '@sidehill/core/account';
import type { ApiClient } from '@sidehill/core/api';
import { startTestServer, type TestServer } from '@sidehill/dev/testing/testServer';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { beforeAll, describe, expect, it } from 'vitest';
import { dumpDatabase } from '../__tests__/dumpDatabase';

const NEW_PASSWORD = 'ridge above camp';
let server: TestServer;
let api: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
  api = server.createApiClient();
  return server.stop;
});

async function requestCode(email = `${randomUUID()}@example.com`) {
  await requestMagicLink(api, { email });
  const { code } = await server.readSignInMail(email);
  return { email, code };
}

function fetchUser(token: string) {
  return fetchAccount(server.createApiClient(token));
}

describe('password sign-in', () => {
  it('returns a token for the account', async () => {
    const { email, password, user } = await server.createAccount();

    const { token } = await signIn(api, { email, password });

    expect(await fetchUser(token)).toEqual(user);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const { email, password, user } = await server.createAccount();

    const session = await signIn(api, { email: ` ${email.toUpperCase()} `, password });

    expect(session.user.id).toBe(user.id);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email, password } = await server.createAccount();
    const expected = { status: 401, message: 'Wrong e-mail or password.' };

    await expect(signIn(api, { email, password: 'wrong' })).rejects.toMatchObject(expected);
    await expect(signIn(api, { email: 'nobody@example.com', password })).rejects.toMatchObject(
      expected,
    );
  });

  it('refuses an account that has no password', async () => {
    const { user } = await verifyCode(api, await requestCode());

    await expect(signIn(api, { email: user.email, password: 'x' })).rejects.toMatchObject({
      status: 401,
    });
  });

  it('accepts an accent in either Unicode form', async () => {
    const { email, code } = await requestCode();
    await verifyCode(api, { email, code, password: 'Peña Ridge'.normalize('NFD') });

    const { user } = await signIn(api, { email, password: 'Peña Ridge'.normalize('NFC') });

    expect(user.email).toBe(email);
  });
});

describe('magic link', () => {
  it('holds the address and the code in its fragment', async () => {
    const { email, code } = await requestCode('elk+camp@example.com');

    const { link } = await server.readSignInMail(email);

    expect(link).toBe(`${server.url}/sign-in#email=elk%2Bcamp%40example.com&code=${code}`);
  });

  it('comes with ten base32 characters to type', async () => {
    const { email, code } = await requestCode();

    const { text } = await server.readSignInMail(email);

    expect(text.match(/^[A-Z2-7]{10}$/m)?.[0]).toBe(code);
  });

  it('creates a free account for a new address', async () => {
    const request = await requestCode();

    const { user } = await verifyCode(api, request);

    expect(user).toMatchObject({ email: request.email, plan: 'free', proExpiresAt: null });
  });

  it('accepts a code typed in lower case with a space', async () => {
    const { email, code } = await requestCode();
    const typedCode = `${code.slice(0, 5)} ${code.slice(5)}`.toLowerCase();

    const { user } = await verifyCode(api, { email, code: typedCode });

    expect(user.email).toBe(email);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const request = await requestCode();

    const results = await Promise.allSettled([1, 2, 3].map(() => verifyCode(api, request)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('accepts an earlier code after a second request', async () => {
    const firstRequest = await requestCode();
    await server.shiftClock(14 * millisecondsInMinute);
    await requestCode(firstRequest.email);

    await expect(verifyCode(api, firstRequest)).resolves.toHaveProperty('token');
  });

  it('refuses a code after 15 minutes', async () => {
    const request = await requestCode();

    await server.shiftClock(15 * millisecondsInMinute);

    await expect(verifyCode(api, request)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it("refuses another address's code", async () => {
    const { email } = await requestCode();
    const { code } = await requestCode();

    await expect(verifyCode(api, { email, code })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('keeps the password of an existing account', async () => {
    const { email, password } = await server.createAccount();

    await verifyCode(api, await requestCode(email));

    await expect(signIn(api, { email, password })).resolves.toHaveProperty('token');
  });

  it('keeps the other sessions of an existing account', async () => {
    const { email, token, user } = await server.createAccount({ plan: 'pro' });

    await verifyCode(api, await requestCode(email));

    expect(await fetchUser(token)).toEqual(user);
  });

  it.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      await expect(requestMagicLink(api, { email })).rejects.toMatchObject({ status: 400 });
    },
  );
});

describe('password reset', () => {
  async function resetPassword(email: string) {
    await verifyCode(api, { ...(await requestCode(email)), password: NEW_PASSWORD });
  }

  it('replaces the password', async () => {
    const { email, password } = await server.createAccount();

    await resetPassword(email);

    await expect(signIn(api, { email, password: NEW_PASSWORD })).resolves.toHaveProperty('token');
    await expect(signIn(api, { email, password })).rejects.toMatchObject({ status: 401 });
  });

  it('revokes the other sessions', async () => {
    const { email, token } = await server.createAccount();

    await resetPassword(email);

    await expect(fetchUser(token)).rejects.toMatchObject({ status: 401 });
  });

  it('leaves the code usable after refusing a short password', async () => {
    const request = await requestCode();

    await expect(verifyCode(api, { ...request, password: 'short' })).rejects.toThrow(
      'at least 8 characters',
    );

    await expect(verifyCode(api, request)).resolves.toHaveProperty('token');
  });
});

describe('session', () => {
  it('ends on sign-out while other sessions continue', async () => {
    const { email, password, token, user } = await server.createAccount();
    const otherSession = await signIn(api, { email, password });

    await signOut(server.createApiClient(token));

    await expect(fetchUser(token)).rejects.toMatchObject({ status: 401 });
    expect(await fetchUser(otherSession.token)).toEqual(user);
  });

  it('expires after 180 days without use', async () => {
    const { token } = await server.createAccount();

    await server.shiftClock(180 * millisecondsInDay);

    await expect(fetchUser(token)).rejects.toMatchObject({ status: 401 });
  });

  it('is extended by use', async () => {
    const { token, user } = await server.createAccount();
    await server.shiftClock(179 * millisecondsInDay);
    await fetchUser(token);

    await server.shiftClock(179 * millisecondsInDay);

    expect(await fetchUser(token)).toEqual(user);
  });
});

it('stores no password, token or code in plain text', async () => {
  const { password, token } = await server.createAccount();
  const { code } = await requestCode();

  const dump = await dumpDatabase(server.database);

  expect(dump).toContain('$argon2id$');
  expect([password, token, code].filter((secret) => dump.includes(secret))).toEqual([]);
});
