/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// With Node's `Buffer`, the package takes Expo's UTF-8-only `TextDecoder` for Node's own. Loading it
// without one selects the code that a phone runs.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return encoding;
});

// jest-expo builds a new native module for each request. With one instance per name, as on a phone,
// a test can give behavior to the module that a library holds.
const modulesCore = require('expo-modules-core');

const nativeModulesByName = {};
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const buildModule = modulesCore[functionName];
  modulesCore[functionName] = (name) => (nativeModulesByName[name] ??= buildModule(name));
}
Object.assign(globalThis.expo.modules, { NetworkCost: {}, WatchLink: {}, WearSession: {} });
