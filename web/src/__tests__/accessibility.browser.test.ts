import { type Change, uploadTrackPoints } from '@sidehill/core/sync';
import {
  buildFavorite,
  buildMarker,
  buildShape,
  buildTrack,
  buildTrackPoints,
} from '@sidehill/dev/testing/recordFixtures';
import { addDays } from 'date-fns/addDays';
import type { Page } from 'playwright-core';
import { describe, it } from 'vitest';
import { findAccessibilityViolations } from './axe';
import { expect, startHarness } from './harness';
import {
  addMarker,
  chooseImportFiles,
  clickButton,
  clickMap,
  fillField,
  getRows,
} from './pageActions';
import { SAMPLE_GPX } from './sampleFiles';

const { server, createPage, openApp } = await startHarness();

/** The action that leads to each screen from the one before it. */
type ScreenSequence = Record<string, (page: Page) => Promise<unknown>>;

const TEST_TIMEOUT_MS = 300_000;
const TRACK = buildTrack({ name: 'Stalk' });
const CHANGES: Change[] = [
  { type: 'marker', record: buildMarker({ name: 'Ridge' }) },
  { type: 'shape', record: buildShape({ name: 'Meadow' }) },
  { type: 'favorite', record: buildFavorite({ name: 'Basin' }) },
  { type: 'track', record: TRACK },
];

const SIGN_IN_SCREENS: ScreenSequence = {
  'password with errors': (page) => page.goto('/').then(() => clickButton(page, 'Sign in')),
  'sign-up address': (page) => clickButton(page, 'Create an account'),
  'sign-up code': async (page) => {
    await fillField(page, 'E-mail', 'axe@example.com');
    await clickButton(page, 'Send e-mail');
    await page.getByLabel('Code').waitFor();
  },
  'e-mailed link': (page) => page.goto('/sign-in#email=axe@example.com&code=ABCDEFGHJK'),
};

const MAP_SCREENS: ScreenSequence = {
  'clicked spot': (page) => clickMap(page, [0, 150]),
  viewshed: (page) => clickButton(page, 'See the view from here'),
  marker: (page) => getRows(page, 'Ridge').click(),
  deletion: (page) => clickButton(page, 'Delete'),
  'marker editor': (page) => clickButton(page, 'Cancel').then(() => clickButton(page, 'Edit')),
  shape: (page) => getRows(page, 'Meadow').click(),
  'shape editor': (page) => clickButton(page, 'Edit'),
  track: (page) =>
    getRows(page, 'Stalk')
      .click()
      .then(() => page.getByRole('figure').waitFor()),
  'track editor': (page) => clickButton(page, 'Edit'),
  favourite: (page) => getRows(page, 'Basin').click(),
  'favourite editor': (page) => clickButton(page, 'Edit'),
  discard: (page) => fillField(page, 'Name', 'Bowl').then(() => clickButton(page, 'Cancel')),
  map: (page) => clickButton(page, 'Discard'),
  'several selected': (page) =>
    page.getByRole('listbox', { name: 'Saved items' }).press('ControlOrMeta+a'),
  'search results': (page) => page.getByRole('combobox', { name: 'Search' }).fill('ridge'),
  'no matches': (page) => fillField(page, 'Filter saved items', 'moose'),
  layers: (page) => clickButton(page, 'Layers'),
};

const DIALOG_SCREENS: ScreenSequence = {
  'no records': (page) => page.getByText('Nothing saved yet').waitFor(),
  account: (page) => clickButton(page, /^Account/),
  upgrade: (page) => clickButton(page, 'Renew'),
  'sign-out': (page) => switchDialog(page, /^Account/).then(() => clickButton(page, 'Sign out')),
  'account deletion': (page) =>
    switchDialog(page, /^Account/).then(() => clickButton(page, 'Delete account')),
  shortcuts: (page) => switchDialog(page, 'Keyboard shortcuts'),
  export: (page) => switchDialog(page, 'Export'),
  import: (page) => switchDialog(page, 'Import'),
  'import preview': async (page) => {
    await clickButton(page, 'Close');
    await chooseImportFiles(page, SAMPLE_GPX);
    await page.getByRole('dialog', { name: 'Ready to import' }).waitFor();
  },
};

const OFFLINE_SCREENS: ScreenSequence = {
  'unsynced marker': async (page) => {
    await addMarker(page, 'Wallow');
    await page.getByText('Your changes are safe here').waitFor();
  },
  'failed search': async (page) => {
    await page.getByRole('combobox', { name: 'Search' }).fill('bugle');
    await page.getByRole('alert').waitFor();
  },
};

async function switchDialog(page: Page, buttonName: string | RegExp): Promise<void> {
  await clickButton(page, 'Close');
  await clickButton(page, buttonName);
}

async function findViolationsInScreens(page: Page, screens: ScreenSequence): Promise<string[]> {
  const violations: string[] = [];
  for (const [screenName, openScreen] of Object.entries(screens)) {
    await openScreen(page);
    const screenViolations = await findAccessibilityViolations(page);
    violations.push(...screenViolations.map((violation) => `${screenName}: ${violation}`));
  }
  return violations;
}

describe('axe finds no violation', { timeout: TEST_TIMEOUT_MS }, () => {
  it('in the sign-in screens', async () => {
    const page = await createPage();

    expect(await findViolationsInScreens(page, SIGN_IN_SCREENS)).toEqual([]);
  });

  it('in the map and its panels', async () => {
    const { page, account } = await openApp({ account: { plan: 'pro' }, changes: CHANGES });
    await uploadTrackPoints(server.createApiClient(account.token), TRACK.id, buildTrackPoints(20));

    expect(await findViolationsInScreens(page, MAP_SCREENS)).toEqual([]);
  });

  it('in the dialogs', async () => {
    const proExpiresAt = addDays(new Date(), 3).toISOString();
    const { page } = await openApp({ account: { plan: 'pro', proExpiresAt } });

    expect(await findViolationsInScreens(page, DIALOG_SCREENS)).toEqual([]);
  });

  it('while the server is unreachable', async () => {
    const { page } = await openApp();
    await page.context().setOffline(true);

    expect(await findViolationsInScreens(page, OFFLINE_SCREENS)).toEqual([]);
  });
});
