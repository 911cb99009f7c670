import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Closes the screen once `isMissing` is true and the screen has focus. A screen that deletes its
 * own record relies on this and does not also call `goBack`.
 */
export function useCloseWhenMissing(isMissing: boolean): void {
  const navigation = useNavigation();
  // `useIsFocused` would re-render the whole screen each time another one opens over it.
  useFocusEffect(
    useCallback(() => {
      if (isMissing) navigation.goBack();
    }, [isMissing, navigation])
  );
}
