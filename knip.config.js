// knip evaluates mobile/app.config.ts, which throws without these build variables.
process.env.API_URL ??= 'https://api.example.com';
process.env.MAPBOX_ACCESS_TOKEN ??= 'pk.lint';

/** The test runners are configured at the root, so knip does not find a workspace's tests. */
const TEST_FILES = '**/__tests__/*.test.{ts,tsx}';

module.exports = {
  // Loading a NativeWind Metro configuration empties the style cache of a running Metro.
  metro: false,
  ignoreExportsUsedInFile: { interface: true, type: true },
  rules: { cycles: 'error' },
  workspaces: {
    core: { entry: [TEST_FILES] },
    mobile: {
      entry: [TEST_FILES, '*.config.js', 'plugins/*.js'],
      // Jest mocks these dependencies of core and expo.
      ignoreDependencies: ['@exodus/bytes', 'expo-modules-core'],
    },
    wear: { entry: [TEST_FILES, 'plugins/*.js'] },
    server: {
      entry: [TEST_FILES, 'main.ts'],
      // Font files are resolved by a computed path.
      ignoreDependencies: ['@fontsource/.+'],
    },
    portal: { entry: [TEST_FILES] },
    dev: {
      entry: [
        TEST_FILES,
        '*.config.js',
        'benchmarks/{*.bench,runBenchmarkFile}.ts',
        'checks/*.check.ts',
        'scripts/{renderAppIcons,renderMapSprites,servePreviewBuild}.ts',
        'server/{main.ts,redirectHttps.cjs,load/floodProcess.ts}',
      ],
    },
    e2e: { entry: ['screenshots/*.*.ts'] },
  },
};
