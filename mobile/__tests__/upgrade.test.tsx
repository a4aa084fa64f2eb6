import { createBackendBilling } from '@sidehill/core/account';
import { screen } from '@testing-library/react-native';
import { createSignedInPhone, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { openTab, pressButton } from './support/user';

const server = setUpServer();

async function openUpgradeSheet(billingSettings, accountOptions) {
  const phone = await launchPhone(server, accountOptions);
  Object.assign(phone.billingSettings, billingSettings);
  await openTab('Offline');
  return phone;
}

it('names the feature that an expired account was refused', async () => {
  await openUpgradeSheet({}, { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' });

  expect(await screen.findByText('Download maps and use them with no signal.')).toBeOnTheScreen();
});

it('unlocks Pro features after a purchase', async () => {
  await openUpgradeSheet();

  await pressButton('Get Pro for a year');
  await openTab('Offline');

  expect(await screen.findByText('No offline areas yet')).toBeOnTheScreen();
});

it('reports a failed purchase', async () => {
  await openUpgradeSheet({ shouldFail: true });

  await pressButton('Get Pro for a year');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

it('accepts no second tap during a slow purchase', async () => {
  await openUpgradeSheet({ delayMs: 8000 });

  await pressButton('Get Pro for a year');

  expect(
    await screen.findByRole('button', { name: 'Get Pro for a year', busy: true }),
  ).toBeDisabled();
});

it('restores a plan that the store holds', async () => {
  await openUpgradeSheet({ storePlan: { plan: 'pro', proExpiresAt: '2099-01-01T00:00:00Z' } });

  await pressButton('Restore');

  expect(await screen.findByText('You have Sidehill Pro')).toBeOnTheScreen();
});

it('reports that there is no plan to restore', async () => {
  await openUpgradeSheet();

  await pressButton('Restore');

  expect(await screen.findByText(/No active Pro plan/)).toBeOnTheScreen();
});

it('reports that the production billing cannot sell yet', async () => {
  const phone = await createSignedInPhone(server);
  phone.device.createBilling = createBackendBilling;
  await phone.launchApp();
  await openTab('Offline');

  await pressButton('Get Pro for a year');

  expect(await screen.findByText('Purchases are not available yet.')).toBeOnTheScreen();
});
