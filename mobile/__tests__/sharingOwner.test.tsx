import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import {
  fetchLatitudes,
  shareWith,
  startProPhone,
  startSession,
  waitForLatitudes,
} from './support/sharing';
import { pressAlertButton, pressButton, toggleSwitch, typeText } from './support/user';

const PRIVATE_POSITION = { lat: 45.01, lon: -110 };
const EXPIRED_PLAN = { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' };

const server = setUpServer();

/** Returns an owner, with no screen mounted, who is sharing the position HOME with a viewer. */
async function startSharing() {
  const [owner, viewer] = [await startProPhone(server), await startProPhone(server)];
  await shareWith(owner, [viewer]);
  return { owner, viewer };
}

const countPositionRequests = (phone) =>
  phone.device.network.requests.filter((request) => request === 'PUT /share/position').length;

async function moveAfter(phone, durationMs, position) {
  await phone.advanceTime(durationMs);
  await phone.moveTo(position);
}

describe('the Share sheet', () => {
  it.each([
    ['a free', { plan: 'free' }],
    ['an expired', EXPIRED_PLAN],
  ])('is replaced by the upgrade for %s account', async (_, planStatus) => {
    await launchPhone(server, planStatus);

    await pressButton('Share');

    expect(await screen.findByText(/^See your hunting partners/)).toBeOnTheScreen();
    expect(screen.queryByText('Start sharing', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the typed address when the invitation cannot be sent', async () => {
    const phone = await launchPhone(server, { plan: 'pro' });
    await phone.setNetwork('offline');
    await pressButton('Share');
    await typeText("Partner's e-mail", 'sam@example.com');

    await pressButton('Invite');

    expect(await screen.findByText(/^Can't reach Sidehill/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Partner's e-mail")).toHaveDisplayValue('sam@example.com');
  });

  it('does not add a newly invited contact to a running session', async () => {
    const { owner } = await startSharing();
    await owner.launchApp();
    await pressButton('Share');

    await typeText("Partner's e-mail", 'sam@example.com');
    await pressButton('Invite');

    expect(await screen.findByRole('switch', { name: 'sam@example.com' })).not.toBeChecked();
  });

  it('says that sharing pauses without the "always" permission', async () => {
    const owner = await launchPhone(server, { plan: 'pro' });
    owner.device.locationUpdates.isBackgroundAllowed = false;
    await shareWith(owner, [await startProPhone(server)]);

    await pressButton('Share');

    expect(await screen.findByText(/^Sharing pauses when you leave the app/)).toBeOnTheScreen();
  });
});

describe('the Map', () => {
  it('shows that sharing is on after a restart, while another tool is open', async () => {
    const { owner } = await startSharing();

    await owner.restartApp();
    await pressButton('Remote Marker');

    expect(screen.getByText('Sharing with 1 person')).toBeOnTheScreen();
  });

  it('says that sharing stopped after 12 hours', async () => {
    const { owner } = await startSharing();
    owner.terminateApp();
    await owner.advanceTime(12 * millisecondsInHour);

    await owner.launchApp();

    expect(await screen.findByText('Sharing stopped after 12 hours')).toBeOnTheScreen();
  });

  it('says that sharing stopped when the server reports a lapsed plan', async () => {
    const { owner } = await startSharing();
    await owner.launchApp();
    await server.setPlan(owner.login.email, EXPIRED_PLAN);

    await moveAfter(owner, 15_000, PRIVATE_POSITION);

    expect(await screen.findByText('Sharing stopped because Pro ended')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  it.each([
    ['15 s in the foreground', true, 15_000],
    ['60 s in the background', false, 60_000],
  ])('happens every %s', async (_, isInForeground, intervalMs) => {
    const { owner, viewer } = await startSharing();
    if (!isInForeground) await owner.setInForeground(false);

    await moveAfter(owner, intervalMs - 1, { lat: 45.1, lon: -110 });
    expect(countPositionRequests(owner)).toBe(1);
    await owner.advanceTime(1);

    await waitForLatitudes(viewer, [45.1]);
  });

  it('sends only the newest position after 6 hours without a signal', async () => {
    const { owner, viewer } = await startSharing();
    await owner.setNetwork('offline');
    for (const lat of [45.1, 45.2, 45.3])
      await moveAfter(owner, 2 * millisecondsInHour, { lat, lon: -110 });
    const initialCount = countPositionRequests(owner);

    await owner.setNetwork('online');

    await waitForLatitudes(viewer, [45.3]);
    expect(countPositionRequests(owner) - initialCount).toBe(1);
  });

  it('skips a cached fix from before the session', async () => {
    const owner = await startProPhone(server);
    await owner.account.share.inviteContact({ email: 'sam@example.com' });
    await startSession(owner);

    await owner.moveTo({
      ...PRIVATE_POSITION,
      timeMs: owner.device.clock.getNowMs() - millisecondsInHour,
    });

    expect(countPositionRequests(owner)).toBe(0);
  });

  it('continues after a fix that is stamped in the future', async () => {
    const { owner, viewer } = await startSharing();
    await owner.moveTo({
      lat: 45.1,
      lon: -110,
      timeMs: owner.device.clock.getNowMs() + millisecondsInHour,
    });

    await moveAfter(owner, 1000, { lat: 45.2, lon: -110 });
    await owner.advanceTime(15_000);

    await waitForLatitudes(viewer, [45.2]);
  });

  it('resumes without a sign-out after a background launch could not read the token', async () => {
    const { owner, viewer } = await startSharing();
    owner.terminateApp();
    await owner.setInForeground(false);
    owner.device.secureStorage.isLocked = true;
    await owner.startServices();
    await moveAfter(owner, 60_000, { lat: 45.1, lon: -110 });

    owner.device.secureStorage.isLocked = false;
    await owner.setInForeground(true);
    await owner.moveTo({ lat: 45.2, lon: -110 });
    await owner.advanceTime(15_000);

    await waitForLatitudes(viewer, [45.2]);
  });

  it('releases the location task and its notification after 12 hours', async () => {
    const { owner } = await startSharing();
    expect(owner.device.serviceNotification.title).toBe('Sharing your position');

    await owner.advanceTime(12 * millisecondsInHour);

    await waitFor(() => expect(owner.device.serviceNotification.title).toBeNull());
    expect(owner.device.locationUpdates.activeOptions).toBeNull();
  });
});

describe('without a signal', () => {
  async function removeContact(email) {
    await pressButton(`Remove ${email}`);
    await pressAlertButton('Remove');
  }

  it.each([
    ['switched off', toggleSwitch],
    ['removed', removeContact],
  ])(
    'a viewer who is %s receives no later position, even after a restart',
    async (_, removeViewer) => {
      const [removedViewer, keptViewer] = [
        await startProPhone(server),
        await startProPhone(server),
      ];
      const owner = await launchPhone(server, { plan: 'pro' });
      await shareWith(owner, [removedViewer, keptViewer]);
      const { store } = removedViewer.account.peers;
      await waitFor(() => expect(store.getState().peers).toHaveLength(1));
      const receivedLatitudes = [];
      store.subscribe(({ peers }) => receivedLatitudes.push(...peers.map(({ lat }) => lat)));

      await owner.setNetwork('offline');
      await pressButton('Share');
      await removeViewer(removedViewer.login.email);
      await owner.restartApp();
      await moveAfter(owner, 15_000, PRIVATE_POSITION);
      await owner.setNetwork('online');

      await waitForLatitudes(keptViewer, [PRIVATE_POSITION.lat]);
      await waitFor(() => expect(store.getState().peers).toEqual([]));
      expect(receivedLatitudes).not.toContain(PRIVATE_POSITION.lat);
    },
  );

  it('no position is sent while a removal is unacknowledged', async () => {
    const { owner } = await startSharing();
    const { share } = owner.account;
    await owner.setNetwork('captivePortal');
    const initialCount = countPositionRequests(owner);

    share.removeContact(share.store.getState().contacts[0].id);
    await moveAfter(owner, 15_000, PRIVATE_POSITION);

    expect(countPositionRequests(owner)).toBe(initialCount);
  });

  it.each([
    ['Stop', (owner) => owner.account.share.stopSharing()],
    ['sign-out', (owner) => owner.services.session.signOut()],
  ])(
    '%s ends sharing on the phone at once and on the server after reconnecting',
    async (_, endSharing) => {
      const { owner, viewer } = await startSharing();
      await owner.setNetwork('offline');
      const initialCount = countPositionRequests(owner);

      await act(async () => endSharing(owner));
      await waitFor(() => expect(owner.device.locationUpdates.activeOptions).toBeNull());
      await owner.setNetwork('online');

      await waitForLatitudes(viewer, []);
      expect(countPositionRequests(owner)).toBe(initialCount);
    },
  );

  it('Stop survives a restart although the disk is full', async () => {
    const { owner, viewer } = await startSharing();
    await owner.setNetwork('offline');
    owner.device.files.freeByteCount = 1;
    await act(async () => owner.account.share.stopSharing());
    owner.terminateApp();

    await owner.setNetwork('online');
    await owner.launchApp();
    await moveAfter(owner, 15_000, PRIVATE_POSITION);

    expect(screen.queryByText(/^Sharing with/)).toBeNull();
    expect(await fetchLatitudes(viewer)).not.toContain(PRIVATE_POSITION.lat);
  });
});
