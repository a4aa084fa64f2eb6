import { buildPlace } from '@sidehill/dev/testing/placeFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { getLastCameraStop } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { pressButton, typeText } from './support/user';

const SUMMIT = buildPlace('Mount Abundance', 8.5, { kind: 'Summit' });
const DEBOUNCE_MS = 500;
const server = setUpServer();

beforeAll(() =>
  server.importPlaces([
    SUMMIT,
    buildPlace('Bear Creek', 250, { county: 'Fergus' }),
    buildPlace('Bear Creek', 120),
  ]),
);

async function openSearch() {
  const phone = await launchPhone(server, { units: 'metric' });
  await phone.moveTo(HOME);
  await pressButton('Search');
  return phone;
}

async function typeQuery(phone, query) {
  await typeText('Place, marker or coordinates', query);
  await phone.advanceTime(DEBOUNCE_MS);
}

it('lists places nearest first, with kind, county and distance', async () => {
  const phone = await openSearch();

  await typeQuery(phone, 'bear creek');

  const rows = await screen.findAllByRole('button', { name: /Bear Creek/ });
  expect(rows[0]).toHaveTextContent(/Stream · Park County, Montana\s*120 km/);
  expect(rows[1]).toHaveTextContent(/Stream · Fergus County, Montana\s*250 km/);
});

it('flies the map to a tapped place', async () => {
  const phone = await openSearch();
  await typeQuery(phone, 'mt abundance');

  await pressButton(/Mount Abundance/);

  await waitFor(() =>
    expect(getLastCameraStop()).toMatchObject({ center: [SUMMIT.lon, SUMMIT.lat], easing: 'fly' }),
  );
});

it('names a tapped place in the sheet on the map', async () => {
  const phone = await openSearch();
  await typeQuery(phone, 'abundance');

  await pressButton(/Mount Abundance/);

  expect(await screen.findByRole('heading', { name: 'Mount Abundance' })).toBeOnTheScreen();
});

it("finds the user's own marker with no signal", async () => {
  const phone = await openSearch();
  await phone.setNetwork('offline');
  await phone.createMarker({ name: 'Peña wallow' });

  await typeQuery(phone, 'pena');

  await screen.findByText(/Couldn't search all places/);
  expect(screen.getByRole('button', { name: /Peña wallow/ })).toBeOnTheScreen();
});

it('flies to typed coordinates with no signal', async () => {
  const phone = await openSearch();
  await phone.setNetwork('offline');
  await typeQuery(phone, `45°30'0"N 110°15'0"W`);

  await pressButton(/Coordinates/);

  await waitFor(() => expect(getLastCameraStop()).toMatchObject({ center: [-110.25, 45.5] }));
});

it('retries a failed search', async () => {
  const phone = await openSearch();
  await phone.setNetwork('offline');
  await typeQuery(phone, 'abundance');
  await screen.findByText("Couldn't search places");
  await phone.setNetwork('online');

  await pressButton('Try again');
  await phone.advanceTime(DEBOUNCE_MS);

  expect(await screen.findByText('Mount Abundance')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  const phone = await openSearch();

  await typeQuery(phone, 'atlantis');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
