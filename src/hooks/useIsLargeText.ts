import { useServices } from './useServices';

const LARGE_TEXT_SCALE = 1.5;

/** Whether the system text size is large enough that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useServices().systemSettings.getFontScale() >= LARGE_TEXT_SCALE;
}
