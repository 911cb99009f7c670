import type React from 'react';
import { createContext, useCallback, useRef } from 'react';
import {
  ScrollView,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
  StyleSheet,
} from 'react-native';

import { SPACING } from '@/theme';

interface KeyboardAwareScrollViewProps extends React.PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  scrollViewRef?: React.RefObject<ScrollView | null>;
}

/** Reports the focused input, or null after a blur, to the nearest scroll view. */
export const InputFocusContext = createContext<((input: HostInstance | null) => void) | null>(null);

/** Leaves room below an input for its hint or error. */
const INPUT_MARGIN = SPACING.xxxl;

/** Keeps the focused input in view as the keyboard shrinks it, which iOS omits for multiline inputs. */
export const KeyboardAwareScrollView: React.FC<KeyboardAwareScrollViewProps> = ({
  style,
  contentStyle,
  scrollViewRef: parentRef,
  children,
}) => {
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = parentRef ?? ownRef;
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToInput = useCallback(
    (input: HostInstance | null) => {
      focusedInputRef.current = input;
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minimumOffset = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
        if (viewport.height > 0 && viewport.offset < minimumOffset) {
          scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
        }
      });
    },
    [scrollViewRef]
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToInput(focusedInputRef.current);
      }}
      style={style}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <InputFocusContext value={scrollToInput}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
