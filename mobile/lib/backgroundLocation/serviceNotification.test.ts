import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeServiceNotification } from './serviceNotification';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

afterEach(() => jest.restoreAllMocks());

describe('native service notification', () => {
  it('starts a foreground service of type location on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNativeServiceNotification().showNotification('Recording your track');

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    });
  });

  it('does not ask for the notification permission on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNativeServiceNotification().requestPermission();

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });
});
