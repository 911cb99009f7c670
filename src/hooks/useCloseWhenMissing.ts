import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Closes the screen once `isMissing` is true and the screen has focus. A screen that deletes its
 * own record relies on this and does not also call `goBack`.
 */
export function useCloseWhenMissing(isMissing: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isMissing && isFocused) navigation.goBack();
  }, [isMissing, isFocused, navigation]);
}
