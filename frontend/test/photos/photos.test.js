import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import fc from 'fast-check';
import { resizePhoto, selectPhoto } from '../../src/services/photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Like the native module, the context applies each resize to the result of the last. */
function mockDecoder(decodedSize, { saveError } = {}) {
  let size = decodedSize;
  const saved = [];
  const sharedObjects = [];

  function createSharedObject(members) {
    sharedObjects.push({ ...members, release: jest.fn() });
    return sharedObjects.at(-1);
  }

  function resize({ width, height }) {
    const factor = width ? width / size.width : height / size.height;
    size = { width: Math.round(size.width * factor), height: Math.round(size.height * factor) };
  }

  async function renderAsync() {
    const renderedSize = size;
    async function saveAsync({ format }) {
      if (saveError) throw saveError;
      saved.push({ ...renderedSize, format });
      return { uri: 'file:///resized' };
    }
    return createSharedObject({ ...renderedSize, saveAsync });
  }

  ImageManipulator.manipulate
    .mockReset()
    .mockImplementation(() => createSharedObject({ resize, renderAsync }));
  const getReleaseCounts = () => sharedObjects.map(({ release }) => release.mock.calls.length);
  return { saved, getReleaseCounts };
}

const LANDSCAPE = { width: 4000, height: 3000 };
const ASSET = { uri: 'file:///original', mimeType: 'image/jpeg', ...LANDSCAPE };

test('any photo is decoded once and saved within 1280 px, whatever size the picker reports', async () => {
  const side = fc.integer({ min: 100, max: 9000 });
  const reporters = fc.constantFrom(
    (size) => size,
    ({ width, height }) => ({ width: height, height: width }),
    () => ({ width: 0, height: 0 }),
  );
  await fc.assert(
    fc.asyncProperty(side, side, reporters, async (width, height, reportSize) => {
      const { saved } = mockDecoder({ width, height });
      await resizePhoto({ ...ASSET, ...reportSize({ width, height }) });
      expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(1);
      const expectedLongSide = Math.min(1280, Math.max(width, height));
      expect(Math.max(saved[0].width, saved[0].height)).toBe(expectedLongSide);
    }),
    { seed: 1 },
  );
});

test('the context and its bitmap are released', async () => {
  const { getReleaseCounts } = mockDecoder(LANDSCAPE);
  expect(await resizePhoto(ASSET)).toBe('file:///resized');
  expect(getReleaseCounts()).toEqual([1, 1]);
});

test('they are released when saving fails too', async () => {
  const { getReleaseCounts } = mockDecoder(LANDSCAPE, { saveError: new Error('Disk full') });
  await expect(resizePhoto(ASSET)).rejects.toThrow('Disk full');
  expect(getReleaseCounts()).toEqual([1, 1]);
});

test.each([
  ['image/png', 'png'],
  ['image/webp', 'png'],
  ['image/heic', 'jpeg'],
  [undefined, 'jpeg'],
])(
  'a source of type %s is saved as %s, so that transparency survives',
  async (mimeType, format) => {
    const { saved } = mockDecoder(LANDSCAPE);
    await resizePhoto({ ...ASSET, mimeType });
    expect(saved).toMatchObject([{ format }]);
  },
);

test('a denied camera is reported without opening it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await selectPhoto('camera')).toEqual({ problem: 'cameraDenied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('cancelling the library is not a problem', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await selectPhoto('library')).toEqual({});
});
