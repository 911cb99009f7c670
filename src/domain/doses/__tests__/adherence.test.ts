import { buildDoseLog, buildMedication } from '@tests/support/builders';

import { calculateAdherence } from '../adherence';
import { listScheduledDoses } from '../schedule';

describe('calculateAdherence', () => {
  it('divides taken doses by taken, skipped and missed doses', () => {
    const logs = [
      buildDoseLog(),
      buildDoseLog({ status: 'skipped' }),
      buildDoseLog({ status: 'missed' }),
    ];

    expect(calculateAdherence(logs)).toEqual({
      takenCount: 1,
      skippedCount: 1,
      missedCount: 1,
      percent: 33,
    });
  });

  it('has no percent for as-needed logs alone', () => {
    expect(calculateAdherence([buildDoseLog({ scheduledAt: null })]).percent).toBeNull();
  });

  it('is 100 percent for perfect use of a 21/7 regimen', () => {
    const medication = buildMedication({
      regimen: { scheduleType: 'cyclic', activeDays: 21, pauseDays: 7, startDate: '2027-01-04' },
    });
    const logs = listScheduledDoses(medication, '2027-01-04', '2027-01-31').map(dose =>
      buildDoseLog(dose)
    );

    expect(calculateAdherence(logs)).toMatchObject({ takenCount: 21, percent: 100 });
  });
});
