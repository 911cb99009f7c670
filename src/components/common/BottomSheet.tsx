import type React from 'react';
import { useContext } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { COLORS, COMPACT_MAX_FONT_SCALE, GUTTER, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Coverable, CoverContext } from './Coverable';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

interface BottomSheetProps extends React.PropsWithChildren {
  title: string;
  /** For a sheet that starts with a text input, which then sits above any keyboard. */
  isFullHeight?: boolean;
  onClose: () => void;
}

/** Open while it is mounted. */
export const BottomSheet: React.FC<BottomSheetProps> = ({
  title,
  isFullHeight = false,
  onClose,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isCovered = useContext(CoverContext) !== null;

  const handleBackPress = () => {
    if (!isCovered) onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={handleBackPress}
    >
      <Coverable>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onClose}
            style={[!isFullHeight && styles.expanded, { minHeight: insets.top + SPACING.xl }]}
          />
          <View
            style={[styles.sheet, isFullHeight && styles.expanded]}
            onAccessibilityEscape={onClose}
          >
            <View style={styles.header}>
              <AppText
                variant="heading"
                role="heading"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <KeyboardAwareScrollView
              contentStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              {children}
            </KeyboardAwareScrollView>
          </View>
        </KeyboardAvoidingView>
      </Coverable>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  expanded: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: COLORS.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.lg,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
});
