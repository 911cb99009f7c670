import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, RowContent, type IconName } from '@/components/common';
import { DOSE_STATUS_ICONS } from '@/components/medications/doseStatusIcons';
import { SnoozeButton } from '@/components/reminders/SnoozeButton';
import { isDoseAnswered } from '@/domain/doses/doseLog';
import { describeScheduledDose } from '@/domain/doses/doseText';
import type { ScheduledDose } from '@/domain/doses/schedule';
import { getNearestRegimen } from '@/domain/medications/regimens';
import type { LocalTime } from '@/domain/time/localDate';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordDose } from '@/hooks/useRecordDose';
import { selectMedicationById } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { selectLogOfDose } from '@/store/selectors/todaySelectors';
import { undoDose } from '@/store/thunks/doseThunks';
import { SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

interface DoseRowProps {
  dose: ScheduledDose;
}

function getTimeOfDayIcon(time: LocalTime): IconName {
  return time >= '05:00' && time < '18:00' ? 'sunny-outline' : 'moon-outline';
}

export const DoseRow: React.FC<DoseRowProps> = ({ dose }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const recordDose = useRecordDose();
  const medication = useAppSelector(state => selectMedicationById(state, dose.medicationId));
  const today = useAppSelector(selectToday);
  const log = useAppSelector(state => selectLogOfDose(state, dose));

  if (!medication) return null;
  const slot = { medicationIds: [medication.id], date: dose.date, time: dose.time };
  const doseLabel = joinParts(
    [medication.name, dose.date !== today && 'yesterday', `at ${formatter.formatTime(dose.time)}`],
    ' '
  );
  const isAnswered = isDoseAnswered(log);

  return (
    <View style={styles.row}>
      <RowContent
        {...(log ? DOSE_STATUS_ICONS[log.status] : { icon: getTimeOfDayIcon(dose.time) })}
        title={medication.name}
        subtitle={describeScheduledDose(
          dose,
          getNearestRegimen(medication, dose.date),
          log,
          formatter
        )}
        onTextPress={log && (() => navigation.navigate('DoseEdit', { doseLogId: log.id }))}
        trailing={
          log &&
          isAnswered && (
            <Button
              variant="text"
              label="Undo"
              accessibilityLabel={`Undo: ${doseLabel}`}
              onPress={() => void dispatch(undoDose(log))}
            />
          )
        }
      />
      {!isAnswered && (
        <ButtonRow>
          <Button
            label="Taken"
            accessibilityLabel={`Taken: ${doseLabel}`}
            onPress={() => recordDose(slot, 'taken')}
          />
          <Button
            variant="secondary"
            label="Skipped"
            accessibilityLabel={`Skipped: ${doseLabel}`}
            onPress={() => recordDose(slot, 'skipped')}
          />
          <SnoozeButton dose={dose} doseLabel={doseLabel} />
        </ButtonRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: SPACING.md },
});
