import type React from 'react';
import { shallowEqual } from 'react-redux';

import { Banner } from '@/components/common';
import type { Supply } from '@/domain/medications/supply';
import { describeRemainingSupply, describeRunOut } from '@/domain/medications/supplyText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectLowSupplies } from '@/store/selectors/medicationSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';

/** Recording the dose of another medication must not re-render the notices. */
function areSuppliesEqual(left: readonly Supply[], right: readonly Supply[]): boolean {
  return (
    left.length === right.length &&
    left.every((supply, index) => shallowEqual(supply, right[index]))
  );
}

export const LowSupplyNotices: React.FC = () => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const supplies = useAppSelector(selectLowSupplies, areSuppliesEqual);

  return supplies.map(supply => (
    <Banner
      key={supply.medication.id}
      variant="warning"
      icon="cube-outline"
      title={`${supply.medication.name}: ${describeRemainingSupply(supply, today)}`}
      message={describeRunOut(supply, today, formatter)}
      action={{
        label: 'Refill',
        onPress: () => navigation.navigate('SupplyEdit', { medicationId: supply.medication.id }),
      }}
    />
  ));
};
