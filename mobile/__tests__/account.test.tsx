import { fetchAccount } from '@sidehill/core/account';
import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { getPhotoPath } from '@/lib/photos/photoPath';
import { launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { createOtherDeviceClient, waitUntilSynced } from './support/sync';
import { chooseOption, getLastAlert, openTab, pressAlertButton, pressButton } from './support/user';

const server = setUpServer();

async function openAccount(accountOptions) {
  const phone = await launchPhone(server, accountOptions);
  await waitUntilSynced(phone);
  await openTab('Account');
  return phone;
}

function buildProPlan(remainingDays) {
  return {
    plan: 'pro',
    proExpiresAt: new Date(Date.now() + remainingDays * millisecondsInDay).toISOString(),
  };
}

async function listAccountKeys({ device, login }) {
  return (await device.keyValueStorage.getAllKeys()).filter((key) => key.includes(login.user.id));
}

describe('plan', () => {
  it('upgrades a free account', async () => {
    await openAccount();

    await pressButton('Upgrade to Pro');
    await pressButton('Get Pro for a year');

    expect(await screen.findByText('Sidehill Pro')).toBeOnTheScreen();
  });

  it('says when a lapsed plan ended', async () => {
    await openAccount(buildProPlan(-1));

    expect(screen.getByText(/^Pro ended/)).toBeOnTheScreen();
  });

  it('restores a purchase for a lapsed plan', async () => {
    const phone = await openAccount(buildProPlan(-1));
    phone.billingSettings.storePlan = buildProPlan(300);

    await pressButton('Restore purchase');

    expect(await screen.findByText('Sidehill Pro')).toBeOnTheScreen();
  });

  it('warns 14 days before Pro ends', async () => {
    await openAccount(buildProPlan(14));

    expect(screen.getByText(/^Pro ends within 14 days/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('sends units and coordinate format that were changed offline before a restart', async () => {
    const phone = await openAccount();
    const api = createOtherDeviceClient(server, phone.login.token);
    await phone.setNetwork('offline');

    await chooseOption('Metric');
    await chooseOption('MGRS');
    await phone.restartApp();
    await phone.setNetwork('online');

    await waitFor(async () =>
      expect(await fetchAccount(api)).toMatchObject({ units: 'metric', coordFormat: 'mgrs' }),
    );
  });

  it('turns the text red in the Night appearance', async () => {
    await openAccount();

    await chooseOption('Night');

    expect(screen.getByRole('heading', { name: 'Account' })).toHaveStyle({ color: '#FF4A3D' });
  });
});

describe('sync status', () => {
  it('counts the changes that wait for a signal', async () => {
    const phone = await openAccount();
    await phone.setNetwork('offline');

    await phone.createMarker();
    await phone.createMarker();

    expect(screen.getByText('2 changes waiting to sync')).toBeOnTheScreen();
  });

  it('says that changes are safe behind a captive portal', async () => {
    const phone = await openAccount();
    await phone.setNetwork('captivePortal');
    await phone.createMarker();

    await pressButton('Sync now');

    expect(await screen.findByText(/Your changes are safe here/)).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  it('names a rejected change and its reason', async () => {
    const phone = await openAccount();
    const photoId = phone.device.createId();
    await phone.account.files.writeBytes(getPhotoPath(photoId), new Uint8Array(8));
    await phone.createMarker({ name: 'Wallow', photoId });

    await pressButton('Sync now');

    expect(
      await screen.findByText("Photo of “Wallow” didn't sync. A photo must be a JPEG image."),
    ).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('erases a synced account from the phone', async () => {
    const phone = await openAccount();

    await pressButton('Sign out');
    await pressAlertButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(async () => expect(await listAccountKeys(phone)).toEqual([]));
  });

  it('erases the map tiles that the account viewed', async () => {
    const { resources } = (await openAccount()).device.offlinePacks;
    resources.set(`${server.url}/tiles/topo/14/3185/5893`, Buffer.from('tile'));

    await pressButton('Sign out');
    await pressAlertButton('Sign out');

    await waitFor(() => expect(resources.size).toBe(0));
  });

  it('warns of unsynced changes', async () => {
    const phone = await openAccount();
    await phone.setNetwork('offline');
    await phone.createMarker();

    await pressButton('Sign out');

    expect(getLastAlert().title).toBe('Sign out with 1 change not synced?');
  });
});

describe('account deletion', () => {
  it('removes the account from the server and the phone', async () => {
    const phone = await openAccount();

    await pressButton('Delete account');
    await pressAlertButton('Delete account');

    await waitFor(async () => expect(await listAccountKeys(phone)).toEqual([]));
    await expect(server.createAccount({ email: phone.login.email })).resolves.toMatchObject({
      email: phone.login.email,
    });
  });

  it('keeps everything and says why when there is no signal', async () => {
    const phone = await openAccount();
    await phone.setNetwork('offline');
    const marker = await phone.createMarker();

    await pressButton('Delete account');
    await pressAlertButton('Delete account');

    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
    expect(phone.getRecords('marker')).toEqual([marker]);
  });
});
