import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/common';
import { FLOW_DESCRIPTIONS } from '@/domain/checkIns/checkInText';
import { SPACING } from '@/theme';

import { DAY_MARKS, FlowDisc } from './DayMarks';

const LEGEND_FLOWS = ['spotting', 'unspecified', 'heavy'] as const;

const LegendItem: React.FC<React.PropsWithChildren<{ label: string }>> = ({ label, children }) => (
  <View style={styles.item}>
    {children}
    <AppText variant="small" tone="secondary">
      {label}
    </AppText>
  </View>
);

/** Hidden from screen readers, because each day's label names its marks. */
export const CalendarLegend: React.FC = () => (
  <View aria-hidden style={styles.legend}>
    <View style={styles.row}>
      {LEGEND_FLOWS.map(flow => (
        <LegendItem key={flow} label={FLOW_DESCRIPTIONS[flow]}>
          <FlowDisc flow={flow} size={18} />
        </LegendItem>
      ))}
    </View>
    <View style={styles.row}>
      {DAY_MARKS.map(({ label, icon, color }) => (
        <LegendItem key={label} label={label}>
          <Icon name={icon} size={11} color={color} />
        </LegendItem>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  legend: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
