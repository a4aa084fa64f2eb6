import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { pressMap } from './support/map';
import { HOME } from './support/phone';
import { listServerRecords, waitUntilSynced } from './support/sync';
import { chooseOption, pressButton } from './support/user';
import {
  getOverlayFeatures,
  launchWeatherPhone,
  listMapArrowBearingsDeg,
  moveHourSlider,
  openHuntWind,
  setUpWeatherServer,
  storeForecast,
} from './support/weather';

const WEST_STAND = { name: 'Saddle', approachBearingDeg: 90 };
const NORTH_STAND = { name: 'Wallow', lat: 45.005, approachBearingDeg: 180 };

const server = setUpWeatherServer();

// West wind through the first evening, then north wind, which is light in hour 72.
beforeAll(() =>
  storeForecast(server, (hourOffset) => ({
    windDeg: hourOffset < 7 ? 270 : 0,
    windKph: hourOffset === 72 ? 3 : 16,
  })),
);

async function launchInHuntWind(markers = [], accountOptions = { plan: 'pro' }) {
  const phone = await launchWeatherPhone(server, accountOptions);
  for (const marker of markers) await phone.createMarker(marker);
  await openHuntWind();
  return phone;
}

describe('HuntWind', () => {
  it.each([
    ['a free', { plan: 'free' }],
    ['an expired', { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' }],
  ])('offers the upgrade to %s account', async (_name, accountOptions) => {
    await launchInHuntWind([], accountOptions);

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Hours ahead')).toBeNull();
  });

  it('points the arrows downwind for the hour on the slider', async () => {
    await launchInHuntWind();
    await waitFor(() => expect(listMapArrowBearingsDeg()).toEqual([90]));

    await moveHourSlider(7);

    expect(listMapArrowBearingsDeg()).toEqual([180]);
  });

  it('stops at 72 hours when the slider is dragged past its end', async () => {
    const phone = await launchInHuntWind();

    await moveHourSlider(80);

    expect(phone.account.map.store.getState().mode.hourOffset).toBe(72);
  });

  it("moves one hour on a screen reader's increment action", async () => {
    const phone = await launchInHuntWind();
    const slider = screen.getByLabelText('Hours ahead');

    await act(async () =>
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(phone.account.map.store.getState().mode.hourOffset).toBe(1);
  });

  it('draws the scent cone of a marker that is tapped on the map', async () => {
    await launchInHuntWind([{ name: 'Ridge' }]);

    await pressMap(HOME);

    await waitFor(() => expect(getOverlayFeatures('scent')).toHaveLength(1));
  });

  it('lists the good hours once a stand and a direction are chosen', async () => {
    await launchInHuntWind([{ name: 'Ridge' }]);

    await pressButton('Ridge');
    await chooseOption('W');

    expect(await screen.findAllByRole('button', { name: /M – .*M/ })).toHaveLength(1);
    expect(screen.getByText('W 10 mph · Good wind')).toBeOnTheScreen();
  });

  it('syncs "Game comes from" as the approach bearing', async () => {
    const phone = await launchInHuntWind([{ icon: 'stand' }]);

    await chooseOption('N');
    await phone.advanceTime(5000);
    await waitUntilSynced(phone);

    expect(await listServerRecords(server, phone.login.token)).toMatchObject([
      { approachBearingDeg: 180 },
    ]);
  });

  it.each([
    [12, 'N 10 mph · Good wind · Dark'],
    [72, 'N 2 mph · Good wind · Light and variable'],
  ])('describes hour %d as "%s"', async (hourOffset, expectedText) => {
    await launchInHuntWind([NORTH_STAND]);

    await moveHourSlider(hourOffset);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('works from the cache after a restart with no signal', async () => {
    const phone = await launchInHuntWind([WEST_STAND]);
    await waitFor(() =>
      expect(phone.account.weather.grids.store.getState().entries).toHaveLength(2),
    );
    await phone.setNetwork('offline');
    await phone.advanceTime(millisecondsInDay);
    await phone.restartApp();

    await openHuntWind();

    expect(await screen.findByText('N 10 mph · Wrong wind')).toBeOnTheScreen();
    expect(screen.getByText('Forecast updated 24 h ago')).toBeOnTheScreen();
  });

  it('says so when the server has no forecast for the stand', async () => {
    await launchInHuntWind([{ ...WEST_STAND, lat: 39.6, lon: -90.9 }]);

    await pressButton(/Saddle/);

    expect(await screen.findByText(/There is no forecast for this location/)).toBeOnTheScreen();
  });
});

describe('Compare stands', () => {
  it.each([
    ['Next morning', '1. Wallow'],
    ['Next evening', '1. Saddle'],
  ])('ranks the stands for the %s', async (sitLabel, expectedFirst) => {
    await launchInHuntWind([WEST_STAND, NORTH_STAND]);
    await pressButton('Compare stands');

    await chooseOption(sitLabel);

    expect(await screen.findByText(expectedFirst)).toBeOnTheScreen();
  });

  it("opens a cell's stand and hour on the map", async () => {
    await launchInHuntWind([WEST_STAND, NORTH_STAND]);
    await pressButton('Compare stands');
    const [cell] = await screen.findAllByLabelText(/^Wallow, .*: N 10 mph · Good wind$/);

    await pressButton(cell.props.accessibilityLabel);

    expect(await screen.findByRole('button', { name: 'Stand: Wallow' })).toBeOnTheScreen();
    expect(screen.getByText('N 10 mph · Good wind')).toBeOnTheScreen();
  });
});
