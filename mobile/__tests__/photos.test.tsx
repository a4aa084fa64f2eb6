import { screen } from '@testing-library/react-native';
import { emitCameraEvent, takePhoto } from './support/camera';
import { pressFeature, pressMap } from './support/map';
import { HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import { pressAlertButton, pressButton } from './support/user';

const IOS_EXIF = {
  GPSLatitude: 39.4,
  GPSLatitudeRef: 'N',
  GPSLongitude: 106.7,
  GPSLongitudeRef: 'W',
};

const server = setUpServer();

const listPhotoPaths = (phone) =>
  [...phone.device.files.contents.keys()].filter((path) => path.includes('/photos/'));

async function openPhotoTool(libraryExif) {
  const phone = await launchPhone(server);
  phone.device.photoDevice.libraryPhoto.exif = libraryExif;
  await phone.moveTo(HOME);
  await pressButton('Photo');
  return phone;
}

async function savePhotoMarker() {
  const phone = await openPhotoTool();
  await takePhoto();
  await pressButton('Save');
  return phone;
}

it('places a camera photo at the current fix', async () => {
  const phone = await savePhotoMarker();

  const [marker] = phone.getRecords('marker');
  expect(marker).toMatchObject({ ...HOME, kind: 'photo' });
  expect(phone.account.files.hasFile(marker.photoPath)).toBe(true);
});

it.each([
  [/^Photo location/, { lat: 39.4, lon: -106.7 }],
  [/^Current location/, HOME],
])('places a photo with EXIF GPS at the chosen %s', async (choice, expectedPosition) => {
  const phone = await openPhotoTool(IOS_EXIF);

  await pressButton('Library');
  await pressButton(choice);
  await pressButton('Save');

  expect(phone.getRecords('marker')).toMatchObject([expectedPosition]);
});

it('offers no photo location for EXIF GPS of 0, 0', async () => {
  await openPhotoTool({ GPSLatitude: 0, GPSLongitude: 0 });

  await pressButton('Library');

  expect(await screen.findByRole('heading', { name: 'New marker' })).toBeOnTheScreen();
});

it('lets the user place a photo on the map when there is no fix', async () => {
  const phone = await launchPhone(server);
  await pressButton('Photo');
  await takePhoto();

  await pressButton('Choose on the map');
  await pressMap({ lat: 45.01, lon: -110.02 });
  await pressButton('Place here');
  await pressButton('Save');

  expect(phone.getRecords('marker')).toMatchObject([
    { lat: 45.01, lon: -110.02, photoId: expect.any(String) },
  ]);
});

it('reports a full disk and stays on the camera', async () => {
  const phone = await openPhotoTool();
  phone.device.files.freeByteCount = 0;

  await takePhoto();

  expect(await screen.findByText(/Not enough space/)).toBeOnTheScreen();
});

it('disables the shutter until the camera is ready', async () => {
  await openPhotoTool();

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('takes a photo after retrying a camera that did not start', async () => {
  await openPhotoTool();
  await emitCameraEvent('onMountError', { message: 'In use by another app' });

  await pressButton('Try again');
  await takePhoto();

  expect(await screen.findByRole('heading', { name: 'New marker' })).toBeOnTheScreen();
});

it('starts the camera on return from allowing it in Settings', async () => {
  const phone = await launchPhone(server);
  phone.device.photoDevice.isCameraAllowed = false;
  await pressButton('Photo');
  await screen.findByText('The camera is off');

  await phone.setInForeground(false);
  phone.device.photoDevice.isCameraAllowed = true;
  await phone.setInForeground(true);

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('attaches a photo to an existing marker', async () => {
  const phone = await launchPhone(server);
  await phone.createMarker();
  await pressFeature('markers');
  await pressButton('Edit');

  await pressButton('Add photo');
  await takePhoto();
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressButton('Save');

  expect(phone.getRecords('marker')).toMatchObject([
    { name: 'Ridge', photoId: expect.any(String) },
  ]);
});

it('shows a photo full screen after the document directory has moved', async () => {
  const phone = await savePhotoMarker();
  phone.device.files.documentDirectoryUri = 'file:///moved';
  await phone.restartApp();

  await pressFeature('markers');
  await pressButton('View photo');

  const image = await screen.findByLabelText('Marker photo');
  expect(image.props.source.uri).toBe(`file:///moved/${listPhotoPaths(phone)[0]}`);
});

it('deletes the photo of a discarded marker at the next launch', async () => {
  const phone = await openPhotoTool();
  await takePhoto();
  await screen.findByText('New marker');
  await pressButton('Back');
  await pressAlertButton('Discard');

  await phone.restartApp();

  expect(listPhotoPaths(phone)).toEqual([]);
});
