import { createHash } from 'node:crypto';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { appleIdentityProvider } from '../appleIdentityProvider';
import { createIdentityProviders } from '../createIdentityProviders';
import { ExpoAppleButton } from '../ExpoAppleButton';
import { createGoogleIdentityProvider } from '../googleIdentityProvider';

// The library reads its native module while it loads. The code is that of `RNGoogleSignin.mm`.
jest.mock('@react-native-google-signin/google-signin', () => {
  jest.requireActual('react-native').NativeModules.RNGoogleSignin = {
    getConstants: () => ({ SIGN_IN_CANCELLED: '-5' }),
    configure: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  };
  return jest.requireActual('@react-native-google-signin/google-signin');
});

const googleModule = NativeModules.RNGoogleSignin;
const { requestAsync } = installFakeModule('ExpoAppleAuthentication', { requestAsync: jest.fn() });
installFakeModule('ExpoCrypto', {
  randomUUID: () => 'abc',
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
});

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

describe('Apple', () => {
  beforeEach(() => {
    requestAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code', user: '1' });
  });

  test('gets the hexadecimal SHA-256 digest of the nonce', async () => {
    await appleIdentityProvider.requestProof();

    expect(requestAsync.mock.calls[0][0].nonce).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('puts the raw nonce in the proof', async () => {
    expect(await appleIdentityProvider.requestProof()).toEqual({
      provider: 'apple',
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: 'abc',
    });
  });

  test('resolves to null on cancellation', async () => {
    requestAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await appleIdentityProvider.requestProof()).toBeNull();
  });

  test('rejects on any other error', async () => {
    requestAsync.mockRejectedValue(new Error('Request failed'));

    await expect(appleIdentityProvider.requestProof()).rejects.toThrow('Request failed');
  });

  test('reports a press of the system button', () => {
    const onPress = jest.fn();
    render(<ExpoAppleButton height={52} onPress={onPress} />);

    fireEvent(screen.root, 'buttonPress');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Google', () => {
  const provider = createGoogleIdentityProvider('web-id', 'ios-id');

  beforeEach(() => {
    googleModule.signIn.mockResolvedValue({ idToken: 'jwt' });
  });

  test('resolves to the identity token', async () => {
    expect(await provider.requestProof()).toEqual({ provider: 'google', identityToken: 'jwt' });
  });

  test('leaves no Google session on the phone', async () => {
    await provider.requestProof();

    expect(googleModule.signOut).toHaveBeenCalledTimes(1);
  });

  test('resolves to null on cancellation', async () => {
    googleModule.signIn.mockRejectedValue(Object.assign(new Error(), { code: '-5' }));

    expect(await provider.requestProof()).toBeNull();
  });

  test('names the client id when no token is issued', async () => {
    googleModule.signIn.mockResolvedValue({ idToken: null });

    await expect(provider.requestProof()).rejects.toThrow('webClientId web-id');
  });
});

test.each([
  ['ios', { googleWebClientId: 'web-id', googleIosClientId: 'ios-id' }, ['apple', 'google']],
  ['ios', { googleWebClientId: 'web-id' }, ['apple']],
  ['android', { googleWebClientId: 'web-id' }, ['google']],
  ['android', {}, []],
])('on %s with %j offers %j', (platform, settings, expectedNames) => {
  Platform.OS = platform;

  expect(createIdentityProviders(settings).map(({ name }) => name)).toEqual(expectedNames);
});
