import { fetchInvitations } from '@sidehill/core/share';
import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getSourceData, getSourceFeatures, pressFeature } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { shareWith, startProPhone, waitForDots } from './support/sharing';
import { pressAlertButton, pressButton } from './support/user';

const MOVED = { lat: 45.01, lon: -110 };

const server = setUpServer();

/** Returns a viewer whose Map shows an owner's dot at HOME. */
async function startViewing() {
  const owner = await startProPhone(server);
  const viewer = await launchPhone(server, { plan: 'pro' });
  await shareWith(owner, [viewer]);
  await waitForDots([HOME]);
  return { owner, viewer };
}

async function moveOwner(owner) {
  await owner.advanceTime(15_000);
  await owner.moveTo(MOVED);
}

it('declines an invitation', async () => {
  const owner = await startProPhone(server);
  const viewer = await launchPhone(server, { plan: 'pro' });
  await owner.account.share.inviteContact({ email: viewer.login.email });
  await pressButton('Share');

  await pressButton('Decline');

  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  await waitFor(async () => expect(await fetchInvitations(viewer.account.api)).toEqual([]));
});

describe("a peer's dot", () => {
  it('is stale after 5 minutes without an update', async () => {
    const { viewer } = await startViewing();
    await viewer.setNetwork('offline');

    await viewer.advanceTime(5 * millisecondsInMinute);

    expect(getSourceFeatures('peers')).toMatchObject([
      { properties: { isStale: true, lastSeenText: 'Stale, last seen 5 min ago' } },
    ]);
  });

  it('is still there after a restart with no signal', async () => {
    const { viewer } = await startViewing();
    await viewer.setNetwork('offline');

    await viewer.restartApp();

    await waitForDots([HOME]);
  });

  it("disappears after the session's 12 hours with no signal", async () => {
    const { viewer } = await startViewing();
    await viewer.setNetwork('offline');
    viewer.terminateApp();

    await viewer.advanceTime(13 * millisecondsInHour);
    await viewer.launchApp();

    expect(getSourceFeatures('peers')).toEqual([]);
  });

  it("disappears when the viewer's plan lapses", async () => {
    const { owner, viewer } = await startViewing();

    await server.setPlan(viewer.login.email, { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' });
    await moveOwner(owner);

    await waitForDots([]);
  });

  it('disappears at once when the viewer stops seeing the peer with no signal', async () => {
    const { owner, viewer } = await startViewing();
    await viewer.setNetwork('offline');

    await pressButton('Share');
    await pressButton(`Stop seeing ${owner.login.email}`);
    await pressAlertButton('Stop seeing');

    expect(getSourceFeatures('peers')).toEqual([]);
  });
});

describe('navigation to a peer', () => {
  async function navigateToOwner() {
    const { owner } = await startViewing();
    await pressFeature('peers');
    await pressButton('Navigate');
    return owner;
  }

  it('follows them', async () => {
    const owner = await navigateToOwner();

    await moveOwner(owner);

    await waitFor(() =>
      expect(getSourceData('navigation-target').coordinates).toEqual([-110, 45.01]),
    );
  });

  it('ends when they stop sharing', async () => {
    const owner = await navigateToOwner();

    owner.account.share.stopSharing();

    await waitFor(() => expect(getSourceData('navigation-target')).toBeUndefined());
  });
});

describe('the socket reconnects', () => {
  it('when the signal returns', async () => {
    const { owner, viewer } = await startViewing();
    await viewer.setNetwork('offline');
    await moveOwner(owner);

    await viewer.setNetwork('online');

    await waitForDots([MOVED]);
  });

  it('after two missed heartbeats', async () => {
    const { viewer } = await startViewing();
    const openWebSocket = jest.spyOn(viewer.device.network, 'openWebSocket');

    await viewer.advanceTime(40_000);

    await waitFor(() => {
      viewer.device.clock.advanceTime(2000);
      expect(openWebSocket).toHaveBeenCalled();
    });
  });
});
