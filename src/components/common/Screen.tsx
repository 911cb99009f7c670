import type React from 'react';
import { createContext, useContext } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HasBottomBarContext, useBottomInset } from '@/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { COLORS, GUTTER, SPACING } from '@/theme';

import { GradientBackground } from './GradientBackground';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps, React.PropsWithChildren {
  /** `list` leaves scrolling and padding to a virtualised child; see `useContentInsets`. */
  layout?: 'scroll' | 'list';
  /** Pinned below the content and above the keyboard. */
  footer?: React.ReactNode;
  scrollViewRef?: React.RefObject<ScrollView | null>;
}

/** App-wide notices, drawn at the bottom of each screen's content. */
export const ScreenNoticesContext = createContext<React.ReactNode>(null);

/** Returns the `contentContainerStyle` that keeps content clear of the edges and the home bar. */
export function useContentInsets(): ViewStyle {
  return { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: useBottomInset() + SPACING.xl };
}

const ScrollingContent: React.FC<Pick<ScreenProps, 'scrollViewRef' | 'children'>> = props => (
  <KeyboardAwareScrollView
    {...props}
    style={styles.fill}
    contentStyle={[useContentInsets(), styles.content]}
  />
);

const ScreenFooter: React.FC<React.PropsWithChildren> = ({ children }) => {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{children}</View>
  );
};

export const Screen: React.FC<ScreenProps> = ({
  layout = 'scroll',
  footer,
  scrollViewRef,
  children,
  ...headerProps
}) => {
  const hasBottomBar = useContext(HasBottomBarContext) || Boolean(footer);
  const notices = useContext(ScreenNoticesContext);

  return (
    <GradientBackground>
      {/* Android is edge-to-edge and does not resize the window, so both systems need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...headerProps} />
        <HasBottomBarContext value={hasBottomBar}>
          <View style={styles.fill}>
            {layout === 'scroll' ? (
              <ScrollingContent scrollViewRef={scrollViewRef}>{children}</ScrollingContent>
            ) : (
              children
            )}
            {notices}
          </View>
        </HasBottomBarContext>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </GradientBackground>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: COLORS.surface,
  },
});
