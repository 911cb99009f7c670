import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Touchable } from '@/components/common';
import { DOSE_STATUS_LABELS } from '@/domain/doses/doseLogText';
import { listDayStatuses, type DayStatus } from '@/domain/doses/medicationLogs';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAdherenceLogs, selectAdherenceRange } from '@/store/selectors/medicationSelectors';
import { SPACING } from '@/theme';

import type { MedicationProps } from '../MedicationRow';

import { DayStatusCell } from './DayStatusCell';

const LEGEND: { status: DayStatus; label: string }[] = [
  { status: 'taken', label: DOSE_STATUS_LABELS.taken },
  { status: 'partial', label: 'Some taken' },
  { status: 'skipped', label: DOSE_STATUS_LABELS.skipped },
  { status: 'missed', label: DOSE_STATUS_LABELS.missed },
  { status: 'none', label: 'No record' },
];
const CELL_PADDING = 3;

export const DoseGridCard: React.FC<MedicationProps> = ({ medication }) => {
  const navigation = useAppNavigation();
  const logs = useAppSelector(state => selectAdherenceLogs(state, medication.id));
  const days = listDayStatuses(logs, useAppSelector(selectAdherenceRange));
  const takenDayCount = days.filter(({ status }) => ['taken', 'partial'].includes(status)).length;
  const summary =
    logs.length === 0
      ? `No doses recorded in the last ${days.length} days`
      : `Taken on ${takenDayCount} of the last ${days.length} days`;

  return (
    <Touchable
      label={`Dose history, ${summary}`}
      onPress={() => navigation.navigate('DoseHistory', { medicationId: medication.id })}
    >
      <Card>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="strong">Dose history</AppText>
            <AppText variant="caption">{summary}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
        {logs.length > 0 && (
          <>
            <View style={styles.grid}>
              {days.map(({ date, status }) => (
                <View key={date} style={styles.gridCell}>
                  <DayStatusCell status={status} />
                </View>
              ))}
            </View>
            <View style={styles.legend}>
              {LEGEND.filter(({ status }) => days.some(day => day.status === status)).map(
                ({ status, label }) => (
                  <View key={status} style={styles.legendItem}>
                    <View style={styles.legendCell}>
                      <DayStatusCell status={status} />
                    </View>
                    <AppText variant="small" tone="secondary">
                      {label}
                    </AppText>
                  </View>
                )
              )}
            </View>
          </>
        )}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Just under a tenth, so that pixel rounding cannot wrap the tenth cell.
  gridCell: { width: '9.99%', padding: CELL_PADDING },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendCell: { width: 20 },
});
