import { HOME, launchPhone } from '@/__tests__/support/phone';
import { setUpServer } from '@/__tests__/support/server';
import { pressButton } from '@/__tests__/support/user';
import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureScreen } from './support/captureScreen';

const server = setUpServer({ hasMapData: true });

test('layers', async () => {
  const phone = await launchPhone(server);
  await phone.moveTo(HOME);
  await pressButton('Map style and layers');
  await captureScreen(phone, 'layers');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: -100 }]),
  );
  await captureScreen(phone, 'layers-legend', { isScrolledToEnd: true });
});
