import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from '../secureTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

test('writes a token that stays readable while the phone is locked', async () => {
  await secureTokenStore.writeToken('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
