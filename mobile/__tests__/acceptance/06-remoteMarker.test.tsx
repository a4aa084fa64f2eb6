import { getSourceFeatures } from '../support/map';
import { launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import { chooseOption, pressButton, typeText } from '../support/user';

const server = setUpServer();

test('Remote marker', async () => {
  const phone = await launchPhone(server, { plan: 'pro' });
  await phone.moveTo({ lat: 45, lon: -110 });

  await pressButton('Remote Marker');
  await chooseOption('Metres');
  await typeText('Range', '500');
  await typeText('Bearing', '90');
  await typeText('Inclination', '0');
  await pressButton('Save');

  expect(getSourceFeatures('markers')).toMatchObject([
    { geometry: { coordinates: [expect.closeTo(-109.99364, 5), expect.closeTo(45, 5)] } },
  ]);
});
