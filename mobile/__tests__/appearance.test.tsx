import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseOption, openTab, pressButton } from './support/user';

const server = setUpServer();

beforeEach(async () => {
  jest.spyOn(Appearance, 'setColorScheme');
  await launchPhone(server);
  await openTab('Account');
});

it('makes native dialogs dark in the night theme', async () => {
  await chooseOption('Night');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it("returns native dialogs to the system's colour scheme on Auto", async () => {
  await chooseOption('Night');

  await chooseOption('Auto');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('shows no photo thumbnail in the night theme', async () => {
  await chooseOption('Night');
  await openTab('Map');
  await pressButton('Photo');

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  expect(screen.queryByTestId('photo-preview')).toBeNull();
});
