import type React from 'react';

import { IconButton } from '@/components/common';
import { getEventSubject } from '@/domain/timeline/eventSubject';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectEntrySources } from '@/store/selectors/timelineSelectors';

interface EditEntryButtonProps {
  event: TimelineEvent;
}

/** Opens the screen that edits the subject of `event`. */
export const EditEntryButton: React.FC<EditEntryButtonProps> = ({ event }) => {
  const navigation = useAppNavigation();
  const subject = getEventSubject(event, useAppSelector(selectEntrySources));

  const handlePress = () => {
    if (subject.type === 'checkIn' && subject.checkIn.type === 'daily') {
      navigation.navigate('DailyCheckIn', { date: subject.checkIn.date });
    } else if (subject.type === 'checkIn') {
      navigation.navigate('ProductCheckIn', { checkInId: subject.checkIn.id });
    } else if (subject.type === 'medication') {
      navigation.navigate('MedicationDetail', { medicationId: subject.medication.id });
    } else if (subject.type === 'appointment') {
      navigation.navigate('AppointmentDetail', { appointmentId: subject.appointment.id });
    } else if (subject.type === 'measurement') {
      navigation.navigate('MeasurementEdit', { sampleId: subject.measurement.sampleId });
    } else if (subject.type === 'lifeStage') {
      navigation.navigate('LifeStageEdit', { eventId: event.id });
    } else {
      navigation.navigate('NoteEdit', { eventId: event.id });
    }
  };

  return <IconButton icon="create-outline" label="Edit" onPress={handlePress} />;
};
