import { text as readText } from 'node:stream/consumers';
import type { Change } from '@sidehill/core/sync';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import type { TestAccountOptions } from '@sidehill/dev/testing/testControls';
import type { Page } from 'playwright-core';
import { describe, it } from 'vitest';
import { expect, startHarness } from './harness';
import {
  chooseImportFiles,
  chooseOption,
  clickButton,
  fillField,
  getPanel,
  getRows,
  triggerSync,
} from './pageActions';
import { buildPhotoKmz, ROUTE_GPX, SAMPLE_GPX } from './sampleFiles';

const { server, openApp, fetchRecords } = await startHarness();

const PRO: TestAccountOptions = { plan: 'pro' };
const EXPIRED_PRO = { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00.000Z' } as const;
const PRO_BUTTON_NAMES = ['3D terrain', 'HuntWind', 'Viewshed', 'Import', 'Export'];

async function dropFile(page: Page, text: string): Promise<void> {
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'season.gpx'));
    return transfer;
  }, text);
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });
}

async function importSample(page: Page): Promise<void> {
  await chooseImportFiles(page, SAMPLE_GPX);
  await clickButton(page, 'Import 2 items');
}

async function downloadExport(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await clickButton(page, /^Export \d/);
  return readText(await (await download).createReadStream());
}

describe('import', () => {
  it('creates and syncs the records of a chosen file', async () => {
    const { page, account } = await openApp({ account: PRO });

    await importSample(page);

    await expect(getRows(page)).toHaveCount(2);
    await expect
      .poll(async () => (await fetchRecords(account)).map(({ name }) => name).sort())
      .toEqual(['Pack out', 'Peña & spring']);
  });

  it('previews what it skips in a dropped file', async () => {
    const { page } = await openApp({ account: PRO });

    await dropFile(page, SAMPLE_GPX);
    await chooseOption(page, 'Skipped (1)');

    await expect(page.getByRole('list', { name: 'Items in the file' })).toContainText(
      'Off the globe',
    );
  });

  it('finds nothing new in a file whose records were imported and then edited', async () => {
    const { page } = await openApp({ account: PRO });
    await importSample(page);
    await getRows(page, 'Pack out').click();
    await clickButton(page, 'Edit');
    await fillField(page, 'Name', 'Pack out, day 2');
    await clickButton(page, 'Save');

    await chooseImportFiles(page, SAMPLE_GPX);

    await expect(page.getByRole('dialog', { name: 'Nothing new to import' })).toBeVisible();
  });

  it('keeps the elevations of a route that is imported as a track', async () => {
    const { page } = await openApp({ account: { ...PRO, units: 'metric' } });
    await chooseImportFiles(page, ROUTE_GPX);

    await clickButton(page, 'Import 1 item');
    await getRows(page).click();

    await expect(page.getByRole('figure')).toContainText('2,140 m to 2,150 m');
  });

  it('imports a route as a line when the user declines a track', async () => {
    const { page } = await openApp({ account: PRO });
    await chooseImportFiles(page, ROUTE_GPX);

    await page.getByRole('switch', { name: 'as tracks' }).click();
    await clickButton(page, 'Import 1 item');

    await expect(getRows(page)).toHaveText([/Line · /]);
  });

  it('selects the records of all chosen files', async () => {
    const { page } = await openApp({ account: PRO });
    await chooseImportFiles(page, SAMPLE_GPX, ROUTE_GPX);

    await clickButton(page, 'Import 3 items');

    await expect(getPanel(page, '3 items selected')).toBeVisible();
  });

  it('shows the photo of a KMZ placemark on its marker', async () => {
    const { page } = await openApp({ account: PRO });
    await chooseImportFiles(page, await buildPhotoKmz(64));

    await clickButton(page, 'Import 1 item');
    await getRows(page).click();

    await expect(page.getByAltText('Marker photo')).toHaveJSProperty('naturalWidth', 64);
  });

  it('says why a file cannot be imported', async () => {
    const { page } = await openApp({ account: PRO });

    await chooseImportFiles(page, 'name,lat,lon');

    await expect(page.getByRole('alert')).toContainText('GPX');
  });
});

describe('export', () => {
  it('writes all records to GPX, with the points of tracks', async () => {
    const { page } = await openApp({ account: PRO });
    await importSample(page);
    await clickButton(page, 'Clear selection');

    await clickButton(page, 'Export');
    const gpx = await downloadExport(page);

    expect(gpx).toContain('<name>Peña &amp; spring</name>');
    expect(gpx.match(/<trkpt /g)).toHaveLength(2);
  });

  it('writes only the selected records to KML', async () => {
    const changes = ['Truck', 'Secret wallow'].map((name): Change => ({
      type: 'marker',
      record: buildMarker({ name }),
    }));
    const { page } = await openApp({ account: PRO, changes });

    await getRows(page, 'Truck').click();
    await clickButton(page, 'Export selected');
    await chooseOption(page, 'KML');
    const kml = await downloadExport(page);

    expect(kml).toMatch(/<Placemark.*<name>Truck<\/name>/s);
    expect(kml).not.toContain('Secret wallow');
  });

  it.each([
    ['Selected (1)', '"sourceLat":null,"sourceLon":null,"rangeM":null,"bearingDeg":null'],
    ['Everything (1)', '"sourceLat":45,"sourceLon":-110.005,"rangeM":393,"bearingDeg":90'],
  ])('writes where a marker was ranged from for %s as %s', async (scope, expectedJson) => {
    const sighting = { sourceLat: 45, sourceLon: -110.005, rangeM: 393, bearingDeg: 90 };
    const record = buildMarker({ kind: 'rangefinder', ...sighting });
    const { page } = await openApp({ account: PRO, changes: [{ type: 'marker', record }] });
    await getRows(page).click();

    await clickButton(page, 'Export selected');
    await chooseOption(page, scope);

    expect(await downloadExport(page)).toContain(expectedJson.replaceAll('"', '&quot;'));
  });
});

describe.each<[string, TestAccountOptions]>([
  ['a free account', { plan: 'free' }],
  ['an expired Pro account', EXPIRED_PRO],
])('%s', (_label, account) => {
  it('gets the upgrade dialog for each Pro feature', async () => {
    const { page } = await openApp({ account });

    for (const buttonName of PRO_BUTTON_NAMES) {
      await clickButton(page, buttonName);
      await expect(page.getByRole('dialog'), buttonName).toHaveAccessibleName('Upgrade to Pro');
      await clickButton(page, 'Not now');
    }
  });

  it('gets the upgrade dialog for a dropped file', async () => {
    const { page } = await openApp({ account });

    await dropFile(page, SAMPLE_GPX);

    await expect(page.getByRole('dialog')).toHaveAccessibleName('Upgrade to Pro');
  });

  it('opens the link to a 3D view flat and north-up', async () => {
    const { page } = await openApp({ account, path: '/#map=14/45/-110/90/60' });

    await clickButton(page, 'Zoom in');

    await expect(page).toHaveURL('/#map=15/45/-110');
  });
});

it('says that purchases are not available yet', async () => {
  const { page } = await openApp();

  await clickButton(page, '3D terrain');
  await clickButton(page, 'Get Pro for a year');

  await expect(page.getByRole('dialog')).toContainText('Purchases are not available yet.');
});

it('closes a Pro tool when the plan expires', async () => {
  const { page, account } = await openApp({ account: PRO });
  await clickButton(page, 'Viewshed');
  await getPanel(page, 'Viewshed').waitFor();

  await server.setPlan(account.email, EXPIRED_PRO);
  await triggerSync(page);

  await expect(getPanel(page, 'Viewshed')).toBeHidden();
});
