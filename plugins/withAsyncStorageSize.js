const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Eight cached weeks of a 2,000-person plant exceed AsyncStorage's default of 6 MB on Android.
const DATABASE_SIZE_MB = '128';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    ),
  }));
};
