import { signIn as signInThroughApi } from '@sidehill/core/account';
import { buildMarker, buildTrack } from '@sidehill/dev/testing/recordFixtures';
import type { Page } from 'playwright-core';
import { describe, it } from 'vitest';
import { DEFAULT_PATH, expect, startHarness } from './harness';
import {
  addMarker,
  blockApi,
  chooseOption,
  clickButton,
  fillField,
  getRows,
  openTool,
  signIn,
  triggerSync,
} from './pageActions';

const { server, openApp, fetchRecords } = await startHarness();

/** Opens the app with a marker named "Wallow" that has not reached the server. */
async function openAppWithUnsyncedMarker() {
  const { page, account } = await openApp();
  const unblockApi = await blockApi(page);
  await addMarker(page, 'Wallow');
  return { page, account, unblockApi };
}

async function openSignOutDialog(page: Page): Promise<void> {
  await clickButton(page, /^Account/);
  await clickButton(page, 'Sign out');
}

async function signOut(page: Page): Promise<void> {
  await openSignOutDialog(page);
  await clickButton(page.getByRole('dialog', { name: 'Sign out?' }), 'Sign out');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
}

describe('an edit made while the server is unreachable', () => {
  it('syncs when the connection returns', async () => {
    const { page, account } = await openApp();
    await page.context().setOffline(true);
    await addMarker(page, 'Wallow');

    await page.context().setOffline(false);

    await expect.poll(() => fetchRecords(account)).toMatchObject([{ name: 'Wallow' }]);
  });

  it('syncs after a 401 response and a new sign-in', async () => {
    const { page, account, unblockApi } = await openAppWithUnsyncedMarker();
    await server.revokeSessions(account.user.id);
    await unblockApi();
    await page.reload();

    await signIn(page, account);

    const newSession = await signInThroughApi(server.createApiClient(), account);
    await expect.poll(() => fetchRecords(newSession)).toMatchObject([{ name: 'Wallow' }]);
  });

  it('causes a warning before sign-out', async () => {
    const { page } = await openAppWithUnsyncedMarker();

    await openSignOutDialog(page);

    await expect(page.getByRole('dialog')).toContainText(
      "1 change made here can't reach your phone",
    );
  });

  it('does not reach the next account in the same browser', async () => {
    const { page, unblockApi } = await openAppWithUnsyncedMarker();
    const nextAccount = await server.createAccount();
    await signOut(page);
    await unblockApi();

    await signIn(page, nextAccount);

    await expect(page.getByText('Nothing saved yet')).toBeVisible();
    expect(await fetchRecords(nextAccount)).toEqual([]);
  });

  it('appears in a second tab', async () => {
    const { page } = await openApp();
    const secondTab = await page.context().newPage();
    await secondTab.goto(DEFAULT_PATH);
    await secondTab.getByText('Nothing saved yet').waitFor();
    await Promise.all([blockApi(page), blockApi(secondTab)]);

    await addMarker(page, 'Wallow');

    await expect(getRows(secondTab)).toHaveText([/Wallow/]);
  });
});

describe('after a 401 response, an open editor', () => {
  async function expireSessionWhileEditing() {
    const { page, account } = await openApp();
    await openTool(page, 'Marker');
    await fillField(page, 'Name', 'Wallow');
    await server.revokeSessions(account.user.id);
    await triggerSync(page);
    return { page, account };
  }

  it('keeps its input until the user has signed in again', async () => {
    const { page, account } = await expireSessionWhileEditing();

    await signIn(page, account);
    await clickButton(page, 'Save');

    const newSession = await signInThroughApi(server.createApiClient(), account);
    await expect.poll(() => fetchRecords(newSession)).toMatchObject([{ name: 'Wallow' }]);
  });

  it('is not shown to another account', async () => {
    const { page } = await expireSessionWhileEditing();
    const nextAccount = await server.createAccount();

    await signIn(page, nextAccount);

    await page.getByRole('button', { name: `Account ${nextAccount.email}` }).waitFor();
    await expect(page.getByLabel('Name', { exact: true })).toHaveCount(0);
  });
});

describe('a change that the server rejects', () => {
  /** Removes the name of a pushed marker, as if the server had a rule that this release lacks. */
  async function openAccountWithRejectedMarker() {
    const { page, account } = await openApp();
    await page.route('/sync/push', (route, request) =>
      route.continue({ postData: request.postData()!.replace('Wallow', '') }),
    );
    await addMarker(page, 'Wallow');
    await clickButton(page, /1 change didn't sync$/);
    return { page, account };
  }

  it('is listed with the reason', async () => {
    const { page } = await openAccountWithRejectedMarker();

    await expect(page.getByRole('alert')).toHaveText(/Marker “Wallow”.*Enter a name/);
  });

  it('is sent again by "Sync now"', async () => {
    const { page, account } = await openAccountWithRejectedMarker();
    await page.unrouteAll();

    await clickButton(page, 'Sync now');

    await expect.poll(() => fetchRecords(account)).toMatchObject([{ name: 'Wallow' }]);
  });
});

describe('the account dialog', () => {
  it('restores a Pro plan that the server holds', async () => {
    const { page, account } = await openApp();
    await clickButton(page, /^Account/);
    await server.setPlan(account.email, { plan: 'pro', proExpiresAt: '2099-06-15T12:00:00.000Z' });

    await clickButton(page, 'Restore purchase');

    await expect(page.getByText('You have Sidehill Pro')).toBeVisible();
    await expect(page.getByRole('dialog')).toContainText(/Until Jun 1\d, 2099/);
  });

  it('says when there is no purchase to restore', async () => {
    const { page } = await openApp();
    await clickButton(page, /^Account/);

    await clickButton(page, 'Restore purchase');

    await expect(page.getByRole('dialog')).toContainText('No active Pro plan was found');
  });

  it('switches to metric units', async () => {
    const { page } = await openApp({
      changes: [{ type: 'track', record: buildTrack({ distanceM: 1000 }) }],
    });

    await clickButton(page, /^Account/);
    await chooseOption(page, 'Metric');
    await page.keyboard.press('Escape');

    await expect(getRows(page)).toContainText('1.00 km');
  });

  it('removes synced records from the browser on sign-out', async () => {
    const { page } = await openApp({ changes: [{ type: 'marker', record: buildMarker() }] });

    await signOut(page);

    expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
  });

  it('deletes the account after its address is typed', async () => {
    const { page, account } = await openApp();

    await clickButton(page, /^Account/);
    await clickButton(page, 'Delete account');
    await fillField(page, `Type ${account.email} to confirm`, account.email);
    await clickButton(page, 'Delete everything');
    await page.getByRole('heading', { name: 'Sign in' }).waitFor();

    await expect(signInThroughApi(server.createApiClient(), account)).rejects.toMatchObject({
      status: 401,
    });
  });
});

it('keeps the night theme after a reload', async () => {
  const { page } = await openApp();
  await clickButton(page, /^Account/);
  await chooseOption(page, 'Night');

  await page.reload();

  await expect(page.locator('body')).toHaveCSS('color', 'rgb(255, 74, 61)');
});
