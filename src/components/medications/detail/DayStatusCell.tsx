import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common';
import type { DayStatus } from '@/domain/doses/medicationLogs';
import { COLORS, RADII } from '@/theme';

interface DayStatusCellProps {
  status: DayStatus;
}

const ICONS: Record<DayStatus, IconName | null> = {
  taken: 'checkmark',
  partial: 'contrast',
  skipped: 'remove',
  missed: null,
  none: null,
};

/** A square as wide as its parent. Each status has its own mark, so colour is not needed. */
export const DayStatusCell: React.FC<DayStatusCellProps> = ({ status }) => {
  const icon = ICONS[status];
  return (
    <View style={[styles.cell, styles[status]]}>
      {icon && (
        <Icon name={icon} size={14} color={status === 'taken' ? COLORS.onAccent : COLORS.text} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
  taken: { backgroundColor: COLORS.accent },
  partial: { borderWidth: 1, borderColor: COLORS.accent },
  skipped: { borderWidth: 1, borderColor: COLORS.controlBorder },
  missed: { borderWidth: 1, borderColor: COLORS.controlBorder },
  none: { backgroundColor: COLORS.controlBorder, transform: [{ scale: 0.15 }] },
});
