import { expect, test } from 'vitest';

import { createCertificateChain } from '../../../dev/server/stores/certificateChain';
import { systemClock } from '../../time';
import { createStoreVerifiers, parseStoreSettings } from '../storeSettings';

const PRIVATE_KEY = '-----BEGIN PRIVATE KEY-----\\nkey';

function getEnabledStoreNames(environment) {
  const verifiers = createStoreVerifiers(parseStoreSettings(environment), systemClock);
  return verifiers.map(({ storeName }) => storeName);
}

test('switches off a store whose variables are missing or blank', () => {
  expect(getEnabledStoreNames({ APP_STORE_KEY_ID: ' ' })).toEqual([]);
});

test("ignores another tool's variable that has a store's prefix", () => {
  expect(getEnabledStoreNames({ APP_STORE_CONNECT_TEAM_ID: '123' })).toEqual([]);
});

test('names the missing variable of a partly configured store', () => {
  expect(() => parseStoreSettings({ APP_STORE_KEY_ID: 'key' })).toThrow(
    'APP_STORE_ROOT_CERTIFICATES',
  );
});

test('switches on the App Store', async () => {
  const { root } = await createCertificateChain();

  const storeNames = getEnabledStoreNames({
    APP_STORE_BUNDLE_ID: 'app.furrow.mobile',
    APP_STORE_APP_ID: '123',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: PRIVATE_KEY,
    APP_STORE_ROOT_CERTIFICATES: `${root.derBase64},\n${root.derBase64}`,
  });

  expect(storeNames).toEqual(['appStore']);
});

test('switches on Google Play', () => {
  const storeNames = getEnabledStoreNames({
    PLAY_STORE_PACKAGE_NAME: 'app.furrow.mobile',
    PLAY_STORE_CLIENT_EMAIL: 'billing@example.com',
    PLAY_STORE_PRIVATE_KEY: PRIVATE_KEY,
  });

  expect(storeNames).toEqual(['playStore']);
});
