import { getSourceFeatures, longPressMap } from '../support/map';
import { HOME, launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import { chooseOption, pressButton, typeText } from '../support/user';

const server = setUpServer();

test('Add a marker', async () => {
  const expectedFeatures = [
    {
      geometry: { coordinates: [-110, 45] },
      properties: { name: 'Ridge', icon: 'flag', color: 'red' },
    },
  ];
  const phone = await launchPhone(server);

  await longPressMap(HOME);
  await pressButton('Marker');
  await typeText('Name', 'Ridge');
  await chooseOption('Flag');
  await chooseOption('Red');
  await pressButton('Save');

  expect(getSourceFeatures('markers')).toMatchObject(expectedFeatures);
  await phone.restartApp();
  expect(getSourceFeatures('markers')).toMatchObject(expectedFeatures);
});
