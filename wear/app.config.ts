import type { ExpoConfig } from 'expo/config';

/** Google Play requires distinct version codes within one listing. The phone's stay below this. */
const VERSION_CODE_OFFSET = 1_000_000;
const BUILD_NUMBER = 1;
const WEAR_OS_3_API_LEVEL = 30;

const config: ExpoConfig = {
  name: 'Furrow',
  slug: 'furrow-wear',
  version: '1.0.0',
  platforms: ['android'],
  icon: '../mobile/assets/icon.png',
  android: {
    // The Data Layer connects only apps with the same application id and signing key.
    package: 'app.furrow.mobile',
    versionCode: VERSION_CODE_OFFSET + BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: '../mobile/assets/adaptive-icon.png',
      backgroundColor: '#060705',
    },
    // The outbox holds findspots.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Mods run in reverse order, and this one edits the theme that expo-splash-screen writes.
    './plugins/withWearOs',
    ['expo-build-properties', { android: { minSdkVersion: WEAR_OS_3_API_LEVEL } }],
    // Wear OS app quality guidelines require a 48 dp icon on black. The logo fills 49% of the image.
    [
      'expo-splash-screen',
      { image: '../mobile/assets/splash-icon.png', imageWidth: 98, backgroundColor: '#000000' },
    ],
  ],
};

export default config;
