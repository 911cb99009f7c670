import { buildAppointment, buildCheckIn, buildEvent } from '@tests/support/builders';

import { listLabels, listRows, summarizeRecords, TEN_DAY_RECORDS } from './tenDayRecords';

describe('an excluded medication', () => {
  const productCheckIn = buildCheckIn({ type: 'product', medicationId: 'patch', benefit: 2 });
  const events = [
    buildEvent({ id: 'change', kind: 'medication_change', refId: 'patch', body: 'Dose changed' }),
    buildEvent({ kind: 'checkin', refId: productCheckIn.id, flagged: true }),
    buildEvent({ title: 'Rash', body: 'Since the ESTRADIOL went up', flagged: true }),
    buildEvent({ title: 'Itching', tags: ['estradiol'], flagged: true }),
    buildEvent({ title: 'Fainted', flagged: true }),
  ];
  const summary = summarizeRecords(
    { ...TEN_DAY_RECORDS, events, checkIns: [...TEN_DAY_RECORDS.checkIns, productCheckIn] },
    {
      excludedMedicationIds: ['patch'],
      appointment: buildAppointment({ eventIds: ['change'], questions: ['More estradiol?'] }),
    }
  );

  it('is named nowhere in the summary', () => {
    expect(JSON.stringify(summary)).not.toMatch(/estradiol|patch|µg/i);
  });

  it('has no chart marker', () => {
    expect(summary.chart?.markerDates).toEqual([]);
  });

  it('does not split the symptom figures', () => {
    expect(listRows(summary, 'symptoms')).toEqual([['Night sweats', '3 of 5 days, 1 severe']]);
  });

  it.each(['sideEffects', 'bringUp'] as const)('has no row in the %s section', sectionKey => {
    expect(listRows(summary, sectionKey)).toEqual([]);
  });

  it('leaves only the flagged entries that are not about it', () => {
    expect(listLabels(summary, 'flagged')).toEqual(['Fainted']);
  });

  it('makes the medication list a labelled selection', () => {
    expect(summary.sections.find(({ key }) => key === 'medications')).toMatchObject({
      title: 'Active medications (a selection)',
      rows: [{ label: 'Naproxen' }],
    });
  });

  it('is not named by the title of the appointment', () => {
    const appointment = buildAppointment({ clinicianType: 'GP, estradiol review' });

    const { appointmentText } = summarizeRecords(TEN_DAY_RECORDS, {
      excludedMedicationIds: ['patch'],
      appointment,
    });

    expect(appointmentText).toBe('Appointment, 14 Jan 2027');
  });

  it('is not named by a custom life stage', () => {
    const stageEvent = buildEvent({ lifeStage: 'On estradiol', startsLifeStage: true });

    const stagedSummary = summarizeRecords(
      { ...TEN_DAY_RECORDS, events: [stageEvent] },
      { excludedMedicationIds: ['patch'] }
    );

    expect(listLabels(stagedSummary, 'overview')).toEqual(['Days logged']);
  });
});
