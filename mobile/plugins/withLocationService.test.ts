import { execFileSync } from 'node:child_process';
import path from 'node:path';

let nativeConfig;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, args, {
    cwd: path.join(__dirname, '..'),
    env,
    encoding: 'utf8',
  });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

describe('the generated native configuration', () => {
  it("gives notifee's service the type location", () => {
    expect(nativeConfig.android.manifest.manifest.application[0].service).toContainEqual({
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'location',
        'tools:replace': 'android:foregroundServiceType',
      },
    });
  });

  it.each(['FOREGROUND_SERVICE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'RECEIVE_BOOT_COMPLETED'])(
    'declares %s',
    (permission) => {
      expect(nativeConfig.android.manifest.manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${permission}` },
      });
    },
  );

  it('lets iOS deliver locations in the background', () => {
    expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toContain('location');
  });
});
