import { getCycleDay, listScheduledDoses } from '@/domain/doses/schedule';
import { openMedicationEditor, type MedicationEditor } from '@tests/support/medicationEditor';

import { getLastRegimen } from '../regimens';

function listAmounts(editor: MedicationEditor, date: string): number[] {
  return listScheduledDoses(editor.getMedication(), date, date).map(dose => dose.amount);
}

function getLastCycleDay(editor: MedicationEditor, date: string): number {
  return getCycleDay(getLastRegimen(editor.getMedication()), date);
}

describe('a dosing change', () => {
  it('leaves the days before its effective date at the old amount', async () => {
    const editor = await openMedicationEditor({ doseAmount: '50' });

    await editor.editMedication({ doseAmount: '75', effectiveDate: '2027-04-05' });

    expect(listAmounts(editor, '2027-04-01')).toEqual([50]);
    expect(listAmounts(editor, '2027-04-05')).toEqual([75]);
  });

  it('gives each day of a taper one amount', async () => {
    const editor = await openMedicationEditor({ doseAmount: '40', startDate: '2027-02-01' });

    await editor.planChange({ doseAmount: '30', startDate: '2027-02-04' });
    await editor.planChange({ doseAmount: '20', startDate: '2027-02-11', endDate: '2027-02-17' });

    expect(listAmounts(editor, '2027-02-04')).toEqual([30]);
    expect(listAmounts(editor, '2027-02-11')).toEqual([20]);
    expect(listAmounts(editor, '2027-02-18')).toEqual([]);
  });

  it('replaces the changes between a backdated effective date and today', async () => {
    const editor = await openMedicationEditor();
    await editor.editMedication({ doseAmount: '2', effectiveDate: '2027-01-06' });

    await editor.editMedication({ doseAmount: '3', effectiveDate: '2027-01-04' });

    expect(editor.getMedication().regimens).toMatchObject([
      { doseAmount: 1, endDate: '2027-01-03' },
      { doseAmount: 3, startDate: '2027-01-04', endDate: null },
    ]);
  });

  it('gives a new time to the planned steps of a taper', async () => {
    const editor = await openMedicationEditor();
    await editor.planChange({ doseAmount: '0.5' });

    await editor.editMedication({ times: ['10:00'] });

    expect(getLastRegimen(editor.getMedication())).toMatchObject({
      doseAmount: 0.5,
      times: ['10:00'],
    });
  });

  it('turns reminders on when an as-needed medication gains a schedule', async () => {
    const editor = await openMedicationEditor({ scheduleType: 'prn' });

    await editor.planChange({ scheduleType: 'daily' });

    expect(editor.getMedication().remindersOn).toBe(true);
  });

  it('keeps a planned last day when a step is planned before it', async () => {
    const editor = await openMedicationEditor({ endDate: '2027-02-28' });

    await editor.planChange({ doseAmount: '0.5', startDate: '2027-02-01' });

    expect(getLastRegimen(editor.getMedication()).endDate).toBe('2027-02-28');
  });
});

describe('the phase of a cyclic regimen', () => {
  it('carries over a dose change', async () => {
    const editor = await openMedicationEditor({ scheduleType: 'cyclic', cycleDay: '12' });

    await editor.editMedication({ doseAmount: '2' });

    expect(getLastCycleDay(editor, '2027-01-08')).toBe(12);
  });

  it('carries over a change of cycle length', async () => {
    const editor = await openMedicationEditor({ scheduleType: 'cyclic', startDate: '2026-11-06' });

    await editor.editMedication({ activeDays: '63' });

    expect(getLastCycleDay(editor, '2027-01-08')).toBe(8);
  });

  it('follows a corrected start date', async () => {
    const editor = await openMedicationEditor({ scheduleType: 'cyclic' });

    await editor.editMedication({ startDate: '2027-01-04' });

    expect(getLastCycleDay(editor, '2027-01-04')).toBe(1);
  });

  it('restarts on a resume after a gap', async () => {
    const editor = await openMedicationEditor({ scheduleType: 'cyclic', endDate: '2027-01-03' });

    await editor.resumeMedication();

    expect(getLastCycleDay(editor, '2027-01-08')).toBe(1);
  });
});

describe('a stop', () => {
  it("withdraws today's remaining doses", async () => {
    const editor = await openMedicationEditor({ times: ['20:00'] });

    await editor.stopMedication('2027-01-08');

    expect(listAmounts(editor, '2027-01-08')).toEqual([]);
  });

  it('keeps doses due until a future last day', async () => {
    const editor = await openMedicationEditor();

    await editor.stopMedication('2027-01-10');

    expect(listAmounts(editor, '2027-01-10')).toEqual([1]);
    expect(listAmounts(editor, '2027-01-11')).toEqual([]);
  });

  it('survives an edit of the name', async () => {
    const editor = await openMedicationEditor();
    await editor.stopMedication('2027-01-08', 'Nausea');

    await editor.editMedication({ name: 'Lustral' });

    expect(editor.getMedication()).toMatchObject({ status: 'stopped', stopReason: 'Nausea' });
  });

  it("leaves none of today's doses due when a resume is planned", async () => {
    const editor = await openMedicationEditor({ times: ['20:00'] });
    await editor.stopMedication('2027-01-08');

    await editor.resumeMedication({ startDate: '2027-01-15' });

    expect(editor.getRecords().doseLogs).toMatchObject([{ time: '20:00', status: 'skipped' }]);
  });

  it('is withdrawn by a resume on the same day', async () => {
    const editor = await openMedicationEditor();
    await editor.stopMedication('2027-01-08');

    await editor.resumeMedication();

    expect(editor.getMedication()).toMatchObject({
      status: 'active',
      regimens: [{ endDate: null }],
    });
  });
});
