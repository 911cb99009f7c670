import type React from 'react';

import { CardSectionList, EmptyState, IconButton, Screen } from '@/components/common';
import { MedicationRow } from '@/components/medications/MedicationRow';
import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import {
  selectActiveMedications,
  selectStoppedMedications,
} from '@/store/selectors/medicationSelectors';

const MedicationsScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const sections = [
    { key: 'Active', data: useAppSelector(selectActiveMedications) },
    { key: 'Stopped', data: useAppSelector(selectStoppedMedications) },
  ];
  const handleAdd = () => navigation.navigate('MedicationEdit');

  return (
    <Screen
      variant="root"
      layout="list"
      title="Medications"
      actions={
        <IconButton variant="accent" icon="add" label="Add medication" onPress={handleAdd} />
      }
    >
      <CardSectionList
        sections={sections}
        header={<ReminderPermissionBanner />}
        renderRow={medication => <MedicationRow medication={medication} />}
        emptyState={
          <EmptyState
            icon="medkit-outline"
            title="No medications yet"
            hint="Add what you take now, or something you took in the past."
            action={{ label: 'Add your first medication', onPress: handleAdd }}
          />
        }
      />
    </Screen>
  );
};

export default MedicationsScreen;
