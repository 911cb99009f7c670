import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.perennial.timeline';
const BACKGROUND_COLOR = '#2B216C';

/** Added by the template or a library. DETECT_SCREEN_CAPTURE stays: expo-screen-capture needs it. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** A development build needs these to reach Metro. */
const NETWORK_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET'];

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const blockedPermissions = isDevelopmentBuild
  ? UNUSED_PERMISSIONS
  : [...UNUSED_PERMISSIONS, ...NETWORK_PERMISSIONS];

const config: ExpoConfig = {
  name: 'Perennial',
  slug: 'perennial',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map(name => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks Perennial when app lock is on.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 140,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    './plugins/with-data-extraction-rules',
    './plugins/with-notifee-repository',
    './plugins/with-notifee-update-receiver',
    './plugins/with-notification-icon',
    './plugins/with-storage-size',
  ],
};

export default config;
