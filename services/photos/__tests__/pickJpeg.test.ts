import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickJpeg } from '../pickJpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const manipulate = jest.mocked(ImageManipulator.manipulate);
const store = { getByteCount: jest.fn(), persist: async (uri) => `drafts/${uri}` };

/** The saved file's name records the size, the quality and the format. */
function createContext({ width, height }) {
  const saveAsync = async ({ compress, format }) => ({ uri: `${width}x${height}-q${compress}.${format}` });
  return {
    release() {},
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      return createContext({ width: width * scale, height: height * scale });
    },
  };
}

function mockPickedImage(width, height) {
  manipulate.mockImplementation(() => createContext({ width, height }));
}

beforeEach(() => {
  jest.resetAllMocks();
  const pickerResult = { canceled: false, assets: [{ uri: 'picked.heic' }] };
  picker.launchImageLibraryAsync.mockResolvedValue(pickerResult);
  picker.launchCameraAsync.mockResolvedValue(pickerResult);
  store.getByteCount.mockResolvedValue(500_000);
  mockPickedImage(800, 600);
});

it.each([
  [3200, 2400, '1600x1200'],
  [2400, 3200, '1200x1600'],
  [1600, 900, '1600x900'],
  [640, 480, '640x480'],
])('converts a %i by %i image to a %s JPEG', async (width, height, expectedSize) => {
  mockPickedImage(width, height);

  expect(await pickJpeg('library', store)).toEqual({
    type: 'picked',
    photo: { uri: `drafts/${expectedSize}-q0.8.jpeg` },
  });
});

it('lowers the quality until the file is within 2 MB', async () => {
  store.getByteCount.mockResolvedValueOnce(2_000_001);

  expect((await pickJpeg('library', store)).photo.uri).toContain('-q0.6');
});

it('rejects a photo that exceeds 2 MB at every quality', async () => {
  store.getByteCount.mockResolvedValue(2_000_001);

  await expect(pickJpeg('library', store)).rejects.toThrow('exceeds 2000000 bytes');
});

it('rejects a file that cannot be decoded', async () => {
  manipulate.mockReturnValue({
    release() {},
    renderAsync: () => Promise.reject(new Error('Could not load the image')),
  });

  await expect(pickJpeg('library', store)).rejects.toThrow('Could not load the image');
});

it('is cancelled when the picker closes without a photo', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickJpeg('library', store)).toEqual({ type: 'cancelled' });
});

it('opens the camera once its permission is granted', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  await pickJpeg('camera', store);

  expect(picker.launchCameraAsync).toHaveBeenCalled();
});

it('is denied without the camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickJpeg('camera', store)).toEqual({ type: 'denied' });
});
