import type React from 'react';

import { ConfirmButton } from '@/components/common';
import { getEventSubject, type EventSubject } from '@/domain/timeline/eventSubject';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectEntrySources } from '@/store/selectors/timelineSelectors';
import { deleteTimelineEntry } from '@/store/thunks/timelineThunks';

interface DeleteEntryButtonProps {
  event: TimelineEvent;
}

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

/** Deletes `event` through its subject, such as the check-in that it references. */
export const DeleteEntryButton: React.FC<DeleteEntryButtonProps> = ({ event }) => {
  const dispatch = useAppDispatch();
  const subject = getEventSubject(event, useAppSelector(selectEntrySources));
  return (
    <ConfirmButton
      {...DELETION_PROMPTS[subject.type]}
      label="Delete"
      confirmLabel="Delete"
      onConfirm={() => dispatch(deleteTimelineEntry(event))}
    />
  );
};
