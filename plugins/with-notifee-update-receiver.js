// @ts-check
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RECEIVER_NAME = 'app.notifee.core.RebootBroadcastReceiver';
const UPDATE_ACTION_NAME = 'android.intent.action.MY_PACKAGE_REPLACED';

/**
 * Makes notifee restore its alarms after an app update, as it does after a reboot. The manifest
 * merger adds this intent filter to the ones that notifee declares for the receiver.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withNotifeeUpdateReceiver = config =>
  withAndroidManifest(config, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER_NAME),
      {
        $: { 'android:name': RECEIVER_NAME, 'android:exported': 'false' },
        'intent-filter': [{ action: [{ $: { 'android:name': UPDATE_ACTION_NAME } }] }],
      },
    ];
    return manifestConfig;
  });

module.exports = withNotifeeUpdateReceiver;
