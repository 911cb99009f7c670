// @ts-check
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's default limit on Android is 6 MB, which about four years of records fill. */
const DATABASE_SIZE_MB = '512';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB
    );
    return gradleConfig;
  });
