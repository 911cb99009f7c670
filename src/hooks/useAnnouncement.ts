import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, each message interrupts the previous one, so only the last error is heard.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Speaks `message` through the screen reader when it appears, and when it or `repeatKey` changes. */
export function useAnnouncement(message: string | null | undefined, repeatKey?: unknown): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message, repeatKey]);
}
