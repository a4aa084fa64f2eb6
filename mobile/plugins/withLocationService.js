const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withDangerousMod, withPlugins } = require('expo/config-plugins');
const withAndroidService = require('./withAndroidService');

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
  return withAndroidService(config, {
    name: 'app.notifee.core.ForegroundService',
    attributes: {
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    },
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
