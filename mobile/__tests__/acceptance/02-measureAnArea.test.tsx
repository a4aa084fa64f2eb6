import { screen } from '@testing-library/react-native';
import { pressMap } from '../support/map';
import { launchPhone } from '../support/phone';
import { setUpServer } from '../support/server';
import { chooseOption, pressButton } from '../support/user';

const server = setUpServer();

test('Measure an area', async () => {
  await launchPhone(server);
  await pressButton('Measure');
  await chooseOption('Polygon');

  // A square of 201 m on each side.
  await pressMap({ lat: 44.9990962, lon: -110.0012782 });
  await pressMap({ lat: 44.9990962, lon: -109.9987218 });
  await pressMap({ lat: 45.0009038, lon: -109.9987218 });
  await pressMap({ lat: 45.0009038, lon: -110.0012782 });

  expect(screen.getByLabelText('Area: 10.0 acres')).toBeOnTheScreen();
});
