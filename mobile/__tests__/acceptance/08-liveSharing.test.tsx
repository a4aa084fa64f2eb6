import { startServerProcess } from '@sidehill/dev/testing/serverProcess';
import { screen, waitFor } from '@testing-library/react-native';
import { HOME, launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import {
  acceptFirstInvitation,
  startProPhone,
  startSession,
  waitForDots,
} from '../support/sharing';
import { pressButton, typeText } from '../support/user';

const MOVED = { lat: 45.002, lon: -110.001 };

const server = setUpServer();
const secondServer = {};

beforeAll(async () => {
  Object.assign(secondServer, await startServerProcess({ databaseUrl: server.databaseUrl }));
});

// Only one phone's screens can be mounted, so each side is driven through its screens in turn.
describe('Live sharing', () => {
  afterAll(() => secondServer.stop());

  describe.each([
    ['one server instance', server],
    ['different server instances', secondServer],
  ])('with A and B on %s', (_, serverOfB) => {
    test("on A's screens", async () => {
      const phoneB = await startProPhone(serverOfB);
      const phoneA = await launchPhone(server, { plan: 'pro' });
      const waitForPeers = (expected) =>
        waitFor(() => expect(phoneB.account.peers.store.getState().peers).toMatchObject(expected));
      await pressButton('Share');
      await typeText("Partner's e-mail", phoneB.login.email);
      await pressButton('Invite');
      await pressButton('Start sharing');
      await screen.findByText('Sharing with 1 person');
      await acceptFirstInvitation(phoneB);
      await phoneA.moveTo(HOME);
      await waitForPeers([HOME]);

      await phoneA.moveTo(MOVED);
      await phoneA.advanceTime(20_000);
      await waitForPeers([MOVED]);

      await pressButton('Stop sharing');
      await waitForPeers([]);
    });

    test("on B's screens", async () => {
      const phoneA = await startProPhone(server);
      const phoneB = await launchPhone(serverOfB, { plan: 'pro' });
      await phoneA.account.share.inviteContact({ email: phoneB.login.email });
      await startSession(phoneA);
      await phoneA.moveTo(HOME);
      await pressButton('Share');
      await pressButton('Accept');
      await waitForDots([HOME]);

      await phoneA.moveTo(MOVED);
      await phoneA.advanceTime(20_000);
      await waitForDots([MOVED]);

      phoneA.account.share.stopSharing();
      await waitForDots([]);
      // Every update came over the WebSocket.
      expect(phoneB.device.network.requests).not.toContain('GET /share/peers');
    });
  });
});
