import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, ScrollView, TextInput } from 'react-native';
import { getLastCameraStop, longPressMap, panMap, pressFeature, pressMap } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { shareWith, startProPhone, waitForDots } from './support/sharing';
import { startTracking, stopAndSaveTrack, walkRoute } from './support/tracking';
import {
  getLastAlert,
  openTab,
  pressAlertButton,
  pressBackButton,
  pressButton,
  typeText,
} from './support/user';

const server = setUpServer();

const reportHeight = (element, height) =>
  act(async () => fireEvent(element, 'layout', { nativeEvent: { layout: { height } } }));

describe('the selected position', () => {
  /** Launches a phone whose native map draws every position `screenY` points from the top. */
  async function launchWithProjection(screenY) {
    NativeModules.MLRNMapViewModule.project.mockResolvedValue([200, screenY]);
    const phone = await launchPhone(server, { plan: 'pro' });
    await panMap({ center: [-110, 45.02], zoom: 11 });
    return phone;
  }

  it.each([
    ['point', () => pressMap(HOME)],
    ['marker', () => pressFeature('markers')],
  ])('moves above the sheet that would cover a %s', async (_name, selectPosition) => {
    const phone = await launchWithProjection(700);
    await phone.createMarker();

    await selectPosition();

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45], zoom: 11 });
  });

  it('moves above the sheet that would cover the tapped part of a shape', async () => {
    const phone = await launchWithProjection(700);
    await phone.createRecord('shape', {
      name: 'Wallow',
      type: 'circle',
      coords: [[-110, 45]],
      radiusM: 500,
    });

    await pressFeature('shapes', { lat: 45.002, lon: -110 });

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45.002], zoom: 11 });
  });

  it('moves above the sheet that would cover the tapped part of a track', async () => {
    const phone = await launchWithProjection(700);
    await startTracking();
    await walkRoute(phone, 500);
    await stopAndSaveTrack();

    await pressFeature('tracks', { lat: 45.002, lon: -110 });

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45.002], zoom: 11 });
  });

  it('moves above the sheet that would cover a peer', async () => {
    const owner = await startProPhone(server);
    await shareWith(owner, [await launchWithProjection(700)]);
    await waitForDots([HOME]);

    await pressFeature('peers');

    expect(getLastCameraStop()).toMatchObject({ center: [-110, 45], zoom: 11 });
  });

  it('stays where it is if the sheet does not cover it', async () => {
    await launchWithProjection(200);

    await pressMap(HOME);

    expect(getLastCameraStop()).toBeUndefined();
  });

  it('keeps the zoom of a favourite that was opened from Saved', async () => {
    const phone = await launchWithProjection(700);
    await phone.createRecord('favorite', { ...HOME, name: 'Basin', zoom: 15 });
    await openTab('Saved');

    await pressButton(/Basin/);

    expect(getLastCameraStop()).toMatchObject({ zoom: 15 });
  });
});

describe.each([
  { button: 'Save this view as a favourite', field: 'Name', text: 'Basin' },
  { button: 'Remote Marker', field: 'Range', text: '425' },
  { button: 'Share', field: "Partner's e-mail", text: 'dana@example.com' },
])('text typed after "$button"', ({ button, field, text }) => {
  beforeEach(async () => {
    await launchPhone(server, { plan: 'pro' });
    await pressButton(button);
    await typeText(field, text);
  });

  it('survives a tap on the map', async () => {
    await pressMap(HOME);

    expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
  });

  it("makes Android's back button ask first", async () => {
    await pressBackButton();

    expect(getLastAlert().title).toBe('Discard your changes?');
    expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
  });

  it('is discarded once the user confirms', async () => {
    await pressButton('Close');

    await pressAlertButton('Discard');

    expect(screen.queryByLabelText(field)).toBeNull();
  });
});

it('keeps a tool open when a tap lands on the recording notice', async () => {
  await launchPhone(server);
  await pressButton('Track');
  await pressButton('Start');
  await pressButton('Close');
  await pressButton('Measure');

  await act(async () => fireEvent.press(screen.getByText(/^Recording/)));

  expect(screen.getByRole('heading', { name: 'Measure' })).toBeOnTheScreen();
});

it('adds no point to a drawing when a handle is held', async () => {
  await launchPhone(server);
  await pressButton('Measure');
  await pressMap(HOME);

  await longPressMap({ lat: 45.0001, lon: -110 });

  expect(screen.getAllByLabelText(/^Point \d/)).toHaveLength(1);
});

it("hides the Map's controls while a sheet leaves too little height for them", async () => {
  await launchPhone(server);
  await pressMap(HOME);

  await reportHeight(screen.getByTestId('map-controls'), 40);

  expect(screen.queryByRole('button', { name: 'Centre on me' })).toBeNull();
});

it('scrolls to the focused field when the keyboard shrinks a sheet', async () => {
  await launchPhone(server, { plan: 'pro' });
  await pressButton('Share');
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_content, onMeasured) => onMeasured(0, 324) });

  await reportHeight(screen.getByLabelText("Partner's e-mail"), 120);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300, animated: false });
});
