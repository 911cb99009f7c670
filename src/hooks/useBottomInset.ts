import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True above a tab bar or a pinned footer, which pads for the home bar itself. */
export const HasBottomBarContext = createContext(false);

/** Returns the padding that keeps content clear of the home bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(HasBottomBarContext) ? 0 : insets.bottom;
}
