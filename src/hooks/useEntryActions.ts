import { getEventSubject, type EventSubject } from '@/domain/timeline/eventSubject';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { selectEntrySources } from '@/store/selectors/timelineSelectors';
import { deleteTimelineEntry } from '@/store/thunks/timelineThunks';

import { useAppDispatch, useAppSelector } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncAction } from './useAsyncAction';
import { useConfirmation } from './useConfirmation';

const DELETION_PROMPTS: Record<EventSubject['type'], { title: string; message: string }> = {
  checkIn: {
    title: 'Delete this check-in?',
    message: 'Its answers will also be removed from your calendar, trends and summaries.',
  },
  medication: {
    title: 'Delete this entry?',
    message: 'Only this timeline entry is removed. The medication and its doses stay as they are.',
  },
  appointment: {
    title: 'Delete this appointment?',
    message: 'Its questions and outcome notes will be deleted too.',
  },
  measurement: {
    title: 'Delete this measurement?',
    message: 'It will also be removed from your measurement history.',
  },
  importedDay: {
    title: 'Delete this day’s imported signals?',
    message: 'They are removed from Perennial only. Importing this day again brings them back.',
  },
  lifeStage: {
    title: 'Delete this life stage?',
    message: 'The entries from that time stay on your timeline.',
  },
  note: { title: 'Delete this entry?', message: 'It will be removed from your timeline.' },
};

/** Returns the Edit and Delete actions of `event`, which act on the record that it stands for. */
export function useEntryActions(event: TimelineEvent) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const subject = getEventSubject(event, useAppSelector(selectEntrySources));

  function editEntry(): void {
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
  }

  const [deleteEntry] = useAsyncAction(async () => {
    if (await requestConfirmation({ ...DELETION_PROMPTS[subject.type], confirmLabel: 'Delete' }))
      await dispatch(deleteTimelineEntry(event));
  });

  return { editEntry, deleteEntry };
}
