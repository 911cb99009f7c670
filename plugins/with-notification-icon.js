// @ts-check
const copyAndroidResource = require('./copy-android-resource');

/**
 * Adds the monochrome drawable that reminders use as their small icon.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  copyAndroidResource(config, {
    sourcePath: 'assets/images/notification-icon.png',
    resourcePath: 'drawable-xxxhdpi/notification_icon.png',
  });
