const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's 6 MB limit on AsyncStorage, which a few thousand finds would reach. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
