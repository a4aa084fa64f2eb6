import { calculateDeclinationDeg } from '@sidehill/core/compass';
import { act, screen } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parse } from 'date-fns/parse';
import { panMap } from './support/map';
import { HOME } from './support/phone';
import { chooseOption, openTab, pressButton } from './support/user';
import {
  getArrowRotationDeg,
  launchWeatherPhone,
  setUpWeatherServer,
  storeForecast,
} from './support/weather';

const OUTSIDE_FORECAST = { lat: 39.6, lon: -90.9 };
const NO_FORECAST_MESSAGE = 'There is no forecast for this location and hour.';

const server = setUpWeatherServer();

beforeAll(() =>
  storeForecast(server, (hourOffset) => ({
    windDeg: hourOffset < 3 ? 270 : 0,
    gustKph: 32,
    humidity: 40,
    pressureMb: 1016 - Math.min(hourOffset, 6),
    precipitationMmPerHour: 2.55,
  })),
);

async function openLoadedWeather(accountOptions) {
  const phone = await launchWeatherPhone(server, accountOptions);
  await phone.moveTo(HOME);
  await openTab('Weather');
  await screen.findByText('updated just now');
  return phone;
}

function readTime(label) {
  const tile = screen.getByLabelText(new RegExp(`^${label}: `));
  return parse(tile.props['aria-label'], `'${label}:' h:mm a`, 0);
}

describe('Weather', () => {
  it('shows the current conditions', async () => {
    await openLoadedWeather();

    expect(screen.getByText('W 10 mph')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gusts: 20 mph')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity: 40%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Pressure, falling: (30\.00|29\.9\d) inHg$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Precipitation per hour: 0.10 in')).toBeOnTheScreen();
  });

  it('shows 24 hours and seven days, with the model and its age', async () => {
    await openLoadedWeather({ units: 'metric' });

    expect(screen.getAllByLabelText(/M, 10°, [WN] 16 km\/h, Rain$/)).toHaveLength(24);
    expect(screen.getAllByText('10° / 10°')).toHaveLength(7);
    expect(screen.getByText(/^Model: GFS, issued 2 h ago/)).toBeOnTheScreen();
  });

  it('turns the wind dial with the phone', async () => {
    const phone = await openLoadedWeather();
    const declinationDeg = calculateDeclinationDeg(HOME, phone.device.clock.getNowMs());

    await act(async () => phone.device.compassSensors.setMagneticHeading(270 - declinationDeg));

    expect(getArrowRotationDeg(screen.getByLabelText('Wind dial: In your face'))).toBe(180);
  });

  it('keeps the cached cell for nine minutes', async () => {
    const phone = await openLoadedWeather();

    await phone.advanceTime(9 * millisecondsInMinute);

    expect(screen.getByText('updated 9 min ago')).toBeOnTheScreen();
  });

  it('refreshes the cell once, after ten minutes', async () => {
    const phone = await openLoadedWeather();
    await phone.advanceTime(9 * millisecondsInMinute);

    await phone.advanceTime(millisecondsInMinute);

    await screen.findByText('updated just now');
    expect(
      phone.device.network.requests.filter((request) => request === 'GET /weather'),
    ).toHaveLength(2);
  });

  it('says so where there is no forecast, instead of showing another cell', async () => {
    const phone = await openLoadedWeather();

    await phone.moveTo(OUTSIDE_FORECAST);

    expect(await screen.findByText(NO_FORECAST_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('W 10 mph')).toBeNull();
  });

  it("shows another cell's snapshot when the server refuses the request", async () => {
    const phone = await openLoadedWeather({ units: 'metric' });
    await server.revokeSessions(phone.login.user.id);

    await phone.moveTo({ ...HOME, lat: 45.1 });
    await pressButton('Continue offline');
    await openTab('Weather');

    expect(await screen.findByText(/Showing saved weather from 11.12 km away/)).toBeOnTheScreen();
  });

  it('moves first shooting light by the chosen offset', async () => {
    await openLoadedWeather();

    await pressButton('Adjust shooting light');
    await pressButton('Increase Minutes before sunrise');
    await pressButton('Close');

    const leadMinutes = differenceInMinutes(readTime('Sunrise'), readTime('First shooting light'));
    expect((leadMinutes + 24 * 60) % (24 * 60)).toBe(35);
  });

  it('shows the weather on a full disk', async () => {
    const phone = await launchWeatherPhone(server, {}, 'offline');
    phone.device.files.freeByteCount = 0;
    await openTab('Weather');

    await phone.setNetwork('online');

    expect(await screen.findByText('W 10 mph')).toBeOnTheScreen();
  });
});

describe('Weather with no signal', () => {
  it('is unavailable without a snapshot, except for the sun and moon', async () => {
    await launchWeatherPhone(server, {}, 'offline');

    await openTab('Weather');

    expect(await screen.findByText('Weather unavailable offline')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Moon: Waxing gibbous/)).toBeOnTheScreen();
  });

  it('shows the present hour as a forecast beside a snapshot that is over an hour old', async () => {
    const phone = await openLoadedWeather();
    await phone.setNetwork('offline');
    await phone.advanceTime(5 * millisecondsInHour);
    await phone.restartApp();

    await openTab('Weather');

    expect(await screen.findByText('Forecast for this hour')).toBeOnTheScreen();
    expect(screen.getByText('N 10 mph')).toBeOnTheScreen();
    expect(screen.getByText('Last conditions: W 10 mph, 50°')).toBeOnTheScreen();
  });

  it("shows another cell's snapshot with its distance", async () => {
    const phone = await openLoadedWeather({ units: 'metric' });
    await phone.setNetwork('offline');

    await phone.moveTo({ ...HOME, lat: 45.1 });

    expect(
      screen.getByText('No signal. Showing saved weather from 11.12 km away.'),
    ).toBeOnTheScreen();
  });
});

describe('the wind chip', () => {
  it.each([
    [0, 90],
    [90, 0],
  ])(
    'labels wind from 270° W and points east on a map turned to %d°',
    async (bearing, expectedDeg) => {
      await launchWeatherPhone(server, { plan: 'pro' });

      await panMap({ center: [HOME.lon, HOME.lat], bearing });

      const chip = await screen.findByRole('button', { name: 'Wind W 10 mph' });
      expect(getArrowRotationDeg(chip)).toBe(expectedDeg);
    },
  );

  it("opens Weather for the map's centre, from where the user can switch to their position", async () => {
    const phone = await launchWeatherPhone(server);
    await phone.moveTo(OUTSIDE_FORECAST);
    await pressButton('Wind W 10 mph');
    await screen.findByText('updated just now');

    await chooseOption('My position');

    expect(await screen.findByText(NO_FORECAST_MESSAGE)).toBeOnTheScreen();
  });
});
