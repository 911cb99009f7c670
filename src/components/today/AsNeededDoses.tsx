import type React from 'react';

import {
  AppText,
  Card,
  CardRows,
  IconButton,
  RowContent,
  SectionHeader,
} from '@/components/common';
import { describeLastTaken } from '@/domain/doses/doseText';
import type { Medication } from '@/domain/medications/medication';
import { getNearestRegimen } from '@/domain/medications/regimens';
import { formatDose } from '@/domain/medications/regimenText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { selectToday } from '@/store/selectors/sessionSelectors';
import {
  selectAsNeededMedications,
  selectLastTakenAt,
  selectTakenCountIn24Hours,
} from '@/store/selectors/todaySelectors';
import { recordAsNeededDose } from '@/store/thunks/doseThunks';
import { formatCount } from '@/utils/text';

interface AsNeededRowProps {
  medication: Medication;
}

const AsNeededRow: React.FC<AsNeededRowProps> = ({ medication }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const lastTakenAt = useAppSelector(state => selectLastTakenAt(state, medication.id));
  const takenCount = useAppSelector(state => selectTakenCountIn24Hours(state, medication.id));
  const regimen = getNearestRegimen(medication, today);

  const handleTake = () => {
    haptics.playFeedback('success');
    void dispatch(recordAsNeededDose(medication.id, regimen.doseAmount));
  };

  return (
    <RowContent
      icon="hand-left-outline"
      title={`${medication.name}, ${formatDose(regimen)}`}
      subtitle={`${describeLastTaken(lastTakenAt, today, formatter)}\n${formatCount(takenCount, 'dose')} in 24 hours`}
      onTextPress={() => navigation.navigate('DoseHistory', { medicationId: medication.id })}
      trailing={
        <IconButton
          variant="accent"
          icon="add"
          label={`Taken now: ${medication.name}`}
          onPress={handleTake}
        />
      }
    />
  );
};

export const AsNeededDoses: React.FC = () => {
  const medications = useAppSelector(selectAsNeededMedications);
  if (medications.length === 0) return null;
  return (
    <>
      <SectionHeader title="As needed">
        <AppText variant="caption">Tap + to record a dose</AppText>
      </SectionHeader>
      <Card>
        <CardRows>
          {medications.map(medication => (
            <AsNeededRow key={medication.id} medication={medication} />
          ))}
        </CardRows>
      </Card>
    </>
  );
};
