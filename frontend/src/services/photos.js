import { LIMITS } from '@askaround/common/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.85;
// JPEG would turn their transparent pixels black, so the API is left to choose a background.
const TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif', 'image/avif', 'image/svg+xml'];

/** Opens the `camera` or `library`. Resolves to `{asset}`, `{problem}`, or `{}` if cancelled. */
export async function selectPhoto(source) {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { problem: 'cameraDenied' };
    }
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: 'images' });
    return assets ? { asset: assets[0] } : {};
  } catch {
    return { problem: 'unreadable' };
  }
}

const isTooLarge = ({ width, height }) => Math.max(width, height) > LIMITS.photoSidePx;

const getTargetSize = ({ width, height }) =>
  width >= height ? { width: LIMITS.photoSidePx } : { height: LIMITS.photoSidePx };

/** Decodes a picker's `asset` once, and resolves to the URI of a copy within `photoSidePx`. */
export async function resizePhoto(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  // These hold native bitmaps, which the JavaScript garbage collector is slow to free.
  const sharedObjects = [context];

  async function renderWithinLimit(size) {
    if (isTooLarge(size)) context.resize(getTargetSize(size));
    const image = await context.renderAsync();
    sharedObjects.push(image);
    return image;
  }

  try {
    let image = await renderWithinLimit(asset);
    // A picker may report the size before EXIF rotation, or a size of 0.
    if (isTooLarge(image)) image = await renderWithinLimit(image);
    const format = TYPES_WITH_ALPHA.includes(asset.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const sharedObject of sharedObjects) sharedObject.release();
  }
}
