import { buildMarker } from '@sidehill/dev/testing/recordFixtures';
import { it } from 'vitest';
import { expect, startHarness } from './harness';
import { clickButton, getPanel, getRows } from './pageActions';

const { openApp } = await startHarness();

const VIEWPORT = { width: 320, height: 640 };

it('leaves every button of the map whole and uncovered at 320 pixels', async () => {
  const { page } = await openApp({ viewport: VIEWPORT });

  for (const button of await page.getByRole('button').all()) {
    await expect(button).toBeInViewport({ ratio: 1 });
    await button.click({ trial: true });
  }
});

it('shows a marker that is chosen from the list above its panel', async () => {
  const { page } = await openApp({
    viewport: VIEWPORT,
    changes: [{ type: 'marker', record: buildMarker({ name: 'Ridge' }) }],
  });
  const pin = page.getByRole('button', { name: 'Move Ridge' });

  await clickButton(page, 'Show saved items');
  await getRows(page).click();
  await pin.hover();

  const pinBox = (await pin.boundingBox())!;
  const panelBox = (await getPanel(page, 'Ridge').boundingBox())!;
  expect(pinBox.y + pinBox.height).toBeLessThan(panelBox.y);
});
