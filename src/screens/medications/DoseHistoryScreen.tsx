import type React from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardSectionList,
  DateField,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
} from '@/components/common';
import { DOSE_STATUS_ICONS } from '@/components/medications/doseStatusIcons';
import { groupByMonth } from '@/components/medications/groupByMonth';
import { MissedRunButton } from '@/components/medications/MissedRunButton';
import type { DoseLog } from '@/domain/doses/doseLog';
import { describeDoseLog, formatDoseTime } from '@/domain/doses/doseLogText';
import { listLatestLogs } from '@/domain/doses/medicationLogs';
import { indexMissedDoseRuns } from '@/domain/doses/missedDoseRuns';
import { MAXIMUM_DATE, type LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRouteMedication } from '@/hooks/useRouteMedication';
import type { AppScreenProps } from '@/navigation/types';
import { selectDoseLogs } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { SPACING } from '@/theme';

const PAGE_SIZE = 100;

const DoseHistoryScreen: React.FC<AppScreenProps<'DoseHistory'>> = ({ navigation, route }) => {
  const { medicationId } = route.params;
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const doseLogs = useAppSelector(selectDoseLogs);
  const medication = useRouteMedication(medicationId);
  const [toDate, setToDate] = useState<LocalDate | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const logs = useMemo(
    () => listLatestLogs(doseLogs, medicationId, toDate ?? MAXIMUM_DATE, limit),
    [doseLogs, medicationId, toDate, limit]
  );
  if (!medication) return null;
  const missedRuns = indexMissedDoseRuns(logs);
  const handleAdd = () => navigation.navigate('DoseAdd', { medicationId });

  const renderRow = (log: DoseLog) => {
    const missedRun = missedRuns.get(log.id);
    return (
      <View style={styles.row}>
        {missedRun && <MissedRunButton run={missedRun} />}
        <ListRow
          {...DOSE_STATUS_ICONS[log.status]}
          title={formatDoseTime(log, formatter)}
          subtitle={describeDoseLog(log, medication, formatter)}
          trailing={null}
          onPress={() => navigation.navigate('DoseEdit', { doseLogId: log.id })}
        />
      </View>
    );
  };

  return (
    <Screen
      layout="list"
      title="Dose history"
      subtitle={medication.name}
      actions={<IconButton variant="accent" icon="add" label="Add a dose" onPress={handleAdd} />}
    >
      <CardSectionList
        sections={groupByMonth(logs, formatter)}
        onEndReached={() => setLimit(logs.length + PAGE_SIZE)}
        header={
          logs.length > 0 || toDate !== null ? (
            <DateField
              label="Go back to"
              placeholder="Choose a day"
              value={toDate}
              maximumDate={today}
              onChange={setToDate}
              onClear={() => setToDate(null)}
            />
          ) : undefined
        }
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={toDate ? 'No doses recorded by that day' : 'No doses recorded yet'}
            hint="Doses you record on Today appear here."
            action={{ label: 'Add a past dose', onPress: handleAdd }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { gap: SPACING.md },
});

export default DoseHistoryScreen;
