import { setItemAsync } from 'expo-secure-store';
import { nativeSecureStorage } from '@/lib/storage/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  setItemAsync: jest.fn(),
}));

it('writes the token so that background sharing can read it on a locked iPhone', async () => {
  await nativeSecureStorage.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  });
});
