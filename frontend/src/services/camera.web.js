import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

// Left alone, the QR decoder that expo-camera uses in browsers is fetched from a CDN.
const decoder = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { locateFile: () => decoder.uri } });

export { CameraView, useCameraPermissions } from 'expo-camera';

/** Whether the camera is missing or broken. expo-camera reports both as a denied permission. */
export async function detectCameraFault() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    return false;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
}
