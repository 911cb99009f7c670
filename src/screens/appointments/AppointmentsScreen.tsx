import type React from 'react';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { CardSectionList, EmptyState, IconButton, Screen } from '@/components/common';
import { SummaryLink } from '@/components/summary/SummaryLink';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAppointmentLists } from '@/store/selectors/appointmentSelectors';

const AppointmentsScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const { upcoming, past } = useAppSelector(selectAppointmentLists);
  const sections = [
    { key: 'Upcoming', data: upcoming },
    { key: 'Past', data: past },
  ];

  const handleAdd = () => navigation.navigate('AppointmentEdit');

  return (
    <Screen
      variant="root"
      layout="list"
      title="Appointments"
      actions={
        <IconButton variant="accent" icon="add" label="Add appointment" onPress={handleAdd} />
      }
    >
      <CardSectionList
        sections={sections}
        header={<SummaryLink />}
        renderRow={appointment => <AppointmentRow appointment={appointment} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title="No appointments yet"
            hint="Add one to gather your questions and the entries you want to bring up."
            action={{ label: 'Add an appointment', onPress: handleAdd }}
          />
        }
      />
    </Screen>
  );
};

export default AppointmentsScreen;
