import { ImageManipulator } from 'expo-image-manipulator';
import { nativePhotoDevice } from './photoDevice';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    bytes: async () => new Uint8Array(),
    delete: () => mockDeleteFile(uri),
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockManipulatorContext(size) {
  const image = { ...size, saveAsync: async () => ({ uri: 'resized.jpg' }), release: jest.fn() };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [{ width: 4032, height: 3024 }, 2048],
  [{ width: 3024, height: 4032 }, 1536],
  [{ width: 800, height: 600 }, 800],
])('resizes a photo of %j to a width of %d', async (size, expectedWidth) => {
  const context = mockManipulatorContext(size);

  await nativePhotoDevice.encodeForStorage('original.jpg');

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('deletes both temporary files of a photo', async () => {
  mockManipulatorContext({ width: 800, height: 600 });

  await nativePhotoDevice.encodeForStorage('original.jpg');

  expect(mockDeleteFile.mock.calls.flat()).toEqual(['resized.jpg', 'original.jpg']);
});
