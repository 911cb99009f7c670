import type React from 'react';
import { View } from 'react-native';

import { AppText, Card, CardRows } from '@/components/common';
import { getCoveredRange, type ApproximateDate } from '@/domain/timeline/approximateDate';
import { listMedicationUsages } from '@/domain/timeline/medicationUsage';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectDoseLogs, selectMedications } from '@/store/selectors/recordSelectors';

interface MedicationUsageCardProps {
  date: ApproximateDate;
}

export const MedicationUsageCard: React.FC<MedicationUsageCardProps> = ({ date }) => {
  const formatter = useDateFormatter();
  const medications = useAppSelector(selectMedications);
  const doseLogs = useAppSelector(selectDoseLogs);
  const usages = listMedicationUsages({ medications, doseLogs }, getCoveredRange(date), formatter);

  return (
    <Card title={`What you were taking that ${date.datePrecision}`}>
      {usages.length === 0 && <AppText variant="caption">No medication recorded.</AppText>}
      <CardRows>
        {usages.map(({ medicationId, name, lines }) => (
          <View key={medicationId} accessible>
            <AppText variant="button">{name}</AppText>
            <AppText variant="caption">{lines.join('\n')}</AppText>
          </View>
        ))}
      </CardRows>
    </Card>
  );
};
