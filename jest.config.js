const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that publish ES modules or JSX, in addition to those that jest-expo transforms. */
const UNTRANSPILED_PACKAGES = ['@exodus', '@rnmapbox', 'geodesy', 'nativewind', 'uuid'];

/** Jest runs the code that imports React Native. Vitest runs the headless code. */
module.exports = {
  preset: 'jest-expo',
  testMatch: [
    '<rootDir>/(mobile|wear)/(adapters|components|hooks)/**/__tests__/*.test.ts?(x)',
    '<rootDir>/(mobile|wear|watch-link)/__tests__/*.test.ts?(x)',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./mobile/babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
  setupFiles: ['./mobile/jest.setup.js', './dev/raiseListenerLimit.ts'],
  // With an empty cache, the first render transforms the whole app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // Each screen suite loads the whole app, which adds up when one worker runs them all.
  workerIdleMemoryLimit: '2GB',
};
