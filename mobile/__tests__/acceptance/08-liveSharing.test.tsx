import { HOME, launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import { startProPhone, startSession, waitForDots } from '../support/sharing';
import { pressButton } from '../support/user';

const MOVED = { lat: 45.002, lon: -110.001 };

const server = setUpServer();

// Only one phone's screens can be mounted, so A runs its services without them.
test('Live sharing', async () => {
  const phoneA = await startProPhone(server);
  const phoneB = await launchPhone(server, { plan: 'pro' });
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
