import type React from 'react';

import { Button, ButtonRow, ConfirmButton, IconButton, Screen } from '@/components/common';
import { AdherenceCard } from '@/components/medications/detail/AdherenceCard';
import { CheckInSummary } from '@/components/medications/detail/CheckInSummary';
import { DoseGridCard } from '@/components/medications/detail/DoseGridCard';
import { RegimensCard } from '@/components/medications/detail/RegimensCard';
import { ScheduleCard } from '@/components/medications/detail/ScheduleCard';
import { SupplyRow } from '@/components/medications/detail/SupplyRow';
import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { getFirstRegimen, isMedicationActive } from '@/domain/medications/regimens';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useRouteMedication } from '@/hooks/useRouteMedication';
import type { AppScreenProps } from '@/navigation/types';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { deleteMedication } from '@/store/thunks/medicationThunks';

const MedicationDetailScreen: React.FC<AppScreenProps<'MedicationDetail'>> = ({
  navigation,
  route,
}) => {
  const { medicationId } = route.params;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const medication = useRouteMedication(medicationId);
  if (!medication) return null;
  const isActive = isMedicationActive(medication, today);
  const hasStarted = getFirstRegimen(medication).startDate <= today;

  return (
    <Screen
      title={medication.name}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('MedicationEdit', { medicationId })}
        />
      }
    >
      {isActive && medication.remindersOn && <ReminderPermissionBanner />}
      <AdherenceCard medication={medication} />
      <ScheduleCard medication={medication} />
      <DoseGridCard medication={medication} />
      {isActive && <SupplyRow medication={medication} />}
      <RegimensCard medication={medication} />
      <CheckInSummary medication={medication} />
      <ButtonRow>
        {isActive && hasStarted && (
          <Button
            variant="secondary"
            label="Stop"
            onPress={() => navigation.navigate('MedicationStop', { medicationId })}
          />
        )}
        {!isActive && (
          <Button
            variant="secondary"
            label="Resume"
            onPress={() => navigation.navigate('RegimenEdit', { medicationId, mode: 'resume' })}
          />
        )}
        <ConfirmButton
          label="Delete"
          title={`Delete ${medication.name}?`}
          message="Its dose history and changes are deleted too. Your check-ins stay, with its name in the note."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteMedication(medication))}
        />
      </ButtonRow>
    </Screen>
  );
};

export default MedicationDetailScreen;
