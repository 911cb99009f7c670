import type { StackNavigationOptions } from '@react-navigation/stack';

import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Screens draw their own header. */
export function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'none' : undefined,
  };
}
