const { checkReleaseSettings } = require('./scripts/checkReleaseSettings.cjs');
const { appId: APP_ID } = require('./src/constants/appId.json');

checkReleaseSettings(process);

const TEAL = '#0D6B63';
const CAMERA = 'Askaround uses the camera to take photos and to scan handoff codes.';

module.exports = {
  name: 'Askaround',
  slug: 'askaround',
  version: '1.1.0',
  // Google sends people back to the app's id after they sign in.
  scheme: ['askaround', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { fr: './assets/permissions.fr.json' },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // A backup would copy the sign-in token to another device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: TEAL },
    // Libraries ask for these, but the app uses none of them.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/favicon.png', themeColor: TEAL },
  plugins: [
    // Without the scene lifecycle, an app built with the iOS 27 SDK exits at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: TEAL }],
    [
      'expo-camera',
      { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission:
          'Askaround uses the photos that you choose in listings, requests and chats.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Askaround uses your position to show the closest sellers first.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission:
          'Askaround never reads motion data. Its location library can, so Apple requires this text.',
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: TEAL }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-iap',
    'expo-web-browser',
  ],
};
