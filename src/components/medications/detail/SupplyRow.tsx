import type React from 'react';

import { Button, Card, ListRow, RowContent } from '@/components/common';
import { describeRemainingSupply, describeRunOut } from '@/domain/medications/supplyText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectSupply } from '@/store/selectors/medicationSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';

import type { MedicationProps } from '../MedicationRow';

export const SupplyRow: React.FC<MedicationProps> = ({ medication }) => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const supply = useAppSelector(state => selectSupply(state, medication));
  const handleOpen = () => navigation.navigate('SupplyEdit', { medicationId: medication.id });

  if (!supply) {
    const subtitle = medication.supplyCount
      ? 'The unit changed. Count it again.'
      : 'See when it will run out';
    return (
      <ListRow icon="cube-outline" title="Track supply" subtitle={subtitle} onPress={handleOpen} />
    );
  }
  return (
    <Card>
      <RowContent
        icon="cube-outline"
        title={describeRemainingSupply(supply, today)}
        subtitle={describeRunOut(supply, today, formatter)}
        trailing={<Button variant="text" label="Refill" onPress={handleOpen} />}
      />
    </Card>
  );
};
