import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeDeviceSecurity } from '../nativeDeviceSecurity';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

describe('nativeDeviceSecurity', () => {
  it.each([
    { level: SecurityLevel.NONE, expected: false },
    { level: SecurityLevel.SECRET, expected: true },
  ])('reports a device lock as $expected at security level $level', async ({ level, expected }) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

    await expect(nativeDeviceSecurity.hasDeviceLock()).resolves.toBe(expected);
  });

  it('reports a cancelled prompt as not authenticated', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

    await expect(nativeDeviceSecurity.authenticateOwner()).resolves.toBe(false);
  });

  it('uses only the switcher protection that the platform has', async () => {
    await nativeDeviceSecurity.setSwitcherProtection(true);

    expect({
      blurCalls: jest.mocked(enableAppSwitcherProtectionAsync).mock.calls,
      secureFlagCalls: jest.mocked(preventScreenCaptureAsync).mock.calls,
    }).toEqual(
      Platform.OS === 'ios'
        ? { blurCalls: [[1]], secureFlagCalls: [] }
        : { blurCalls: [], secureFlagCalls: [[]] }
    );
  });
});
