import { startServerProcess } from '@sidehill/dev/testing/serverProcess';
import { screen, waitFor } from '@testing-library/react-native';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { acceptFirstInvitation, shareWith, startProPhone, waitForDots } from './support/sharing';
import { pressButton, typeText } from './support/user';

const MOVED = { lat: 45.002, lon: -110.001 };

const ownerServer = setUpServer();

describe('with the owner and the viewer on different server instances', () => {
  let viewerServer;
  let owner;
  let viewer;

  beforeAll(async () => {
    viewerServer = await startServerProcess({ databaseUrl: ownerServer.databaseUrl });
  });
  afterAll(() => viewerServer.stop());

  describe("sharing that starts in the owner's Share sheet", () => {
    const waitForPeers = (expected) =>
      waitFor(() => expect(viewer.account.peers.store.getState().peers).toMatchObject(expected));

    beforeEach(async () => {
      viewer = await startProPhone(viewerServer);
      owner = await launchPhone(ownerServer, { plan: 'pro' });
      await pressButton('Share');
      await typeText("Partner's e-mail", viewer.login.email);
      await pressButton('Invite');
      await pressButton('Start sharing');
      await screen.findByText('Sharing with 1 person');
      await acceptFirstInvitation(viewer);
      await owner.moveTo(HOME);
      await waitForPeers([HOME]);
    });

    it('delivers a new position within 20 s', async () => {
      await owner.moveTo(MOVED);
      await owner.advanceTime(20_000);

      await waitForPeers([MOVED]);
    });

    it('ends on "Stop sharing"', async () => {
      await pressButton('Stop sharing');

      await waitForPeers([]);
    });
  });

  describe("the dot on the viewer's Map", () => {
    beforeEach(async () => {
      owner = await startProPhone(ownerServer);
      viewer = await launchPhone(viewerServer, { plan: 'pro' });
      await shareWith(owner, [viewer]);
      await waitForDots([HOME]);
      viewer.device.network.requests.length = 0;
    });

    it('moves with an update from the WebSocket', async () => {
      await owner.moveTo(MOVED);
      await owner.advanceTime(20_000);

      await waitForDots([MOVED]);
      expect(viewer.device.network.requests).not.toContain('GET /share/peers');
    });

    it('disappears when the owner stops', async () => {
      owner.account.share.stopSharing();

      await waitForDots([]);
    });
  });
});
