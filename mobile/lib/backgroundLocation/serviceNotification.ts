import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { THEME_COLORS } from '@sidehill/core/theme';
import { Platform } from 'react-native';

const NOTIFICATION_ID = 'location';

/** Android's foreground service, without which it throttles background fixes. iOS needs none. */
export interface ServiceNotification {
  /** The service also runs without this permission, but its notification is then hidden. */
  requestPermission(): Promise<void>;
  /** Starts the service or changes its title. Android lets it start only in the foreground. */
  showNotification(title: string): Promise<void>;
  hideNotification(): Promise<void>;
}

export function createNativeServiceNotification(): ServiceNotification {
  if (Platform.OS !== 'android') {
    const skipCall = (): Promise<void> => Promise.resolve();
    return { requestPermission: skipCall, showNotification: skipCall, hideNotification: skipCall };
  }

  let finishServiceTask: (() => void) | undefined;
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishServiceTask = resolve;
      }),
  );
  // notifee requires a background handler, although a press only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async requestPermission() {
      await notifee.requestPermission();
    },
    showNotification,
    async hideNotification() {
      await notifee.stopForegroundService();
      finishServiceTask?.();
    },
  };
}

/** The notification is silent, and has no Stop action that a pocket could press. */
async function showNotification(title: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: 'Tracking and sharing',
    importance: AndroidImportance.LOW,
    vibration: false,
    lights: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      // plugins/withLocationService.js adds this drawable.
      smallIcon: 'notification_icon',
      color: THEME_COLORS.light.accent,
      pressAction: { id: 'default' },
    },
  });
}
