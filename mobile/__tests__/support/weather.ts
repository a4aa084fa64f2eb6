import { calculateBearingDeg, toPosition } from '@sidehill/core/geodesy';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getSourceFeatures, panMap } from './map';
import { createSignedInPhone, HOME } from './phone';
import { setUpServer } from './server';
import { openTab, pressButton } from './user';

/** 13:05 Mountain Daylight Time: daylight at HOME, and far from the end of the hour. */
const START_MS = Date.parse('2027-10-10T19:05:00Z');

export const resetServerClock = (server) => server.shiftClock(START_MS - Date.now());

/** Runs a server whose clock starts at the same time as that of `launchWeatherPhone`. */
export function setUpWeatherServer(options) {
  const server = setUpServer(options);
  beforeAll(() => resetServerClock(server));
  return server;
}

/**
 * Stores a GFS run that was issued two hours before the start. It has a west wind of 16 km/h
 * (10 mph) at 10 °C (50 °F), except for what `getValues` returns for an hour after the start.
 */
export function storeForecast(server, getValues = () => ({})) {
  const steps = Array.from({ length: 180 }, (_, forecastHour) => ({
    forecastHour,
    windKph: 16,
    windDeg: 270,
    tempC: 10,
    ...getValues(forecastHour - 2),
  }));
  return server.replaceForecastRuns([{ issuedAt: '2027-10-10T17:00:00Z', steps }]);
}

/** Returns a phone without a GPS fix whose Map shows HOME. */
export async function launchWeatherPhone(server, accountOptions, networkCondition = 'online') {
  const phone = await createSignedInPhone(server, accountOptions);
  phone.device.clock.advanceTime(START_MS - phone.device.clock.getNowMs());
  phone.device.network.setCondition(networkCondition);
  await phone.launchApp();
  await panMap({ center: [HOME.lon, HOME.lat] });
  return phone;
}

export async function openHuntWind() {
  await openTab('Weather');
  await pressButton('HuntWind');
}

/** Returns the clockwise rotation of the arrow in `element`, from pointing up the screen. */
export function getArrowRotationDeg(element) {
  return parseFloat(within(element).getByTestId('wind-arrow').props.style.transform[0].rotate);
}

export function getOverlayFeatures(role) {
  return getSourceFeatures('wind-overlay').filter(({ properties }) => properties.role === role);
}

/** Returns the distinct true bearings that the wind arrows on the map point along. */
export function listMapArrowBearingsDeg() {
  const shafts = getOverlayFeatures('windArrow').map(({ geometry }) => geometry.coordinates[0]);
  return [
    ...new Set(shafts.map((shaft) => Math.round(calculateBearingDeg(...shaft.map(toPosition))))),
  ];
}

/** Drags from the present hour to `hourOffset`, on a slider whose 73 hours are 10 points each. */
export async function moveHourSlider(hourOffset) {
  const layoutEvent = { nativeEvent: { layout: { width: 730 } } };
  await act(async () => fireEvent(screen.getByLabelText('Hours ahead'), 'layout', layoutEvent));
  const events = [0, 0, hourOffset].map((offset) => ({ x: offset * 10 + 5 }));
  await act(async () => fireGestureHandler(getByGestureTestId('hour-drag'), events));
}
