import { requireNativeModule } from 'expo';

/** Gives `members` to the native module under an Expo library. Its `emit` sends a native event. */
export function installFakeModule(name, members = {}) {
  const nativeModule = requireNativeModule(name);
  // jest-expo's stub hides the inherited method.
  delete nativeModule.addListener;
  return Object.assign(nativeModule, members);
}
