// @ts-check
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const copyAndroidResource = require('./copy-android-resource');

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `allowBackup="false"` no longer stops device transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config => {
  const configWithRules = copyAndroidResource(config, {
    sourcePath: 'plugins/data-extraction-rules.xml',
    resourcePath: 'xml/data_extraction_rules.xml',
  });
  return withAndroidManifest(configWithRules, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
