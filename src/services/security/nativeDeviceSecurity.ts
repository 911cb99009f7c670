import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceSecurity } from './DeviceSecurity';

const MAXIMUM_BLUR_INTENSITY = 1;

export const nativeDeviceSecurity: DeviceSecurity = {
  hasDeviceLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticateOwner() {
    const { success } = await authenticateAsync({ promptMessage: 'Unlock Perennial' });
    return success;
  },

  setSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
