const { copyFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');

const { Manifest, Permissions, Styles } = AndroidConfig;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
/** The activity's theme in the manifest, and the one that it switches to. Neither extends the other. */
const THEME_NAMES = ['Theme.App.SplashScreen', 'AppTheme'];

/** Runs before any view sees the event, so that no focused `ScrollView` can consume a turn. */
const ROTARY_OVERRIDE = `
  override fun dispatchGenericMotionEvent(event: android.view.MotionEvent): Boolean =
    app.furrow.wearsession.handleRotaryEvent(event) || super.dispatchGenericMotionEvent(event)
`;

/** Expo's activity hooks include none for motion events. */
function withRotaryInput(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ROTARY_OVERRIDE)) {
      modConfig.modResults.contents = contents.replace(/}\s*$/, `${ROTARY_OVERRIDE}}\n`);
    }
    return modConfig;
  });
}

function withWatchManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = [{ $: { 'android:name': 'android.hardware.type.watch' } }];

    const application = Manifest.getMainApplicationOrThrow(modConfig.modResults);
    Manifest.addMetaDataItemToMainApplication(
      application,
      'com.google.android.wearable.standalone',
      'false',
    );
    return modConfig;
  });
}

/** A sleeve that brushes the display must not close the app during a hunt. */
function withoutSwipeToDismiss(config) {
  return withAndroidStyles(config, (modConfig) => {
    for (const themeName of THEME_NAMES) {
      modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name: themeName },
        name: 'android:windowSwipeToDismiss',
        value: 'false',
      });
    }
    return modConfig;
  });
}

/** An app's resource overrides a library's, so this replaces watch-link's phone capability. */
function withWatchCapability(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await copyFile(
        path.join(projectRoot, 'plugins/wear.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/values/wear.xml'),
      );
      return modConfig;
    },
  ]);
}

/** Debug builds load their bundle from Metro. A release has no network access. */
function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
        Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
}

module.exports = function withWearOs(config) {
  return withPlugins(config, [
    withWatchManifest,
    withWatchCapability,
    withRotaryInput,
    withoutSwipeToDismiss,
    withDebugInternetPermission,
  ]);
};
