import type React from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { COLORS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { FieldFrame, INPUT_BOX_STYLE, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldFrameProps {
  placeholder?: string;
  /** Shows a button that removes the value. */
  onClear?: () => void;
}

interface FieldButtonProps extends PickerFieldProps {
  icon: IconName;
  valueText: string | null;
  onPress: () => void;
}

/** Looks like an input, and opens a picker or a sheet. */
export const FieldButton: React.FC<FieldButtonProps> = ({
  icon,
  valueText,
  placeholder = 'Choose',
  onPress,
  onClear,
  ...frameProps
}) => {
  // At 320 px a large "Perimenopause" only fits beside the icon in the smaller size.
  const textVariant = useIsLargeText() ? 'caption' : 'body';

  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        <Touchable
          label={`${frameProps.label}, ${valueText ?? placeholder}`}
          onPress={handlePress}
          style={[styles.row, styles.box, frameProps.error !== undefined && styles.invalid]}
        >
          <AppText variant={textVariant} tone={valueText === null ? 'secondary' : 'primary'}>
            {valueText ?? placeholder}
          </AppText>
          <Icon name={icon} size={18} />
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton icon="close" label={`Remove ${frameProps.label}`} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  box: { ...INPUT_BOX_STYLE, flex: 1, gap: 0, justifyContent: 'space-between' },
  invalid: { borderColor: COLORS.error },
});
