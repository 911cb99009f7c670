import type React from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '@/domain/calendar/calendarMonth';
import { COLORS, RADII } from '@/theme';

/** Each mark has its own shape, so none depends on colour. */
export const DAY_MARKS = [
  { field: 'hasCheckIn', label: 'Check-in', icon: 'ellipse', color: COLORS.accent },
  { field: 'hasSymptoms', label: 'Symptoms', icon: 'triangle', color: COLORS.lavender },
  { field: 'hasEntry', label: 'Timeline entry', icon: 'square-sharp', color: COLORS.amber },
] as const;

interface FlowDiscProps extends React.PropsWithChildren {
  flow: CalendarDay['flow'];
  size: number;
}

/** A dashed ring for spotting, a disc for bleeding, and a disc inside a ring for heavy flow. */
export const FlowDisc: React.FC<FlowDiscProps> = ({ flow, size, children }) => (
  <View
    style={[
      styles.ring,
      { width: size, height: size },
      flow === 'spotting' && styles.spottingRing,
      flow === 'heavy' && styles.heavyRing,
    ]}
  >
    {flow !== null && flow !== 'spotting' && <View style={styles.disc} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  spottingRing: { borderColor: COLORS.rose, borderStyle: 'dashed' },
  heavyRing: { borderColor: COLORS.rose },
  disc: { position: 'absolute', inset: 2, borderRadius: RADII.pill, backgroundColor: COLORS.rose },
});
