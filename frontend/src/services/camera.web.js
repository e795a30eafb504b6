import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

// Left alone, the QR decoder that expo-camera uses in browsers is fetched from a CDN.
const decoder = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { locateFile: () => decoder.uri } });

export { CameraView, useCameraPermissions } from 'expo-camera';
