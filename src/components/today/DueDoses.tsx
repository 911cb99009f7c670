import type React from 'react';
import { shallowEqual } from 'react-redux';

import { AppText, Badge, Card, CardRows, EmptyState, SectionHeader } from '@/components/common';
import { listDoseGaps } from '@/domain/doses/doseGaps';
import { groupDosesByTime } from '@/domain/doses/dueDoses';
import type { ScheduledDose } from '@/domain/doses/schedule';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectMedications } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import {
  selectAnsweredCount,
  selectAsNeededMedications,
  selectDueDoses,
} from '@/store/selectors/todaySelectors';

import { DoseGapRow } from './DoseGapRow';
import { DoseGroupRows } from './DoseGroupRows';

interface AnsweredCountProps {
  doses: readonly ScheduledDose[];
}

const AnsweredCount: React.FC<AnsweredCountProps> = ({ doses }) => {
  const answeredCount = useAppSelector(state => selectAnsweredCount(state, doses));
  return <Badge label={`${answeredCount} of ${doses.length}`} />;
};

export const DueDoses: React.FC = () => {
  const navigation = useAppNavigation();
  const medications = useAppSelector(selectMedications);
  const today = useAppSelector(selectToday);
  const doses = useAppSelector(selectDueDoses, shallowEqual);
  const gaps = listDoseGaps(medications, today);
  const hasAsNeededMedications = useAppSelector(selectAsNeededMedications).length > 0;

  if (doses.length === 0 && gaps.length === 0 && hasAsNeededMedications) return null;
  return (
    <>
      <SectionHeader title="Doses">
        {doses.length > 0 && <AnsweredCount doses={doses} />}
      </SectionHeader>
      <Card>
        {medications.length === 0 ? (
          <EmptyState
            icon="medkit-outline"
            title="Your doses will appear here"
            hint="Track a prescription, the pill, HRT or a supplement."
            action={{
              label: 'No medications yet — add one',
              onPress: () => navigation.navigate('MedicationEdit'),
            }}
          />
        ) : (
          <CardRows>
            {doses.length === 0 && (
              <AppText variant="caption">No doses are scheduled for today.</AppText>
            )}
            {groupDosesByTime(doses).map(group => (
              <DoseGroupRows key={`${group.date} ${group.time}`} {...group} />
            ))}
            {gaps.map(gap => (
              <DoseGapRow key={gap.medication.id} {...gap} />
            ))}
          </CardRows>
        )}
      </Card>
    </>
  );
};
