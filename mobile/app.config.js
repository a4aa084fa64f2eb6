const path = require('node:path');
const { version } = require('./package.json');

// Paths are absolute because dev/ reuses this config from another project root.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);
const notifeeRepositoryPath = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const BRAND_BACKGROUND_COLOR = '#0C0E0D';
const BACKGROUND_LOCATION_PURPOSE =
  'Sidehill keeps recording your track, and sharing your position with partners you choose, while the phone is in your pocket.';
const CAMERA_PURPOSE = "Sidehill uses the camera for photo markers and to scan a partner's marker.";

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Sidehill',
  slug: 'sidehill',
  scheme: 'sidehill',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: 'app.sidehill',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.sidehill',
    // Auto Backup would copy the user's spots to Google Drive without their choosing it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: '#AD5A33',
    },
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    require.resolve('./plugins/withLocationService'),
    require.resolve('./plugins/withoutMlKitTelemetry'),
    [
      'expo-build-properties',
      {
        // Expo's Gradle setup misses the Maven repository that notifee ships in its package.
        android: { extraMavenRepos: [notifeeRepositoryPath] },
        // Without the scene life cycle, an app built with Xcode 27 fails an assertion at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-font',
    'expo-sqlite',
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 160,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sidehill shows your position on the map, records your tracks and leads you to your markers.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: 'Sidehill uses the motion sensors for its compass.' }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sidehill attaches the photos you pick to your markers.',
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    // `neverForLocation` stays off: it would limit the location permissions to Android 11 and older.
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission: 'Sidehill uses Bluetooth to read ranges from your rangefinder.',
      },
    ],
  ],
};
