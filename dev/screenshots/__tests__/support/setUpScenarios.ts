// Loaded before any test, because it registers an afterEach hook.
import '@/__tests__/support/phone';
import { Dimensions } from 'react-native';

const mockSettings = JSON.parse(process.env.SCREENSHOT_SETTINGS);
const window = { ...mockSettings.screen.size, scale: 2, fontScale: mockSettings.screen.fontScale };

Dimensions.set({ window, screen: window });

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => mockSettings.screen.insets,
}));
// FlashList positions its rows from native measurements, which do not exist here.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
  useFlashListContext: () => undefined,
}));
