import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref of a scroll view that returns to its top whenever `value` becomes non-null. */
export function useScrollToTopOnChange(value: unknown): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (value !== null) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [value]);
  return scrollViewRef;
}
