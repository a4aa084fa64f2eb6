import { calculateDestination } from '@sidehill/core/geodesy';
import { THEME_COLORS } from '@sidehill/core/theme';
import { act, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { getSourceData, longPressMap, pressFeature, pressMap } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { pressButton } from './support/user';

const server = setUpServer();

const EAST_500_M = { lat: 44.99999982355, lon: -109.99364084474 };

async function launchAtHome() {
  const phone = await launchPhone(server, { units: 'metric' });
  await phone.moveTo(HOME);
  return phone;
}

async function navigateEast() {
  const phone = await launchAtHome();
  await phone.createMarker({ ...EAST_500_M, name: 'Camp' });
  await pressFeature('markers');
  await pressButton('Navigate');
  return phone;
}

const moveNearTarget = (phone, distanceM) =>
  phone.moveTo(calculateDestination(EAST_500_M, distanceM, 270));
const getArrow = () =>
  screen
    .getByLabelText(/^Direction arrow/)
    .findAllByType(Path)
    .at(-1).props;

async function faceTrueHeading({ device, services }, headingDeg) {
  await act(async () => {
    device.compassSensors.setMagneticHeading(0);
    device.compassSensors.setMagneticHeading(
      headingDeg - services.heading.store.getState().declinationDeg,
    );
  });
}

describe('choosing a target', () => {
  it('shows the distance and bearing to a marker', async () => {
    await navigateEast();

    expect(screen.getByText('500 m')).toBeOnTheScreen();
    expect(screen.getByText('90° E true')).toBeOnTheScreen();
  });

  it('draws a line to a long-pressed position', async () => {
    await launchAtHome();

    await longPressMap({ lat: 45.01, lon: -110.02 });
    await pressButton('Navigate');

    expect(getSourceData('navigation-line').coordinates).toEqual([
      [-110, 45],
      [-110.02, 45.01],
    ]);
  });

  it('offers favourites from the toolbar', async () => {
    const phone = await launchAtHome();
    await phone.createRecord('favorite', { ...EAST_500_M, name: 'Basin', zoom: 14 });

    await pressButton('Navigate');
    await pressButton('Choose a marker or favourite');
    await pressButton(/Basin/);

    expect(await screen.findByText('90° E true')).toBeOnTheScreen();
  });
});

describe('on the way', () => {
  it('points the arrow at the target', async () => {
    const phone = await navigateEast();

    await faceTrueHeading(phone, 60);

    expect(getArrow().transform).toBe('rotate(30)');
  });

  it('uses the direction of travel without a compass', async () => {
    const phone = await navigateEast();

    await phone.moveTo({ ...HOME, speedMps: 1.2, courseDeg: 180 });

    expect(getArrow().transform).toBe('rotate(-90)');
  });

  it('shows no guidance from a stale fix', async () => {
    const phone = await navigateEast();

    await phone.advanceTime(60_000);

    expect(screen.getByText(/Waiting for GPS/)).toBeOnTheScreen();
  });

  it('keeps the distance on the Map after the sheet is closed', async () => {
    await navigateEast();

    await pressButton('Close');

    expect(screen.getByText('Camp · 500 m')).toBeOnTheScreen();
  });

  it('removes the line on End', async () => {
    await navigateEast();

    await pressButton('End');

    expect(getSourceData('navigation-line')).toBeUndefined();
  });
});

describe('heading lock', () => {
  it('freezes the bearing line', async () => {
    const phone = await navigateEast();

    await pressButton('Lock heading');
    await phone.moveTo({ lat: 45.003, lon: -110 });

    expect(getSourceData('navigation-line').coordinates[0]).toEqual([-110, 45]);
  });

  it('shows the deviation as the turn that corrects it', async () => {
    const phone = await navigateEast();

    await pressButton('Lock heading');
    await faceTrueHeading(phone, 115);

    expect(screen.getByText('Turn 25° left')).toBeOnTheScreen();
  });

  it('shows the deviation on the Compass too', async () => {
    const phone = await navigateEast();
    await pressButton('Lock heading');

    await pressButton('Compass');
    await faceTrueHeading(phone, 85);

    expect(screen.getByText('Locked on Camp · Turn 5° right')).toBeOnTheScreen();
  });

  it.each([
    { deviationDeg: 10, color: 'text' },
    { deviationDeg: 11, color: 'warningBorder' },
  ])(
    'fills the arrow with the $color colour at $deviationDeg°',
    async ({ deviationDeg, color }) => {
      const phone = await navigateEast();

      await pressButton('Lock heading');
      await faceTrueHeading(phone, 90 - deviationDeg);

      expect(getArrow().fill).toBe(THEME_COLORS.light[color]);
    },
  );
});

describe('arrival', () => {
  it('shows "Arrived" under 10 m', async () => {
    const phone = await navigateEast();

    await moveNearTarget(phone, 9);

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  it('vibrates once although the position drifts in and out', async () => {
    const phone = await navigateEast();

    for (const distanceM of [9, 12, 8]) await moveNearTarget(phone, distanceM);

    expect(phone.device.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });
});

describe('after a restart', () => {
  it('continues along the locked line', async () => {
    const phone = await navigateEast();
    await pressButton('Lock heading');

    await phone.restartApp();
    await moveNearTarget(phone, 200);

    expect(await screen.findByText('Camp · 200 m')).toBeOnTheScreen();
    expect(getSourceData('navigation-line').coordinates[0]).toEqual([-110, 45]);
  });

  it('does not continue a navigation that was ended', async () => {
    const phone = await navigateEast();
    await pressButton('End');

    await phone.restartApp();

    expect(getSourceData('navigation-target')).toBeUndefined();
  });
});

describe('while navigating', () => {
  it('follows a marker that is moved', async () => {
    await navigateEast();

    await pressFeature('markers');
    await pressButton('Move');
    await pressMap({ lat: 45.01, lon: -110 });
    await pressButton('Move here');

    expect(getSourceData('navigation-line').coordinates.at(-1)).toEqual([-110, 45.01]);
  });

  it('prompts for location on return from denying it in Settings', async () => {
    const phone = await navigateEast();
    await phone.setInForeground(false);

    phone.device.locationProvider.permission = 'denied';
    await phone.setInForeground(true);

    expect(await screen.findByText('Turn on location to use the GPS tools')).toBeOnTheScreen();
  });
});
