import { listScheduledDoses } from '@/domain/doses/schedule';
import { buildMedication } from '@tests/support/builders';

import { addSnoozes } from '../snoozes';

describe('addSnoozes', () => {
  it('sets fireAt to a whole second', () => {
    const doses = listScheduledDoses(buildMedication(), '2027-01-08', '2027-01-08');

    expect(addSnoozes([], doses, new Date('2027-01-08T08:00:30.900Z'))).toMatchObject([
      { fireAt: '2027-01-08T08:10:30.000Z' },
    ]);
  });
});
