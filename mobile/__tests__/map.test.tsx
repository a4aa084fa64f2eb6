import { findStyleProblems } from '@sidehill/dev/testing/nativeStyleSupport';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  getComposedMapStyle,
  getLastCameraStop,
  getNativeMap,
  getSourceData,
  longPressMap,
  panMap,
  pressFeature,
} from './support/map';
import { createSignedInPhone, HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { getLastAlert, openTab, pressBackButton, pressButton } from './support/user';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const EXPIRED_PLAN = { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' };

const server = setUpServer();

async function launchWithLocation(settings) {
  const phone = await createSignedInPhone(server);
  Object.assign(phone.device.locationProvider, settings);
  await phone.launchApp();
  return phone;
}

/** Moves two fingers from (100, 300) and (200, 300) to `endPoints`. */
function moveTwoFingers(endPoints) {
  const createEvent = (points) => ({
    nativeEvent: { touches: points.map(([pageX, pageY]) => ({ pageX, pageY })) },
  });
  fireEvent(
    getNativeMap(),
    'touchStart',
    createEvent([
      [100, 300],
      [200, 300],
    ]),
  );
  fireEvent(getNativeMap(), 'touchMove', createEvent(endPoints));
}

describe('the GPS position', () => {
  it('is drawn as a dot inside a ring of its accuracy', async () => {
    const phone = await launchPhone(server);

    await phone.moveTo({ ...HOME, accuracyM: 25 });

    const northLat = Math.max(
      ...getSourceData('accuracy-ring').coordinates[0].map(([, lat]) => lat),
    );
    expect(getSourceData('position').coordinates).toEqual([-110, 45]);
    expect((northLat - 45) * METERS_PER_LATITUDE_DEGREE).toBeCloseTo(25, 1);
  });

  it('is followed on the first launch', async () => {
    const phone = await launchPhone(server);

    await phone.moveTo(HOME);

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45] });
  });

  it('is no longer followed after the user pans', async () => {
    const phone = await launchPhone(server);
    await panMap({ center: [-111, 44] });

    await phone.moveTo(HOME);

    expect(getLastCameraStop()).toBeUndefined();
  });

  it('is followed again after "Centre on me"', async () => {
    const phone = await launchPhone(server);
    await panMap({ center: [-111, 44] });
    await phone.moveTo(HOME);

    await pressButton('Centre on me');
    await phone.moveTo({ lat: 45.001, lon: -110 });

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45.001] });
  });

  it("moves above Track's sheet while it is followed", async () => {
    const phone = await launchPhone(server);
    await phone.moveTo(HOME);

    await pressButton('Track');

    expect(getLastCameraStop().padding.bottom).toBeGreaterThan(Dimensions.get('window').height / 2);
  });

  it('returns to the middle of the map when a sheet closes', async () => {
    const phone = await launchPhone(server);
    await pressButton('Track');
    await phone.moveTo(HOME);

    await pressButton('Close');

    const { top, bottom } = getLastCameraStop().padding;
    expect(bottom).toBe(top);
  });

  it.each([
    ['in the background', (phone) => phone.setInForeground(false)],
    ['on another tab', () => openTab('Saved')],
  ])('is not watched %s', async (_situation, leaveMap) => {
    const phone = await launchPhone(server);
    await waitFor(() => expect(phone.device.locationProvider.isWatching()).toBe(true));

    await leaveMap(phone);

    await waitFor(() => expect(phone.device.locationProvider.isWatching()).toBe(false));
  });
});

describe('location permission', () => {
  it('is requested when the Map first opens', async () => {
    const phone = await launchWithLocation({ permission: 'undetermined' });

    await waitFor(() => expect(phone.device.locationProvider.isWatching()).toBe(true));
  });

  it('when denied, leaves a working map with a prompt', async () => {
    await launchWithLocation({ permission: 'denied' });
    await screen.findByText('Turn on location to use the GPS tools');

    await longPressMap(HOME);

    expect(await screen.findByRole('button', { name: 'Marker' })).toBeOnTheScreen();
  });

  it('when denied, hides the prompt while Measure is open', async () => {
    await launchWithLocation({ permission: 'denied' });
    await screen.findByText('Turn on location to use the GPS tools');

    await pressButton('Measure');

    expect(screen.queryByText('Turn on location to use the GPS tools')).not.toBeOnTheScreen();
  });

  it.each(['Centre on me', 'Mark my position', 'Track', 'Navigate'])(
    'when denied, makes %s offer Settings',
    async (buttonName) => {
      await launchWithLocation({ permission: 'denied' });

      await pressButton(buttonName);

      await waitFor(() => expect(getLastAlert().title).toBe('Location is off'));
    },
  );

  it('when approximate, leaves a prompt for precise location', async () => {
    await launchWithLocation({ isApproximate: true });

    expect(
      await screen.findByRole('button', { name: /Turn on precise location/ }),
    ).toBeOnTheScreen();
  });

  it('reports that location services were switched off while the Map was open', async () => {
    const phone = await launchPhone(server);
    await phone.moveTo(HOME);

    phone.device.locationProvider.areServicesEnabled = false;
    await phone.advanceTime(20_000);

    expect(await screen.findByText('Location is switched off on this phone')).toBeOnTheScreen();
  });

  it('reports that location services are switched off', async () => {
    await launchWithLocation({ areServicesEnabled: false });

    expect(await screen.findByText('Location is switched off on this phone')).toBeOnTheScreen();
  });
});

describe('tilt and rotate', () => {
  it.each([
    ['Pro', { plan: 'pro' }, true],
    ['free', {}, false],
    ['expired', EXPIRED_PLAN, false],
  ])('for a %s account', async (_name, accountOptions, isEnabled) => {
    await launchPhone(server, accountOptions);

    expect(getNativeMap().props).toMatchObject({ touchPitch: isEnabled, touchRotate: isEnabled });
  });

  it.each([
    [
      'tilt',
      [
        [100, 200],
        [200, 200],
      ],
    ],
    [
      'rotate',
      [
        [115, 265],
        [185, 335],
      ],
    ],
  ])('shows a free user the upgrade sheet on a %s gesture', async (_gesture, endPoints) => {
    await launchPhone(server);

    moveTwoFingers(endPoints);

    expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });

  it('lets a free user pinch to zoom', async () => {
    await launchPhone(server);

    moveTwoFingers([
      [50, 280],
      [250, 320],
    ]);

    expect(screen.queryByText('Upgrade to Pro')).toBeNull();
  });

  it('resets to flat and north-up', async () => {
    await launchPhone(server, { plan: 'pro' });
    await panMap({ center: [-110, 45], bearing: 40, pitch: 30 });

    await pressButton('Flatten and face north');

    expect(getLastCameraStop()).toMatchObject({ bearing: 0, pitch: 0 });
  });
});

describe('the Map', () => {
  // At zoom 14 and 45° N, one point is 3.38 m, so the bar's 100 points are 338 m or 369 yd.
  it.each([
    ['imperial', '200 yd'],
    ['metric', '200 m'],
  ])('labels its scale bar in %s units', async (units, expectedLabel) => {
    await launchPhone(server, { units });

    await panMap({ center: [-110, 45], zoom: 14 });

    expect(screen.getByLabelText(`Map scale: ${expectedLabel}`)).toBeOnTheScreen();
  });

  it('reopens at the last view', async () => {
    const phone = await launchPhone(server);
    await panMap({ center: [-106.7, 39.4], zoom: 11 });

    await phone.restartApp();

    expect(screen.UNSAFE_getByType('MLRNCamera').props.initialViewState).toMatchObject({
      center: [-106.7, 39.4],
      zoom: 11,
    });
  });

  it('opens despite corrupt cache entries', async () => {
    const phone = await launchPhone(server);
    await panMap({ center: [-106.7, 39.4] });
    const { items } = phone.device.keyValueStorage;
    for (const key of [...items.keys(), 'preferences'].filter((key) => key !== 'profile'))
      items.set(key, '{"truncated');

    await phone.restartApp();

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it.each(['offline', 'captivePortal'])(
    'shows the offline banner when the network is %s',
    async (condition) => {
      const phone = await launchPhone(server);
      phone.terminateApp();
      await phone.setNetwork(condition);

      await phone.launchApp();

      expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    },
  );

  it('removes the offline banner when the signal returns', async () => {
    const phone = await launchPhone(server);
    await phone.setNetwork('offline');
    await screen.findByText("You're offline");

    await phone.setNetwork('online');

    await waitFor(() => expect(screen.queryByText("You're offline")).toBeNull());
  });

  it('stays mounted when the theme changes', async () => {
    const phone = await launchPhone(server);

    await act(async () => phone.services.preferences.updatePreferences({ appearance: 'dark' }));

    expect(getNativeMap()).toBeOnTheScreen();
  });

  it("closes the open sheet on Android's back button", async () => {
    await launchPhone(server);
    await longPressMap(HOME);

    await pressBackButton();

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('adds only layers that MapLibre Native supports', async () => {
    const phone = await launchPhone(server);
    await phone.createMarker();
    await phone.moveTo(HOME);
    await pressFeature('markers');

    expect(findStyleProblems(getComposedMapStyle())).toEqual([]);
  });
});
