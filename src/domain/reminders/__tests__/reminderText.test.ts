import {
  britishFormatter,
  buildAppointment,
  buildExperiment,
  buildMedication,
} from '@tests/support/builders';
import { buildReminderSources } from '@tests/support/reminders';

import { DEFAULT_SETTINGS } from '../../settings/settings';
import { reminderSchema } from '../reminder';
import { planReminders } from '../reminderPlan';
import { getNotificationText } from '../reminderText';

/** Returns the text of one notification of every kind. */
function getTextsByKind(showsNamesInReminders: boolean) {
  const sources = buildReminderSources(
    {
      medications: [
        buildMedication({ id: 'a', name: 'Sertraline', regimen: { endDate: '2027-12-31' } }),
      ],
      appointments: [
        buildAppointment({
          clinicianType: 'Psychiatrist',
          location: 'Elm Clinic',
          reminderOn: true,
        }),
      ],
      experiments: [buildExperiment({ template: 'Does magnesium change sleep?' })],
    },
    {
      showsNamesInReminders,
      isPro: true,
      checkInReminderTime: '20:00',
      testReminderAt: '2027-01-08T09:00:05.000Z',
      snoozes: [
        {
          medicationId: 'a',
          date: '2027-01-08',
          time: '08:00',
          fireAt: '2027-01-08T09:10:00.000Z',
        },
      ],
    }
  );
  return new Map(
    planReminders(sources, new Date('2027-01-08T09:00')).map(reminder => [
      reminder.kind,
      getNotificationText(reminder, sources, britishFormatter),
    ])
  );
}

describe('getNotificationText', () => {
  it.each(reminderSchema.shape.kind.options)(
    'has no name in a %s notification by default',
    kind => {
      const text = getTextsByKind(DEFAULT_SETTINGS.showsNamesInReminders).get(kind);

      expect(text).toBeDefined();
      expect(JSON.stringify(text)).not.toMatch(/Sertraline|Psychiatrist|Elm Clinic|magnesium/);
    }
  );

  it.each([
    ['dose', 'Your 08:00 dose', 'Sertraline'],
    ['snooze', 'Snoozed: your 08:00 dose', 'Sertraline'],
    ['appointment', 'Appointment on Thu 14 Jan at 10:20', 'Psychiatrist'],
    ['experiment', 'Your experiment', 'Does magnesium change sleep?'],
  ] as const)('has the name in a %s notification once names are on', (kind, title, body) => {
    expect(getTextsByKind(true).get(kind)).toEqual({ title, body });
  });
});
