import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { secureTokenStore } from '../secureTokenStore';

/** The values of `SecureStoreAccessible.swift`. */
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED = 5;

const itemsByKey = new Map();

// Follows `SecureStoreModule.swift` on a locked phone.
installFakeModule('ExpoSecureStore', {
  async setValueWithKeyAsync(value, key, { keychainAccessible = WHEN_UNLOCKED }) {
    itemsByKey.set(key, { keychainAccessible, ...itemsByKey.get(key), value });
  },
  async getValueWithKeyAsync(key) {
    const item = itemsByKey.get(key);
    if (item?.keychainAccessible === WHEN_UNLOCKED) throw new Error('Interaction is not allowed');
    return item?.value ?? null;
  },
  deleteValueWithKeyAsync: async (key) => itemsByKey.delete(key),
});

beforeEach(() => itemsByKey.clear());

test('reads the token while the phone is locked', async () => {
  await secureTokenStore.writeToken('secret');

  expect(await secureTokenStore.readToken()).toBe('secret');
});

test('writes a token that a backup cannot carry to another phone', async () => {
  await secureTokenStore.writeToken('secret');

  expect([...itemsByKey.values()]).toMatchObject([
    { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
});

test('keeps the revocation queue when the token is deleted', async () => {
  await secureTokenStore.writeRevocationQueue(['ended']);

  await secureTokenStore.deleteToken();

  expect(await secureTokenStore.readRevocationQueue()).toEqual(['ended']);
});
