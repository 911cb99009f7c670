import type React from 'react';

import { CardSectionList, EmptyState, ListRow, Screen } from '@/components/common';
import { groupByMonth } from '@/components/medications/groupByMonth';
import { describeCheckIn } from '@/domain/checkIns/checkInText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRouteMedication } from '@/hooks/useRouteMedication';
import type { AppScreenProps } from '@/navigation/types';
import { selectMedicationCheckIns } from '@/store/selectors/medicationSelectors';
import { COLORS } from '@/theme';

const MedicationCheckInsScreen: React.FC<AppScreenProps<'MedicationCheckIns'>> = ({
  navigation,
  route,
}) => {
  const { medicationId } = route.params;
  const formatter = useDateFormatter();
  const checkIns = useAppSelector(state => selectMedicationCheckIns(state, medicationId));
  const medication = useRouteMedication(medicationId);
  if (!medication) return null;

  return (
    <Screen layout="list" title="Product check-ins" subtitle={medication.name}>
      <CardSectionList
        sections={groupByMonth(checkIns, formatter)}
        renderRow={checkIn => (
          <ListRow
            icon="pulse-outline"
            iconColor={COLORS.accent}
            title={formatter.formatShortDay(checkIn.date)}
            subtitle={describeCheckIn(checkIn).join('\n')}
            onPress={() => navigation.navigate('ProductCheckIn', { checkInId: checkIn.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="pulse-outline"
            title="No check-ins yet"
            hint="Rate the benefit and note any side effects."
            action={{
              label: 'Product check-in',
              onPress: () => navigation.navigate('ProductCheckIn', { medicationId }),
            }}
          />
        }
      />
    </Screen>
  );
};

export default MedicationCheckInsScreen;
