import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from './Dialogs';

export const alertDialogs: Dialogs = {
  showDialog: ({ title, message, cancelLabel, actions }) =>
    new Promise(resolve => {
      const handleCancel = () => resolve(null);
      const actionButtons = actions.map(({ label, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(label),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: handleCancel }, ...actionButtons],
        { cancelable: true, onDismiss: handleCancel }
      );
    }),
};
