import type React from 'react';

import {
  Button,
  Card,
  CardRows,
  DetailRow,
  LinkRow,
  MetricCard,
  MetricRow,
} from '@/components/common';
import { summarizeSideEffects } from '@/domain/medications/productCheckIns';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectMedicationCheckIns } from '@/store/selectors/medicationSelectors';
import { formatCount, formatInteger } from '@/utils/text';

import type { MedicationProps } from '../MedicationRow';

const VISIBLE_RATING_COUNT = 3;

/** The benefit ratings and the side-effect log, from the product check-ins of `medication`. */
export const CheckInSummary: React.FC<MedicationProps> = ({ medication }) => {
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormatter();
  const medicationId = medication.id;
  const checkIns = useAppSelector(state => selectMedicationCheckIns(state, medicationId));
  const ratedCheckIns = checkIns.filter(checkIn => checkIn.benefit !== null);
  const [latestRated] = ratedCheckIns;
  const sideEffects = summarizeSideEffects(checkIns);

  return (
    <>
      <MetricRow>
        <MetricCard
          label="Latest benefit"
          value={String(latestRated?.benefit ?? 'Not rated')}
          unit={latestRated && '/ 10'}
        />
        <MetricCard label="Side effects" value={formatInteger(sideEffects.length)} unit="logged" />
      </MetricRow>
      {checkIns.length > 0 && (
        <Card title="Benefit ratings">
          <CardRows>
            {ratedCheckIns.slice(0, VISIBLE_RATING_COUNT).map(({ id, benefit, date }) => (
              <DetailRow key={id} label={`${String(benefit)} of 10`} value={formatDate(date)} />
            ))}
          </CardRows>
          <LinkRow
            label={`See ${formatCount(checkIns.length, 'check-in')}`}
            onPress={() => navigation.navigate('MedicationCheckIns', { medicationId })}
          />
        </Card>
      )}
      {sideEffects.length > 0 && (
        <Card title="Side-effect log">
          <CardRows>
            {sideEffects.map(({ name, checkInCount, lastDate }) => (
              <DetailRow
                key={name}
                label={name}
                value={`${formatCount(checkInCount, 'time')}, last ${formatDate(lastDate)}`}
              />
            ))}
          </CardRows>
        </Card>
      )}
      <Button
        variant="secondary"
        icon="add"
        label="Product check-in"
        onPress={() => navigation.navigate('ProductCheckIn', { medicationId })}
      />
    </>
  );
};
