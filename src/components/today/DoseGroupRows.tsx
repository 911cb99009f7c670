import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, CardRows } from '@/components/common';
import type { DoseGroup } from '@/domain/doses/dueDoses';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordDose } from '@/hooks/useRecordDose';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { selectAnsweredCount, selectLogOfDose } from '@/store/selectors/todaySelectors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

import { DoseRow } from './DoseRow';

/** The doses of one time. Today's taken doses state their own times, so they need no heading. */
export const DoseGroupRows: React.FC<DoseGroup> = ({ date, time, doses }) => {
  const { formatTime } = useDateFormatter();
  const recordDose = useRecordDose();
  const today = useAppSelector(selectToday);
  const unansweredCount = doses.length - useAppSelector(state => selectAnsweredCount(state, doses));
  const isEveryDoseTaken = useAppSelector(state =>
    doses.every(dose => selectLogOfDose(state, dose)?.status === 'taken')
  );
  const title = joinParts([date !== today && 'Yesterday', formatTime(time)], ', ');

  const handleTakeAll = () =>
    recordDose({ date, time, medicationIds: doses.map(dose => dose.medicationId) }, 'taken');

  return (
    <View style={styles.group}>
      {(!isEveryDoseTaken || date !== today) && (
        <View style={styles.header}>
          <AppText variant="strongLabel" tone="secondary" role="heading">
            {title}
          </AppText>
          {unansweredCount > 1 && (
            <Button
              variant="text"
              icon="checkmark-done"
              label="Take all"
              accessibilityLabel={`Take all: ${title}`}
              onPress={handleTakeAll}
            />
          )}
        </View>
      )}
      <CardRows>
        {doses.map(dose => (
          <DoseRow key={dose.medicationId} dose={dose} />
        ))}
      </CardRows>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
