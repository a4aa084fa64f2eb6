import { configure } from '@testing-library/react-native';
import { Alert, BackHandler, Dimensions } from 'react-native';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: WINDOW, screen: WINDOW });
// The default covers a cold transform cache. A lower FIND_TIMEOUT_MS makes a failing test end sooner.
configure({ asyncUtilTimeout: Number(process.env.FIND_TIMEOUT_MS ?? 90_000) });

beforeEach(() => {
  // Real HTTP responses update the screens outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation(jest.fn());
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(() => ({ remove: jest.fn() }));
});
