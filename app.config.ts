import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.perennial.timeline';

const config: ExpoConfig = {
  name: 'Perennial',
  slug: 'perennial',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, allowBackup: false },
};

export default config;
