import { buildPlace } from '@sidehill/dev/testing/placeFixtures';
import { screen } from '@testing-library/react-native';
import { HOME, launchPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { pressButton, typeText } from '@/__tests__/support/user';
import { captureScreen } from './support/captureScreen';

const server = setUpServer();

test('search', async () => {
  await server.importPlaces([
    buildPlace('Bear Creek', 6),
    buildPlace('Bear Creek', 210, { county: 'Lewis and Clark' }),
    buildPlace('Bear Mountain', 31, { kind: 'Summit', county: 'Sweet Grass' }),
    buildPlace('Bearcreek', 68, { kind: 'Town', county: 'Carbon' }),
    buildPlace('North Fork Little Bear Creek Pass (historical)', 12, { kind: 'Pass' }),
  ]);
  const phone = await launchPhone(server);
  await phone.moveTo(HOME);
  await phone.createMarker({ name: 'Bear sign', icon: 'sign', color: 'orange', lat: 45.01 });
  await pressButton('Search');
  await captureScreen(phone, 'search-blank');
  await typeText('Place, marker or coordinates', 'granite');
  await captureScreen(phone, 'search-loading');

  async function captureSearch(name, query, expectedText) {
    await typeText('Place, marker or coordinates', query);
    await phone.advanceTime(500);
    await screen.findByText(expectedText);
    await captureScreen(phone, name);
  }

  await captureSearch('search', 'bear', 'Bear Mountain');
  await captureSearch('search-empty', 'atlantis', 'Nothing found');
  await phone.setNetwork('offline');
  await captureSearch('search-coordinates', '12T WQ 788 934', 'Coordinates');
  await captureSearch('search-offline', 'bear', /Tap to try again/);
  await captureSearch('search-failed', 'granite', 'Try again');
});
