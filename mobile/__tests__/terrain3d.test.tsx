import { act, screen, waitFor } from '@testing-library/react-native';
import { panMap } from './support/map';
import { downloadTestArea, restartOfflineAfterFiveDays, TEST_AREA } from './support/offlineAreas';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { pressButton } from './support/user';

const server = setUpServer({ hasMapData: true });

async function open3dView(center = [-110, 45]) {
  await panMap({ center });
  await pressButton('3D terrain');
}

const findWebViewProps = () => waitFor(() => screen.UNSAFE_getByType('TerrainWebView').props);

describe('in a downloaded area, five days from a signal', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone(server, { plan: 'pro' });
    await downloadTestArea(phone);
    await restartOfflineAfterFiveDays(phone, server);
  });
  afterEach(() => server.restart());

  it('the scene has raised ground, the markers and the position', async () => {
    await phone.createMarker();
    await phone.moveTo(HOME);

    await open3dView();

    const { getScene, position } = await findWebViewProps();
    const { mesh, records } = await getScene();
    expect(new Set(mesh.elevationsM).size).toBeGreaterThan(1000);
    expect(records.markers.features).toHaveLength(1);
    expect(position).toEqual([-110, 45]);
  });

  it('the draped map stays inside the downloaded tiles', async () => {
    await open3dView([-109.986, 45.01]);
    await findWebViewProps();

    const [, [west, south, east, north]] = phone.device.mapSnapshot.renderImage.mock.lastCall;
    const [areaWest, areaSouth, areaEast, areaNorth] = TEST_AREA.bbox;
    expect(
      Math.min(west - areaWest, south - areaSouth, areaEast - east, areaNorth - north),
    ).toBeGreaterThanOrEqual(0);
  });
});

it('times out on a snapshot that never completes', async () => {
  const phone = await launchPhone(server, { plan: 'pro' });
  const { renderImage } = phone.device.mapSnapshot;
  renderImage.mockReturnValue(new Promise(jest.fn()));
  await open3dView();
  await waitFor(() => expect(renderImage).toHaveBeenCalled());

  await phone.advanceTime(30_000);

  expect(await screen.findByText(/^No signal/)).toBeOnTheScreen();
});

it('says so where there is no elevation data', async () => {
  await launchPhone(server, { plan: 'pro' });

  await open3dView([-100, 40]);

  expect(await screen.findByText('No terrain here')).toBeOnTheScreen();
});

it('says so when the web view cannot draw', async () => {
  await launchPhone(server, { plan: 'pro' });
  await open3dView();
  const { onFailure } = await findWebViewProps();

  await act(async () => onFailure());

  expect(screen.getByText("3D didn't start")).toBeOnTheScreen();
});

it("says so when Android ends the web view's process", async () => {
  await launchPhone(server, { plan: 'pro' });
  await open3dView();
  const { dom } = await findWebViewProps();

  await act(async () => dom.onRenderProcessGone());

  expect(screen.getByText("3D didn't start")).toBeOnTheScreen();
});

it.each([
  ['free', {}],
  ['expired', { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' }],
])('offers the upgrade on a %s plan', async (_name, accountOptions) => {
  await launchPhone(server, accountOptions);

  await pressButton('3D terrain');

  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
});
