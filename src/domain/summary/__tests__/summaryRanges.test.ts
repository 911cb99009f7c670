import { buildAppointment } from '@tests/support/builders';

import { getRangeBounds, getSummaryRange } from '../summaryRanges';

const first = buildAppointment({ at: '2026-06-01T09:00:00.000Z', status: 'done' });
const second = buildAppointment({ at: '2026-11-30T09:00:00.000Z', status: 'done' });
const cancelled = buildAppointment({ at: '2026-12-20T09:00:00.000Z', status: 'cancelled' });
const upcoming = buildAppointment({ at: '2027-01-14T09:00:00.000Z' });
const appointments = { first, second, cancelled, upcoming };

describe('getSummaryRange', () => {
  it.each([
    { name: 'upcoming', choice: 90, fromDate: '2026-10-11', toDate: '2027-01-08' },
    { name: 'second', choice: 30, fromDate: '2026-11-01', toDate: '2026-11-30' },
    { name: 'upcoming', choice: 'sincePrevious', fromDate: '2026-11-30', toDate: '2027-01-08' },
    { name: 'second', choice: 'sincePrevious', fromDate: '2026-06-01', toDate: '2026-11-30' },
    { name: 'first', choice: 'sincePrevious', fromDate: '2026-03-04', toDate: '2026-06-01' },
  ] as const)(
    'resolves $choice for the $name appointment to $fromDate – $toDate',
    ({ name, choice, ...expectedRange }) => {
      const bounds = getRangeBounds(Object.values(appointments), appointments[name], '2027-01-08');

      expect(getSummaryRange(choice, bounds)).toEqual(expectedRange);
    }
  );
});
