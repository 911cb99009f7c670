import type React from 'react';
import { shallowEqual } from 'react-redux';

import { AppText, Badge, Card, EmptyState, SectionHeader } from '@/components/common';
import { groupDosesByTime } from '@/domain/doses/dueDoses';
import type { ScheduledDose } from '@/domain/doses/schedule';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectMedications } from '@/store/selectors/recordSelectors';
import { selectAnsweredCount, selectDueDoses } from '@/store/selectors/todaySelectors';

import { DoseGroupCard } from './DoseGroupCard';

interface AnsweredCountProps {
  doses: readonly ScheduledDose[];
}

const AnsweredCount: React.FC<AnsweredCountProps> = ({ doses }) => {
  const answeredCount = useAppSelector(state => selectAnsweredCount(state, doses));
  return <Badge label={`${answeredCount} of ${doses.length}`} />;
};

export const DueDoses: React.FC = () => {
  const navigation = useAppNavigation();
  const hasMedications = useAppSelector(state => selectMedications(state).length > 0);
  const doses = useAppSelector(selectDueDoses, shallowEqual);

  return (
    <>
      <SectionHeader title="Doses">
        {doses.length > 0 && <AnsweredCount doses={doses} />}
      </SectionHeader>
      {groupDosesByTime(doses).map(group => (
        <DoseGroupCard key={`${group.date} ${group.time}`} {...group} />
      ))}
      {doses.length === 0 && (
        <Card>
          {hasMedications ? (
            <AppText variant="caption">No doses are scheduled for today.</AppText>
          ) : (
            <EmptyState
              icon="medkit-outline"
              title="Your doses will appear here"
              hint="Track a prescription, the pill, HRT or a supplement."
              action={{
                label: 'No medications yet — add one',
                onPress: () => navigation.navigate('MedicationEdit'),
              }}
            />
          )}
        </Card>
      )}
    </>
  );
};
