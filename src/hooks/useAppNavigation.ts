import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackParamList } from '@/navigation/types';

/** Returns the navigation object of the current tab's stack. */
export function useAppNavigation(): StackNavigationProp<StackParamList> {
  return useNavigation();
}
