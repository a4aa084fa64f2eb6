import { signIn as signInThroughApi, requestMagicLink, verifyCode } from '@sidehill/core/account';
import type { Page } from 'playwright-core';
import { describe, it } from 'vitest';
import { expect, startHarness } from './harness';
import { clickButton, fillField, signIn } from './pageActions';

const { server, createPage } = await startHarness();
const api = server.createApiClient();

async function openSignIn(): Promise<Page> {
  const page = await createPage();
  await page.goto('/');
  return page;
}

async function enterEmailedCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await clickButton(page, 'Send e-mail');
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
  await fillField(page, 'Code', (await server.readSignInMail(email)).code);
}

async function receiveMagicLink(email: string): Promise<{ link: string; code: string }> {
  await requestMagicLink(api, { email });
  return server.readSignInMail(email);
}

function getAccountButton(page: Page, email: string) {
  return page.getByRole('button', { name: `Account ${email}` });
}

describe('the sign-in screen', () => {
  it('opens the map after a correct password', async () => {
    const account = await server.createAccount();
    const page = await openSignIn();

    await signIn(page, account);

    await expect(page.getByRole('group', { name: 'Map tools' })).toBeVisible();
  });

  it('reports a wrong password', async () => {
    const { email } = await server.createAccount();
    const page = await openSignIn();

    await signIn(page, { email, password: 'not the password' });

    await expect(page.getByRole('alert')).toContainText('password');
  });

  it('signs in with a typed code and no password', async () => {
    const { email } = await server.createAccount();
    const page = await openSignIn();

    await clickButton(page, 'E-mail me a sign-in link');
    await enterEmailedCode(page, email);
    await clickButton(page, 'Sign in');

    await expect(getAccountButton(page, email)).toBeVisible();
  });

  it('creates an account that has no records', async () => {
    const page = await openSignIn();

    await clickButton(page, 'Create an account');
    await enterEmailedCode(page, 'new@example.com');
    await fillField(page, 'Password', 'first light');
    await clickButton(page, 'Create account');

    await expect(page.getByText('Nothing saved yet')).toBeVisible();
  });

  it('resets a forgotten password', async () => {
    const { email } = await server.createAccount();
    const page = await openSignIn();

    await clickButton(page, 'Forgot password?');
    await enterEmailedCode(page, email);
    await fillField(page, 'New password', 'last light');
    await clickButton(page, 'Save password');
    await getAccountButton(page, email).waitFor();

    const { user } = await signInThroughApi(api, { email, password: 'last light' });
    expect(user.email).toBe(email);
  });
});

describe('an e-mailed link', () => {
  it('leaves its code unused until the user confirms', async () => {
    const email = 'scanned@example.com';
    const { link, code } = await receiveMagicLink(email);
    const page = await createPage();

    await page.goto(link, { waitUntil: 'networkidle' });

    expect((await verifyCode(api, { email, code })).user.email).toBe(email);
  });

  it('signs in on confirmation, and removes the code from the URL', async () => {
    const { link, code } = await receiveMagicLink('elk+camp@example.com');
    const page = await createPage();

    await page.goto(link);
    await clickButton(page, 'Sign in');

    await expect(getAccountButton(page, 'elk+camp@example.com')).toBeVisible();
    expect(page.url()).not.toContain(code);
  });

  it('offers the app on a phone', async () => {
    const { link, code } = await receiveMagicLink('phone+1@example.com');
    const page = await createPage({ isMobile: true, hasTouch: true });

    await page.goto(link);

    await expect(page.getByRole('link', { name: 'Open the Sidehill app' })).toHaveAttribute(
      'href',
      `sidehill://sign-in?email=phone%2B1%40example.com&code=${code}`,
    );
  });
});
