import { screen } from '@testing-library/react-native';
import { getSourceData, pressMap } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseOption, pressButton, typeText } from './support/user';

const TARGET = [expect.closeTo(-109.99364, 5), expect.closeTo(45, 5)];

const server = setUpServer();

async function enterSighting(fix = HOME, units = 'metric') {
  const phone = await launchPhone(server, { plan: 'pro', units });
  await phone.moveTo(fix);
  await pressButton('Remote Marker');
  await typeText('Range', '500');
  await typeText('Bearing', '90');
  return phone;
}

it.each([
  ['a free', { plan: 'free' }],
  ['an expired', { plan: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' }],
])('offers %s account the upgrade instead of the tool', async (_, planStatus) => {
  await launchPhone(server, planStatus);

  await pressButton('Remote Marker');

  expect(await screen.findByText(/^Range a distant spot/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Range', { includeHiddenElements: true })).toBeNull();
});

describe('the preview', () => {
  it('draws the sight line from the fix to the target', async () => {
    await enterSighting();

    expect(getSourceData('preview-sighting-line').coordinates).toEqual([[-110, 45], TARGET]);
    expect(getSourceData('preview-target').coordinates).toEqual(TARGET);
  });

  it('draws and states an error of 44 m from the compass plus 6 m from GPS and range', async () => {
    await enterSighting();

    expect(getSourceData('preview-sighting-region').type).toBe('Polygon');
    expect(screen.getByText('500 m E, within 50 m left or right')).toBeOnTheScreen();
  });

  it('warns about a GPS accuracy worse than 15 m', async () => {
    await enterSighting({ ...HOME, accuracyM: 16 });

    expect(screen.getByText('Weak GPS. The marker could be 16 m off.')).toBeOnTheScreen();
  });

  it('survives a tap on the map', async () => {
    await enterSighting();

    await pressMap(HOME);

    expect(screen.getByLabelText('Range')).toHaveDisplayValue('500');
  });
});

describe('saving', () => {
  it('stores the source, the true bearing and the slope range in metres', async () => {
    const phone = await enterSighting(HOME, 'imperial');
    await typeText('Inclination', '-20');

    await pressButton('Save');

    expect(phone.getRecords('marker')).toMatchObject([
      { kind: 'rangefinder', sourceLat: 45, sourceLon: -110, rangeM: 457.2, bearingDeg: 90 },
    ]);
  });

  it('adds the declination, about 10° east here, to a magnetic compass bearing', async () => {
    const phone = await enterSighting();
    await chooseOption('Magnetic');
    phone.device.compassSensors.setMagneticHeading(200);
    await pressButton('Use compass');

    await pressButton('Save');

    expect(phone.getRecords('marker')[0].bearingDeg).toBeCloseTo(210, -1);
  });

  it('offers Navigate, which keeps the error region on the map', async () => {
    await enterSighting();
    await pressButton('Save');

    await pressButton('Navigate');

    expect(getSourceData('navigation-target').coordinates).toEqual(TARGET);
    expect(getSourceData('saved-sighting-region').type).toBe('Polygon');
  });

  it.each([
    ['Range', '3001', 'Enter 1 to 3,000 m'],
    ['Bearing', '', 'Enter 0 to 360'],
  ])('is refused when %s is "%s"', async (label, text, expectedError) => {
    const phone = await enterSighting();
    await typeText(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(phone.getRecords('marker')).toEqual([]);
  });

  it('is disabled while the fix is out of date', async () => {
    const phone = await enterSighting();

    await phone.advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
