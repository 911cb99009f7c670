import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

export const deviceAppLifecycle: AppLifecycle = {
  getVersion: () => Constants.expoConfig?.version ?? '',
  subscribeToStatus(listener) {
    const subscription = AppState.addEventListener('change', status => {
      listener(status === 'active' || status === 'background' ? status : 'inactive');
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
  reloadApp: () => reloadAppAsync(),
};
