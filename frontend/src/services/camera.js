// On a phone the permission has no `hasFault`: `onMountError` reports a hardware fault.
export { CameraView, useCameraPermissions } from 'expo-camera';
