import { prepareDemoRegion } from '@sidehill/dev/demo/prepareDemoRegion';
import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import { beforeAll, it } from 'vitest';
import { findAccessibilityViolations } from './axe';
import { expect, startHarness } from './harness';
import { chooseOption, clickButton, getPanel, getRows, openTool } from './pageActions';

/** 13:05 Mountain Daylight Time. */
const NOW_MS = Date.parse('2027-10-10T19:05:00Z');
const WEST_STAND = buildMarker({ name: 'Saddle', approachBearingDeg: 90 });
const NORTH_STAND = buildMarker({ name: 'Wallow', lat: 45.1, approachBearingDeg: 180 });

const { mapDataDirectory } = await prepareDemoRegion({ size: 'test' });
const { server, openApp, fetchRecords } = await startHarness({
  clock: createFakeClock(NOW_MS),
  mapDataDirectory,
});

// West wind until 20:00, then north wind.
beforeAll(() => {
  const steps = Array.from({ length: 80 }, (_, forecastHour) => ({
    forecastHour,
    windKph: 16,
    windDeg: forecastHour < 7 ? 270 : 0,
  }));
  return server.replaceForecastRuns([{ issuedAt: '2027-10-10T19:00:00Z', steps }]);
});

async function openHuntWind(stands = [WEST_STAND, NORTH_STAND]) {
  const { page, account } = await openApp({
    account: { plan: 'pro' },
    changes: stands.map((record) => ({ type: 'marker', record })),
    timezoneId: 'America/Denver',
  });
  await page.clock.setFixedTime(NOW_MS);
  await openTool(page, 'HuntWind');
  await page.getByText('W 10 mph · Good wind').waitFor();
  return { page, account };
}

it('lists the good hours of the stand in view', async () => {
  const { page } = await openHuntWind();

  await expect(page.getByRole('button', { name: /M – / })).toHaveText([/^Today 1 PM – 8 PM/]);
});

it('opens on the marker whose panel started it', async () => {
  const marker = buildMarker({ name: 'Spring', icon: 'water' });
  const { page } = await openApp({
    account: { plan: 'pro' },
    changes: [marker, { ...WEST_STAND, lat: 45.001 }].map((record) => ({ type: 'marker', record })),
  });
  await getRows(page, 'Spring').click();

  await clickButton(getPanel(page, 'Spring'), 'HuntWind');

  await expect(getPanel(page, 'HuntWind').getByRole('combobox')).toHaveValue(marker.id);
});

it('rates the hour on the slider', async () => {
  const { page } = await openHuntWind();

  await page.getByRole('slider', { name: 'Hours ahead' }).fill('72');

  await expect(page.getByText('Wednesday 1 PM')).toBeVisible();
  await expect(page.getByText('N 10 mph · Wrong wind')).toBeVisible();
});

it('syncs "Game comes from" as the approach bearing', async () => {
  const { page, account } = await openHuntWind();

  await chooseOption(page, 'SE');

  await expect
    .poll(() => fetchRecords(account))
    .toContainEqual(expect.objectContaining({ name: 'Saddle', approachBearingDeg: 315 }));
});

it('ranks all stands for the morning and for the evening', async () => {
  const { page } = await openHuntWind();
  await clickButton(page, 'Compare stands');
  await expect(page.getByRole('rowheader')).toContainText(['1. Wallow', '2. Saddle']);

  await chooseOption(page, 'Next evening');

  await expect(page.getByRole('rowheader')).toContainText(['1. Saddle', '2. Wallow']);
});

it('compares the ten best stands, and the others on request', async () => {
  const stands = Array.from({ length: 12 }, () => buildMarker({ approachBearingDeg: 90 }));
  const { page } = await openHuntWind(stands);
  await clickButton(page, 'Compare stands');
  await expect(page.getByRole('rowheader')).toHaveCount(10);

  await clickButton(page, 'Show more stands');

  await expect(page.getByRole('rowheader')).toHaveCount(12);
});

it('answers from the cache after a reload when the forecast cannot be fetched', async () => {
  const { page } = await openHuntWind();
  await page.route('**/weather/grid*', (route) => route.abort());
  await page.clock.setFixedTime(NOW_MS + 3 * 3_600_000);
  await page.reload();

  await openTool(page, 'HuntWind');

  await expect(page.getByText('Forecast updated 3 h ago')).toBeVisible();
});

it('estimates that air drains downhill at night', async () => {
  const { page } = await openHuntWind();

  await page.getByRole('slider', { name: 'Hours ahead' }).fill('12');

  await expect(page.getByText(/drains downhill/)).toBeVisible();
});

it('has no accessibility violations', async () => {
  const { page } = await openHuntWind();

  await clickButton(page, 'Compare stands');

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
