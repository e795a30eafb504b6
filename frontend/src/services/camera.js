export { CameraView, useCameraPermissions } from 'expo-camera';

/** On a phone the permission is independent of the hardware, and `onMountError` reports a fault. */
export const detectCameraFault = async () => false;
