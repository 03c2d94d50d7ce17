import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';

import { updateConnection } from '@/lib/api/connection';
import { devicePhotoPicker } from '@/lib/services/photoPicker';

import { uploadPhoto } from '../data/uploadPhoto';

jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 640,
    height: 480,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///resized.jpg' }),
  };
  const context = { resize: () => context, renderAsync: async () => image };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

beforeAll(() => {
  // The phone's own classes, in place of Node's.
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  globalThis.FormData = installFormDataPatch(
    jest.requireActual('react-native/Libraries/Network/FormData').default,
  );
  globalThis.Request = class {
    signal = new AbortController().signal;
    constructor(url, { body }) {
      Object.assign(this, { url, body });
    }
  };
});

it("sends the resized file as a JPEG part that the phone's fetch can encode", async () => {
  updateConnection({ apiUrl: 'http://localhost', token: 'token' });
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(new Response('JPEG BYTES'))
    .mockResolvedValueOnce(Response.json({}));
  const photo = { uri: 'file:///camera.jpg', width: 640, height: 480 };

  await uploadPhoto(await devicePhotoPicker.createUploadPart(photo));

  const { body } = await convertFormDataAsync(fetchSpy.mock.lastCall[0].body, 'boundary');
  expect(new TextDecoder().decode(body).split('\r\n')).toEqual([
    '--boundary',
    'content-disposition: form-data; name="file"; filename="photo.jpg"',
    'content-type: image/jpeg',
    '',
    'JPEG BYTES',
    '--boundary--',
    '',
  ]);
});
