import { loadThermalSite } from '@sidehill/core/thermals';
import { buildPlace } from '@sidehill/dev/testing/placeFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { getSource, getSourceFeatures, pressFeature, pressMap } from './support/map';
import {
  addArea,
  downloadTestArea,
  getAreas,
  restartOfflineAfterFiveDays,
  waitForAreaState,
} from './support/offlineAreas';
import { chooseOption, pressButton, typeText } from './support/user';
import {
  launchWeatherPhone,
  resetServerClock,
  setUpWeatherServer,
  storeForecast,
} from './support/weather';

/** In Larkin National Forest, in the demo region. */
const FOREST = { lat: 45.01, lon: -110 };
const NEARBY = { lat: 45.002, lon: -109.995 };
const FAR_AWAY = { lat: 40, lon: -100 };

const server = setUpWeatherServer({ hasMapData: true });

beforeAll(() =>
  Promise.all([storeForecast(server), server.importPlaces([buildPlace('Bugle Peak', 1)])]),
);

async function launchWithArea() {
  const phone = await launchWeatherPhone(server, { plan: 'pro' });
  await downloadTestArea(phone);
  return phone;
}

const listBundleFiles = (phone) =>
  [...phone.device.files.contents.keys()].filter((path) => path.includes('/bundles/'));

/** Cuts the last byte off every file that the phone downloads from `route`. */
function truncateFiles({ device: { network } }, route) {
  const { httpAdapter } = network;
  network.httpAdapter = async (config) => {
    const response = await httpAdapter(config);
    return config.url.startsWith(route)
      ? { ...response, data: response.data.subarray(0, -1) }
      : response;
  };
}

describe('in a downloaded area, five days from a signal', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithArea();
    await waitFor(() =>
      expect([...phone.device.files.contents.keys()].join()).toContain('forecast'),
    );
    await restartOfflineAfterFiveDays(phone, server);
  });
  afterEach(async () => {
    await server.restart();
    await resetServerClock(server);
  });

  it('a tap shows the owner, unit, source and terrain', async () => {
    await pressMap(FOREST);

    expect(await screen.findByText('US Forest Service · Larkin National Forest')).toBeOnTheScreen();
    expect(screen.getByText(/Unit 4[12]/)).toBeOnTheScreen();
    expect(screen.getByText('Source: Synthetic demo data')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Elevation: \d,\d{3} ft$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Slope: \d+°$/)).toBeOnTheScreen();
  });

  it('the Map says whose land the user is on', async () => {
    await phone.moveTo(FOREST);

    expect(await screen.findByText('You are on US Forest Service')).toBeOnTheScreen();
  });

  it('Search finds a place', async () => {
    await pressButton('Search');

    await typeText('Place, marker or coordinates', 'bugle');

    await waitFor(() => {
      phone.device.clock.advanceTime(500);
      expect(screen.getByText('Bugle Peak')).toBeOnTheScreen();
    });
  });

  it('a measured line has a profile', async () => {
    await pressButton('Measure');

    await pressMap(FOREST);
    await pressMap(NEARBY);

    expect(await screen.findByLabelText(/^Elevation profile from/)).toBeOnTheScreen();
  });

  it('a viewshed grows with the eye height', async () => {
    const readAcres = () =>
      parseFloat(screen.getByText(/acres in view/).props.children.replace(',', ''));
    await pressMap(FOREST);
    await pressButton('Viewshed');
    const standingAcres = await waitFor(readAcres);

    await chooseOption('20 ft stand');

    await waitFor(() => expect(readAcres()).toBeGreaterThan(standingAcres));
    expect(getSourceFeatures('viewshed')[0].geometry.coordinates).not.toEqual([]);
  });

  it('a viewshed is drawn without simplification, which would erase its cells', async () => {
    await pressMap(FOREST);

    await pressButton('Viewshed');

    await waitFor(() => expect(getSource('viewshed').props.tolerance).toBe(0));
  });

  it('a tap in the viewshed checks the line of sight', async () => {
    await pressMap(FOREST);
    await pressButton('Viewshed');

    await pressMap({ lat: 45.0101, lon: -110 });

    expect(await screen.findByText('You can see the spot 12 yd away.')).toBeOnTheScreen();
  });

  it('HuntWind estimates the thermals of a stand', async () => {
    await phone.createMarker({ ...FOREST, approachBearingDeg: 90 });

    await pressFeature('markers');
    await pressButton('HuntWind');

    expect(await screen.findByText(/^Sun on this slope \d/)).toBeOnTheScreen();
    expect(screen.getByText('Thermals (estimate)')).toBeOnTheScreen();
  });

  it('HuntWind flags an hour whose thermal carries scent toward the game', async () => {
    const { aspectDeg } = await loadThermalSite(phone.account.terrain.elevation, FOREST);
    // Game that walks downhill to the stand is uphill of it, where the midday thermal goes.
    await phone.createMarker({ ...FOREST, approachBearingDeg: aspectDeg });

    await pressFeature('markers');
    await pressButton('HuntWind');

    expect(await screen.findAllByText(/^Thermal may carry scent toward the game/)).not.toEqual([]);
  });

  it('a point outside the area says why nothing is known', async () => {
    await phone.setNetwork('offline');

    await pressMap(FAR_AWAY);

    expect(
      await screen.findByText('No signal, and this is outside your offline areas.'),
    ).toBeOnTheScreen();
  });
});

describe('with a signal and no downloaded area', () => {
  it('a free user sees the owner of a tapped point', async () => {
    await launchWeatherPhone(server);

    await pressMap(FOREST);

    expect(await screen.findByText(/^US Forest Service/)).toBeOnTheScreen();
  });

  it('land and elevation with no data read as unknown', async () => {
    await launchWeatherPhone(server);

    await pressMap(FAR_AWAY);

    expect(await screen.findByText('Owner unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Elevation: Unknown')).toBeOnTheScreen();
  });

  it.each([
    ['free', {}],
    ['expired', { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' }],
  ])('the viewshed offers the upgrade on a %s plan', async (_name, accountOptions) => {
    await launchWeatherPhone(server, accountOptions);
    await pressMap(FOREST);

    await pressButton('Viewshed');

    expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });
});

describe('a corrupt bundle file', () => {
  it('keeps a new area from becoming ready', async () => {
    const phone = await launchWeatherPhone(server, { plan: 'pro' });
    truncateFiles(phone, '/offline/land');

    await addArea(phone);

    await waitForAreaState(phone, 'failed');
    expect(listBundleFiles(phone).join()).not.toContain('manifest');
  });

  it('leaves the previous bundle in use when an area is downloaded again', async () => {
    const phone = await launchWithArea();
    const filesBefore = listBundleFiles(phone);
    await phone.device.offlinePacks.deletePack(getAreas(phone)[0].id);
    await server.importPlaces([buildPlace('New Spring', 2)]);
    truncateFiles(phone, '/offline/places');

    await phone.restartApp();
    await waitForAreaState(phone, 'failed');
    await phone.setNetwork('offline');
    await pressMap(FOREST);

    expect(await screen.findByText(/^US Forest Service/)).toBeOnTheScreen();
    expect(listBundleFiles(phone)).toEqual(filesBefore);
  });
});
