import type React from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import {
  EmptyState,
  IconButton,
  Screen,
  SectionHeader,
  useContentInsets,
} from '@/components/common';
import { SummaryLink } from '@/components/summary/SummaryLink';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAppointmentLists } from '@/store/selectors/appointmentSelectors';
import { SPACING } from '@/theme';

const AppointmentsScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const contentInsets = useContentInsets();
  const { upcoming, past } = useAppSelector(selectAppointmentLists);
  const sections = [
    { key: 'Upcoming', data: upcoming },
    { key: 'Past', data: past },
  ].filter(section => section.data.length > 0);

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
      <SectionList
        sections={sections}
        keyExtractor={appointment => appointment.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentInsets}
        ListHeaderComponent={<SummaryLink />}
        ListHeaderComponentStyle={styles.cell}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title="No appointments yet"
            hint="Add one to gather your questions and the entries you want to bring up."
            action={{ label: 'Add an appointment', onPress: handleAdd }}
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.cell}>
            <SectionHeader title={section.key} />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <AppointmentRow appointment={item} />
          </View>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.md },
});

export default AppointmentsScreen;
