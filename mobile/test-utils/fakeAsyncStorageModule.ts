import { NativeModules } from 'react-native';

/** SQLite's limit before Android 12. */
const MAX_PARAMETER_COUNT = 999;

export const namedValuesByKey = new Map();
export const legacyValuesByKey = new Map();

function bindParameters(parameters) {
  if (parameters.length > MAX_PARAMETER_COUNT) throw new Error('too many SQL variables');
  return parameters;
}

// Follows `RNStorage` and `LegacyStorageModule` of AsyncStorage 3. Import it before the library.
NativeModules.RNAsyncStorage = {
  getKeys: async () => [...namedValuesByKey.keys()],
  getValues: async (_name, keys) =>
    bindParameters(keys).map((key) => ({ key, value: namedValuesByKey.get(key) ?? null })),
  async setValues(_name, entries) {
    for (const { key, value } of bindParameters(entries)) namedValuesByKey.set(key, value);
  },
  async removeValues(_name, keys) {
    for (const key of bindParameters(keys)) namedValuesByKey.delete(key);
  },
  legacy_getAllKeys: async () => [...legacyValuesByKey.keys()],
  legacy_multiGet: async (keys) =>
    bindParameters(keys).map((key) => [key, legacyValuesByKey.get(key) ?? null]),
  legacy_clear: async () => legacyValuesByKey.clear(),
};

beforeEach(() => {
  namedValuesByKey.clear();
  legacyValuesByKey.clear();
});
