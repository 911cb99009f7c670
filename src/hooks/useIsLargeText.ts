import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { useServices } from './useServices';

const LARGE_TEXT_SCALE = 1.5;

/** iOS changes the text size of a running app, and reports it as a change of dimensions. */
function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the system text size is large enough that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  const { getFontScale } = useServices().systemSettings;
  return useSyncExternalStore(subscribeToDimensions, getFontScale) >= LARGE_TEXT_SCALE;
}
