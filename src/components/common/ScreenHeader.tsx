import { useNavigation } from '@react-navigation/native';
import type React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  /** `root` has a large title and no back button, and needs no navigator. */
  variant?: 'root' | 'pushed';
  title: string;
  subtitle?: string;
  actions?: React.ReactNode;
}

/** The header does not scroll, so its text grows less than the content's. */
const HEADER_MAX_FONT_SCALE = 1.15;

const BackButton: React.FC = () => {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
};

export const ScreenHeader: React.FC<ScreenHeaderProps> = ({
  variant = 'pushed',
  title,
  subtitle,
  actions,
}) => {
  const insets = useSafeAreaInsets();
  const isPushed = variant === 'pushed';
  const align = isPushed ? 'center' : undefined;

  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      {isPushed && <BackButton />}
      <View style={styles.titles}>
        <AppText
          variant={isPushed ? 'title' : 'largeTitle'}
          role="heading"
          align={align}
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant={isPushed ? 'caption' : 'body'}
            tone="secondary"
            align={align}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.actions, isPushed && styles.backButtonWidth]}>{actions}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.md },
  backButtonWidth: { minWidth: MIN_TOUCH_SIZE },
});
