/** Replaces the native side of libraries that screens render. Their JavaScript still runs. */
import 'react-native-gesture-handler/jestSetup';
import { Image, NativeModules, View } from 'react-native';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config') },
}));
// The bundler turns this module into a native web view. dev/bundleChecks tests its page.
jest.mock('@/components/terrain3d/dom/TerrainView', () => 'TerrainWebView');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

const MAPLIBRE_MODULES = [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'Log',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];
for (const name of MAPLIBRE_MODULES) {
  NativeModules[`MLRN${name}Module`] = new Proxy(
    {},
    {
      get: (methods, methodName) =>
        (methods[methodName] ??= jest.fn(() => ({ remove: jest.fn() }))),
    },
  );
}

Image.resolveAssetSource = () => ({ uri: 'asset', scale: 1, width: 1, height: 1 });

// react-native-toast-notifications uses this deprecated export, which would warn in every file.
Object.defineProperty(require('react-native'), 'SafeAreaView', { value: View });
