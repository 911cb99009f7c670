import type React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText, Card } from '@/components/common';
import { calculateAdherence } from '@/domain/doses/adherence';
import { useAppSelector } from '@/hooks/storeHooks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { ADHERENCE_DAY_COUNT, selectAdherenceLogs } from '@/store/selectors/medicationSelectors';
import { COLORS, SPACING } from '@/theme';

import type { MedicationProps } from '../MedicationRow';

const RING_SIZE = 92;
const RING_WIDTH = 11;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

const AdherenceRing: React.FC<{ percent: number }> = ({ percent }) => (
  <View style={styles.ring}>
    <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...CIRCLE_PROPS} stroke={COLORS.disc} />
      {percent > 0 && (
        <Circle
          {...CIRCLE_PROPS}
          stroke={COLORS.accent}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      )}
    </Svg>
    <AppText variant="heading">{percent}%</AppText>
  </View>
);

/** Hidden until a scheduled dose has a log. Large text does not fit the ring, so it has none. */
export const AdherenceCard: React.FC<MedicationProps> = ({ medication }) => {
  const isLargeText = useIsLargeText();
  const logs = useAppSelector(state => selectAdherenceLogs(state, medication.id));
  const { takenCount, skippedCount, missedCount, percent } = calculateAdherence(logs);
  if (percent === null) return null;

  return (
    <Card>
      <View accessible style={!isLargeText && styles.row}>
        {isLargeText ? (
          <AppText variant="metric">{percent}%</AppText>
        ) : (
          <AdherenceRing percent={percent} />
        )}
        <View style={!isLargeText && styles.text}>
          <AppText variant="strong">Adherence, last {ADHERENCE_DAY_COUNT} days</AppText>
          <AppText variant="caption">
            {takenCount} taken · {skippedCount} skipped · {missedCount} missed
          </AppText>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
