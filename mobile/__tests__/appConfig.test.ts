import { execFileSync } from 'node:child_process';
import path from 'node:path';

let infoPlist;
let manifest;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, args, {
    cwd: path.join(__dirname, '..'),
    env,
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

const findByName = (elements, name) => elements.find(({ $ }) => $['android:name'] === name)?.$;
const findPermission = (name) =>
  findByName(manifest['uses-permission'], `android.permission.${name}`);

describe('the iOS project', () => {
  it.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s in its own words', (key) => {
    expect(infoPlist[key]).toMatch(/^Sidehill /);
  });

  it('does not ask for the microphone', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('receives location in the background', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  it('opens sidehill:// links', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'sidehill',
    );
  });
});

describe('the Android project', () => {
  it.each([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('holds %s on every Android version', (name) => {
    expect(findPermission(name)).toBeDefined();
    expect(findPermission(name)).not.toHaveProperty('android:maxSdkVersion');
    expect(findPermission(name)).not.toHaveProperty('tools:node');
  });

  it.each(['ACTIVITY_RECOGNITION', 'RECORD_AUDIO'])('removes %s, which libraries add', (name) => {
    expect(findPermission(name)).toHaveProperty('tools:node', 'remove');
  });

  it('runs its foreground service with the location type', () => {
    const service = findByName(
      manifest.application[0].service,
      'app.notifee.core.ForegroundService',
    );

    expect(service).toHaveProperty('android:foregroundServiceType', 'location');
  });

  it("keeps the user's data out of cloud backups", () => {
    expect(manifest.application[0].$).toHaveProperty('android:allowBackup', 'false');
  });
});
