import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { panMap } from './support/map';
import { downloadTestArea, getAreas } from './support/offlineAreas';
import { openTab, pressAlertButton, pressButton } from './support/user';
import {
  launchWeatherPhone,
  listMapArrowBearingsDeg,
  openHuntWind,
  resetServerClock,
  setUpWeatherServer,
  storeForecast,
} from './support/weather';

/** Within the area's forecast grid, in a cell that the phone has never requested. */
const STAND_POSITION = { lat: 45.03, lon: -110.03 };

const server = setUpWeatherServer({ hasMapData: true });

beforeEach(() =>
  storeForecast(server, (hourOffset) => ({ windDeg: hourOffset === 120 ? 180 : 270 })),
);

const getAreaGrid = (phone) => phone.account.areaForecasts.store.getState()[getAreas(phone)[0].id];
const showStandPosition = () => panMap({ center: [STAND_POSITION.lon, STAND_POSITION.lat] });

async function launchPhoneWithArea() {
  const phone = await launchWeatherPhone(server, { plan: 'pro' });
  await downloadTestArea(phone);
  await waitFor(() => expect(getAreaGrid(phone)).toBeTruthy());
  return phone;
}

async function restartLater(phone, delayMs, networkCondition) {
  phone.terminateApp();
  phone.device.network.setCondition(networkCondition);
  phone.device.clock.advanceTime(delayMs);
  await phone.launchApp();
}

describe('five days later, with the server stopped', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhoneWithArea();
    await server.kill();
  });
  afterEach(async () => {
    await server.restart();
    await resetServerClock(server);
  });

  it.each(['offline', 'stalled'])(
    'Weather shows the present hour while the network is %s',
    async (condition) => {
      await restartLater(phone, 120 * millisecondsInHour, condition);
      await showStandPosition();

      await openTab('Weather');

      expect(await screen.findByText('Forecast for this hour')).toBeOnTheScreen();
      expect(screen.getByText('S 10 mph')).toBeOnTheScreen();
      expect(screen.getByText('updated 5 days ago')).toBeOnTheScreen();
    },
  );

  it.each(['offline', 'stalled'])(
    'HuntWind rates a new stand while the network is %s',
    async (condition) => {
      await restartLater(phone, 120 * millisecondsInHour, condition);
      await showStandPosition();
      await phone.createMarker({ ...STAND_POSITION, approachBearingDeg: 0 });

      await openHuntWind();

      expect(await screen.findByText('S 10 mph · Good wind')).toBeOnTheScreen();
      expect(screen.getByText('Forecast updated 5 days ago')).toBeOnTheScreen();
      expect(listMapArrowBearingsDeg()).toEqual([0]);
    },
  );
});

describe("an offline area's forecast", () => {
  it('does not block the download when the server has none', async () => {
    await server.replaceForecastRuns([]);
    const phone = await launchWeatherPhone(server, { plan: 'pro' });

    await downloadTestArea(phone);

    expect(getAreas(phone)).toMatchObject([{ state: 'ready' }]);
  });

  it('refreshes when the signal returns', async () => {
    const phone = await launchPhoneWithArea();
    await restartLater(phone, 2 * millisecondsInHour, 'offline');

    await phone.setNetwork('online');

    await waitFor(() =>
      expect(Date.parse(getAreaGrid(phone).fetchedAt)).toBe(phone.device.clock.getNowMs()),
    );
  });

  it('is kept when a refresh fails', async () => {
    const phone = await launchPhoneWithArea();
    phone.device.network.requests.length = 0;
    await server.replaceForecastRuns([]);
    await restartLater(phone, 2 * millisecondsInHour, 'online');
    await waitFor(() => expect(phone.device.network.requests).toContain('GET /weather/grid'));
    await showStandPosition();

    await openTab('Weather');

    await screen.findByText(/There is no forecast for this location/);
    expect(screen.getByText('updated 2 h ago')).toBeOnTheScreen();
  });

  it('is deleted with its area', async () => {
    const phone = await launchPhoneWithArea();
    await openTab('Offline');

    await pressButton('Delete Basin');
    await pressAlertButton('Delete');

    await screen.findByText('No offline areas yet');
    expect(phone.account.files.listDirectory('forecasts')).toEqual([]);
  });
});
