import { calculateDeclinationDeg } from '@sidehill/core/compass';
import { calculateBearingDeg, toPosition } from '@sidehill/core/geodesy';
import { act, screen } from '@testing-library/react-native';
import { getSourceData } from './support/map';
import { createSignedInPhone, HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseOption, openTab, pressButton, toggleSwitch } from './support/user';

const server = setUpServer();

const DISTURBED_SAMPLE = { up: { x: 0, y: 0, z: 1 }, fieldUt: { x: 60, y: 40, z: -50 } };

async function openCompass() {
  const phone = await launchPhone(server);
  await phone.moveTo(HOME);
  await pressButton('Compass');
  return phone;
}

const faceMagneticHeading = (phone, headingDeg) =>
  act(async () => phone.device.compassSensors.setMagneticHeading(headingDeg));

describe('Compass', () => {
  it('adds the declination for a true heading', async () => {
    const phone = await openCompass();

    await faceMagneticHeading(
      phone,
      90 - calculateDeclinationDeg(HOME, phone.device.clock.getNowMs()),
    );

    expect(screen.getByText('90° E')).toBeOnTheScreen();
  });

  it('shows the magnetic heading with the declination switched off', async () => {
    const phone = await openCompass();
    await faceMagneticHeading(phone, 45);

    await toggleSwitch('Correct for declination');

    expect(screen.getByText('45° NE')).toBeOnTheScreen();
  });

  it('labels the heading as magnetic while no position is known', async () => {
    const phone = await launchPhone(server);
    await pressButton('Compass');

    await faceMagneticHeading(phone, 45);

    expect(screen.getByText('Magnetic')).toBeOnTheScreen();
  });

  it.each([
    { format: 'Decimal', expectedText: '45.00000, -110.00000' },
    { format: 'MGRS', expectedText: '12T WQ 78815 83436' },
  ])('copies the coordinates as $format', async ({ format, expectedText }) => {
    const phone = await openCompass();

    await chooseOption(format);
    await pressButton('Copy coordinates');

    expect(phone.device.clipboard.copyText).toHaveBeenCalledWith(expectedText);
  });

  it('prompts for calibration in a disturbed field', async () => {
    const phone = await openCompass();

    await act(async () => phone.device.compassSensors.setSample(DISTURBED_SAMPLE));

    expect(screen.getByText(/Calibrate the compass/)).toBeOnTheScreen();
  });

  it('removes the prompt when the field is normal again', async () => {
    const phone = await openCompass();
    await act(async () => phone.device.compassSensors.setSample(DISTURBED_SAMPLE));

    await faceMagneticHeading(phone, 0);

    expect(screen.queryByText(/Calibrate the compass/)).toBeNull();
  });

  it('says so on a phone without a magnetometer', async () => {
    const phone = await createSignedInPhone(server);
    phone.device.compassSensors.hasMagnetometer = false;
    await phone.launchApp();

    await pressButton('Compass');

    expect(await screen.findByText('This phone has no compass sensor.')).toBeOnTheScreen();
  });
});

describe('the compass on the Map', () => {
  it('shows the heading', async () => {
    const phone = await launchPhone(server);

    await faceMagneticHeading(phone, 270);

    expect(screen.getByRole('button', { name: 'Compass' })).toHaveTextContent(/270° W/);
  });

  it('stops the sensors in the background', async () => {
    const phone = await launchPhone(server);

    await phone.setInForeground(false);

    expect(phone.device.compassSensors.isRunning()).toBe(false);
  });

  it('restarts the sensors on return to the foreground', async () => {
    const phone = await launchPhone(server);
    await phone.setInForeground(false);

    await phone.setInForeground(true);

    expect(phone.device.compassSensors.isRunning()).toBe(true);
  });

  it('stops the sensors on another tab', async () => {
    const phone = await launchPhone(server);

    await openTab('Saved');

    expect(phone.device.compassSensors.isRunning()).toBe(false);
  });
});

describe('the heading cone on the Map', () => {
  /** The declination at HOME is 10.5° east. */
  async function launchFacingEast() {
    const phone = await launchPhone(server);
    await phone.moveTo(HOME);
    await act(async () => phone.device.compassSensors.setMagneticHeading(80));
    return phone;
  }

  it('points along the true heading', async () => {
    await launchFacingEast();

    const arc = getSourceData('heading-cone').coordinates[0].slice(1, -1);
    const [leftDeg, rightDeg] = [arc[0], arc.at(-1)].map((lonLat) =>
      calculateBearingDeg(HOME, toPosition(lonLat)),
    );
    expect((leftDeg + rightDeg) / 2).toBeCloseTo(90);
  });

  it('is hidden while a magnet disturbs the compass', async () => {
    const phone = await launchFacingEast();

    await act(async () =>
      phone.device.compassSensors.setSample({
        up: { x: 0, y: 0, z: 1 },
        fieldUt: { x: 60, y: 40, z: -50 },
      }),
    );

    expect(getSourceData('heading-cone')).toBeUndefined();
  });
});
