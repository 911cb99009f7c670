import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  subtitle?: string;
  trailing?: React.ReactNode;
  /** Makes the text a control of its own, beside a control in `trailing`. */
  onTextPress?: () => void;
}

/** An icon disc, a title and one line of context. Large text takes the whole width. */
export const RowContent: React.FC<RowContentProps> = ({
  icon,
  iconColor = COLORS.lavender,
  title,
  subtitle,
  trailing,
  onTextPress,
}) => {
  const isLargeText = useIsLargeText();
  const disc = <IconDisc name={icon} color={iconColor} />;
  const lines = (
    <>
      <AppText variant="strong">{title}</AppText>
      {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
    </>
  );
  const textStyle = !isLargeText && styles.text;
  const text = onTextPress ? (
    <Touchable label={joinParts([title, subtitle], ', ')} onPress={onTextPress} style={textStyle}>
      {lines}
    </Touchable>
  ) : (
    <View style={textStyle}>{lines}</View>
  );
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        {disc}
        {!isLargeText && text}
        {trailing}
      </View>
      {isLargeText && text}
    </View>
  );
};

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
}

export const ListRow: React.FC<ListRowProps> = ({
  onPress,
  isDisabled,
  trailing = <Icon name="chevron-forward" size={18} />,
  ...contentProps
}) => (
  <Touchable
    label={joinParts([contentProps.title, contentProps.subtitle], ', ')}
    onPress={onPress}
    disabled={isDisabled}
  >
    <Card>
      <RowContent {...contentProps} trailing={trailing} />
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
