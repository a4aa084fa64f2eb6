import { screen } from '@testing-library/react-native';
import { getMapStyle } from './support/map';
import { createSignedInPhone, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseOption, pressButton, toggleSwitch } from './support/user';

const server = setUpServer({ hasMapData: true });

const getLayerIds = () => getMapStyle().layers.map(({ id }) => id);

async function openLayers() {
  const phone = await launchPhone(server);
  await pressButton('Map style and layers');
  return phone;
}

describe('the Layers sheet', () => {
  it('switches the base map', async () => {
    await openLayers();

    await chooseOption('Hybrid');

    expect(Object.keys(getMapStyle().sources)).toEqual(['satellite', 'topo', 'terrain']);
  });

  it('keeps the base map after a restart', async () => {
    const phone = await openLayers();
    await chooseOption('Satellite');

    await phone.restartApp();

    expect(getMapStyle().name).toBe('Sidehill Satellite');
  });

  it('removes only the overlay that is switched off', async () => {
    await openLayers();

    await toggleSwitch('Hunting units');

    expect(getLayerIds()).not.toContain('hunting-unit-boundary');
    expect(getLayerIds()).toEqual(expect.arrayContaining(['land-boundary', 'contour']));
  });

  it('has a legend while land ownership is on', async () => {
    await openLayers();

    expect(await screen.findByText('Bureau of Land Management')).toBeOnTheScreen();
  });

  it("explains the map's lines", async () => {
    await openLayers();

    expect(await screen.findByText('Power line')).toBeOnTheScreen();
  });

  it('removes the legend when land ownership is switched off', async () => {
    await openLayers();
    await screen.findByText('Bureau of Land Management');

    await toggleSwitch('Land ownership');

    expect(screen.queryByText('Bureau of Land Management')).not.toBeOnTheScreen();
  });
});

describe("the map's credits", () => {
  it('are shown after a restart with no signal', async () => {
    const phone = await launchPhone(server);
    await screen.findByText('Synthetic demo data');
    await phone.setNetwork('offline');

    await phone.restartApp();

    expect(screen.getByText('Synthetic demo data')).toBeOnTheScreen();
  });

  it('are fetched when the signal returns', async () => {
    const phone = await createSignedInPhone(server);
    await phone.setNetwork('offline');
    await phone.launchApp();

    await phone.setNetwork('online');

    expect(await screen.findByText('Synthetic demo data')).toBeOnTheScreen();
  });
});
