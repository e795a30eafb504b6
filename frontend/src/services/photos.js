import { LIMITS } from '@askaround/common/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

async function shrink(uri) {
  // Measured after decoding, because a picker may report the size before rotation.
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  const longSide = image.width >= image.height ? 'width' : 'height';
  if (image[longSide] > LIMITS.photoSidePx) {
    image = await ImageManipulator.manipulate(uri)
      .resize({ [longSide]: LIMITS.photoSidePx })
      .renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

/** From the `camera` or `library`: `{uri}` of the resized photo, `{problem}`, or `{}` if cancelled. */
export async function pickPhoto(source) {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { problem: 'cameraDenied' };
    }
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: 'images' });
    return assets ? { uri: await shrink(assets[0].uri) } : {};
  } catch {
    return { problem: 'unreadable' };
  }
}
