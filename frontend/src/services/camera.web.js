import { prepareZXingModule } from 'barcode-detector';
import { createPermissionHook } from 'expo';
import { Asset } from 'expo-asset';
import { Camera } from 'expo-camera';

// Left alone, the QR decoder that expo-camera uses in browsers is fetched from a CDN.
const decoder = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { locateFile: () => decoder.uri } });

export { CameraView } from 'expo-camera';

/** Whether the camera is missing or broken. expo-camera reports both as a denied permission. */
async function detectCameraFault() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    return false;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
}

async function requestCameraPermission() {
  const permission = await Camera.requestCameraPermissionsAsync();
  return { ...permission, hasFault: permission.status === 'denied' && (await detectCameraFault()) };
}

/** expo-camera's hook, with `hasFault` in the result of a request. */
export const useCameraPermissions = createPermissionHook({
  getMethod: Camera.getCameraPermissionsAsync,
  requestMethod: requestCameraPermission,
});
