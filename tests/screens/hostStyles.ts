import type { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';

/** Returns `property` from the nearest native view, at or above `element`, that sets it. */
export function findAncestorStyle(
  element: typeof screen.root | null,
  property: keyof ViewStyle
): unknown {
  if (!element) return undefined;
  const { style } = element.props as ViewProps;
  const value =
    typeof element.type === 'string' ? StyleSheet.flatten([style])[property] : undefined;
  return value ?? findAncestorStyle(element.parent, property);
}
