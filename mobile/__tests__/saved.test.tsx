import { screen } from '@testing-library/react-native';
import { List } from '@/components/ui/List';
import { getLastCameraStop, getSourceFeatures, panMap, pressFeature } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseOption, openTab, pressAlertButton, pressButton, typeText } from './support/user';

const FAVORITE = { name: 'Spot C', lat: 45.2, lon: -110, zoom: 11 };

const server = setUpServer();

// FlashList recycles rows, so their order in the tree is not their order on screen.
const getListedNames = () =>
  screen.UNSAFE_getByType(List).props.items.map(({ record }) => record.name);

/** Saves two markers and a favourite, each farther from HOME and newer than the one before. */
async function openFilledList() {
  const phone = await launchPhone(server);
  await phone.createMarker({ name: 'Spot A', lat: 45.01 });
  await phone.advanceTime(1);
  await phone.createMarker({ name: 'Spot B', lat: 45.1 });
  await phone.advanceTime(1);
  await phone.createRecord('favorite', FAVORITE);
  await phone.moveTo(HOME);
  await openTab('Saved');
  return phone;
}

async function openFavoriteSheet() {
  const phone = await launchPhone(server);
  await phone.createRecord('favorite', FAVORITE);
  await pressFeature('favorites');
}

describe('the Saved tab', () => {
  it.each([
    ['Markers', 'Add a marker', 'Place a marker'],
    ['Tracks', 'Record a track', /track/i],
    ['Shapes', 'Measure', 'Measure'],
    ['Favourites', 'Save a view', 'Save this view'],
  ])('opens a tool from the empty state of %s', async (filter, action, expectedHeading) => {
    await launchPhone(server);
    await openTab('Saved');

    await chooseOption(filter);
    await pressButton(action);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('lists the newest record first', async () => {
    await openFilledList();

    expect(getListedNames()).toEqual(['Spot C', 'Spot B', 'Spot A']);
  });

  it('sorts by distance', async () => {
    await openFilledList();

    await pressButton('Newest first');

    expect(getListedNames()).toEqual(['Spot A', 'Spot B', 'Spot C']);
  });

  it('filters by type', async () => {
    await openFilledList();

    await chooseOption('Favourites');

    expect(getListedNames()).toEqual(['Spot C']);
  });

  it('filters by name', async () => {
    await openFilledList();

    await typeText('Filter by name', 'spot b');

    expect(getListedNames()).toEqual(['Spot B']);
  });

  it('shows a record that was saved while the tab was hidden', async () => {
    const phone = await openFilledList();
    await openTab('Map');

    await phone.createMarker({ name: 'Spot D' });
    await openTab('Saved');

    expect(await screen.findByText('Spot D')).toBeOnTheScreen();
  });
});

describe('a favourite', () => {
  it('stores the centre and zoom of the map', async () => {
    const phone = await launchPhone(server);
    await panMap({ center: [-106.7, 39.4], zoom: 12.5 });

    await pressButton('Save this view as a favourite');
    await typeText('Name', 'Elk camp');
    await pressButton('Save');

    expect(phone.getRecords('favorite')).toMatchObject([
      { name: 'Elk camp', lat: 39.4, lon: -106.7, zoom: 12.5 },
    ]);
  });

  it('opens at its centre and zoom', async () => {
    await openFilledList();

    await pressButton(/^Spot C/);

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45.2], zoom: 11 });
  });

  it('can be renamed', async () => {
    await openFavoriteSheet();

    await pressButton('Rename');
    await typeText('Name', 'Elk camp');
    await pressButton('Save');

    expect(getSourceFeatures('favorites')).toMatchObject([{ properties: { name: 'Elk camp' } }]);
  });

  it('can be deleted', async () => {
    await openFavoriteSheet();

    await pressButton('Delete');
    await pressAlertButton('Delete');

    expect(getSourceFeatures('favorites')).toEqual([]);
  });
});
