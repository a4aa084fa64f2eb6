import { act, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import decodeQrCode from 'jsqr';
import { pressFeature } from './support/map';
import { downloadTestArea, restartOfflineAfterFiveDays } from './support/offlineAreas';
import { launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { pressButton } from './support/user';

const MODULE_SIZE_PX = 4;
const MARKER = { name: 'Peña (6+6) 100%', lat: 45.00412, lon: -110.00345 };

const server = setUpServer({ hasMapData: true });

async function launchOfflinePhone() {
  const phone = await launchPhone(server, { plan: 'pro' });
  await downloadTestArea(phone);
  await restartOfflineAfterFiveDays(phone, server);
  return phone;
}

async function openHandOff(phone) {
  await phone.createMarker(MARKER);
  await pressFeature('markers');
  await pressButton('Hand off');
}

/** Rasterizes the code on screen and reads it with an independent decoder. */
function readShownCode() {
  const code = screen.getByLabelText('Marker code');
  const widthPx = code.props.vbWidth * MODULE_SIZE_PX;
  const darkModules = new Set(code.findByType('RNSVGPath').props.d.match(/\d+ \d+/g));
  const pixels = Uint8ClampedArray.from({ length: widthPx * widthPx * 4 }, (_, index) => {
    const [x, y] = [(index >> 2) % widthPx, (index >> 2) / widthPx].map((px) =>
      Math.floor(px / MODULE_SIZE_PX),
    );
    return darkModules.has(`${x} ${y}`) ? 0 : 255;
  });
  return decodeQrCode(pixels, widthPx, widthPx).data;
}

async function scanCode(data) {
  await pressButton('Marker');
  await pressButton('Scan a code');
  await screen.findByText(/taps Hand off/);
  await act(async () => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ data }));
}

describe('in a downloaded area, five days from a signal', () => {
  afterEach(() => server.restart());

  it("saves a partner's marker from its code", async () => {
    const sender = await launchOfflinePhone();
    await openHandOff(sender);
    const code = readShownCode();
    sender.terminateApp();
    await server.restart();
    const receiver = await launchOfflinePhone();

    await scanCode(code);
    await pressButton('Save');

    expect(receiver.getRecords('marker')).toMatchObject([MARKER]);
  });
});

it('copies the coordinates as text', async () => {
  const phone = await launchPhone(server);
  await openHandOff(phone);

  await pressButton('Copy');

  expect(phone.device.clipboard.copyText).toHaveBeenCalledWith('45.00412, -110.00345');
});

it('reports a code that holds no position', async () => {
  await launchPhone(server);

  await scanCode('https://example.com');

  expect(screen.getByText('That code is not a marker.')).toBeOnTheScreen();
});

it('offers typed coordinates when the camera is denied', async () => {
  const phone = await launchPhone(server);
  phone.device.photoDevice.isCameraAllowed = false;

  await pressButton('Marker');
  await pressButton('Scan a code');

  expect(await screen.findByRole('button', { name: 'Type coordinates' })).toBeOnTheScreen();
});
