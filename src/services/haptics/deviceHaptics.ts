import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './Haptics';

export const deviceHaptics: Haptics = {
  playFeedback(kind) {
    void (kind === 'success'
      ? notificationAsync(NotificationFeedbackType.Success)
      : selectionAsync());
  },
};
