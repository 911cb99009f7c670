export interface DeviceSecurity {
  /** Whether the phone has a passcode, pattern or biometric lock. */
  hasDeviceLock: () => Promise<boolean>;
  /** Shows the system prompt, with the passcode as fallback. Resolves to true on success. */
  authenticateOwner: () => Promise<boolean>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
