const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const SERVICE_NAME = 'app.notifee.core.ForegroundService';
const ICON_PATH = path.join(__dirname, '../assets/notification-icon.png');
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.POST_NOTIFICATIONS',
  // expo-task-manager schedules persisted jobs, which crash the app without this permission.
  'android.permission.RECEIVE_BOOT_COMPLETED',
];

/** Replaces notifee's `shortService` type, which Android 14 stops after three minutes. */
function withServiceType(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });
}

function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/drawable-xxxhdpi',
      );
      await mkdir(directory, { recursive: true });
      await copyFile(ICON_PATH, path.join(directory, 'notification_icon.png'));
      return modConfig;
    },
  ]);
}

/** Configures the Android foreground service that track recording and live sharing run under. */
module.exports = function withLocationService(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    withServiceType,
    withNotificationIcon,
  ]);
};
