import type { DeviceSecurity } from '@/services/security/DeviceSecurity';

interface FakeDeviceSecurity extends DeviceSecurity {
  isDeviceLockSet: boolean;
  /** The outcome of each prompt. */
  isOwnerPresent: boolean;
  promptCount: number;
  isSwitcherProtected: boolean;
}

export function createFakeDeviceSecurity(): FakeDeviceSecurity {
  const security: FakeDeviceSecurity = {
    isDeviceLockSet: true,
    isOwnerPresent: true,
    promptCount: 0,
    isSwitcherProtected: false,
    hasDeviceLock: () => Promise.resolve(security.isDeviceLockSet),
    authenticateOwner() {
      security.promptCount += 1;
      return Promise.resolve(security.isDeviceLockSet && security.isOwnerPresent);
    },
    setSwitcherProtection(isEnabled) {
      security.isSwitcherProtected = isEnabled;
      return Promise.resolve();
    },
  };
  return security;
}
