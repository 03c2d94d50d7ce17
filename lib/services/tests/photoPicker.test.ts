import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { compressPhoto, devicePhotoPicker } from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///camera.heic', width: 4032, height: 3024 };
const picker = jest.mocked(ImagePicker);

function mockDecodedImage(size: { width: number; height: number }) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///resized.jpg' });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

beforeEach(jest.clearAllMocks);

it.each([
  ['a landscape photo by its width', { width: 4032, height: 3024 }, { width: 1280 }],
  ['a rotated photo by its upright height', { width: 3024, height: 4032 }, { height: 1280 }],
  ['a small photo to its own size', { width: 640, height: 480 }, { width: 640 }],
])('resizes %s', async (_description, decodedSize, expectedSize) => {
  const { resize } = mockDecodedImage(decodedSize);

  await compressPhoto(PHOTO);

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('converts a HEIC photo to JPEG', async () => {
  const { saveAsync } = mockDecodedImage(PHOTO);

  await compressPhoto(PHOTO);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('returns the photo from the camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await devicePhotoPicker.takePhoto()).toEqual({ status: 'picked', photo: PHOTO });
});

it('does not open the camera when the permission is refused', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

it.each([
  [true, false],
  [false, true],
])('with canAskAgain %s, reports the camera as denied: %s', async (canAskAgain, expected) => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await devicePhotoPicker.isCameraDenied()).toBe(expected);
});

it('recovers the photo that was taken while the app was killed', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await devicePhotoPicker.getPendingPhoto()).toEqual(PHOTO);
});
