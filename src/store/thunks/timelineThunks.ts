import { toUpdate, type RecordChanges } from '@/domain/records/recordChanges';
import {
  planEventSave,
  planImportedDayDeletion,
  type EditableEventFields,
} from '@/domain/timeline/eventChanges';
import { planEventDeletion } from '@/domain/timeline/eventDeletion';
import { getEventSubject } from '@/domain/timeline/eventSubject';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';

import { importedDayDeleted } from '../slices/deviceSlice';

import { deleteAppointment } from './appointmentThunks';
import { deleteCheckIn } from './checkInThunks';
import { deleteMeasurement } from './measurementThunks';
import { saveChanges, type SaveThunk } from './saveThunks';
import { saveUndoableChanges } from './saveUndoableChanges';

/** Saves a note or the start of a life stage, as a new event or over `existingEvent`. */
export function saveEvent(fields: EditableEventFields, existingEvent?: TimelineEvent): SaveThunk {
  const message = fields.startsLifeStage ? 'Life stage saved' : 'Note saved';
  return saveUndoableChanges(message, (_state, context) =>
    planEventSave(existingEvent, fields, context)
  );
}

export function setEventFlag(event: TimelineEvent, flagged: boolean): SaveThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveChanges(
        { events: [toUpdate(event, { flagged }, clock.getNow())] },
        { message: flagged ? 'Entry flagged' : 'Flag removed' }
      )
    );
}

function saveDeletion(changes: RecordChanges): SaveThunk {
  return saveChanges(changes, { message: 'Entry deleted', isUndoable: true });
}

/** Deletes `event` with the record that it represents. A medication is never deleted here. */
export function deleteTimelineEntry(event: TimelineEvent): SaveThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.getNow();
    const subject = getEventSubject(event, state);
    switch (subject.type) {
      case 'checkIn':
        return dispatch(deleteCheckIn(subject.checkIn));
      case 'appointment':
        return dispatch(deleteAppointment(subject.appointment.id));
      case 'measurement':
        return dispatch(deleteMeasurement(subject.measurement.sampleId));
      case 'importedDay':
        dispatch(importedDayDeleted(event.localDate));
        return dispatch(saveDeletion(planImportedDayDeletion(state, event, now)));
      default:
        return dispatch(saveDeletion(planEventDeletion([event], state.appointments, now)));
    }
  };
}
