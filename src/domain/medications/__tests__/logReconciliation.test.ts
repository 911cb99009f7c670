import { calculateAdherence } from '@/domain/doses/adherence';
import { listDates } from '@/domain/time/localDate';
import { buildCollections, buildDoseLog, buildMedication } from '@tests/support/builders';
import { openMedicationEditor } from '@tests/support/medicationEditor';

import { planLogReconciliation } from '../logReconciliation';

describe('dose logs after a change of times', () => {
  it('stay at 10 of 10 taken, with no new missed dose', async () => {
    const editor = await openMedicationEditor({}, '2027-01-01T07:00');
    for (const date of listDates('2027-01-01', '2027-01-10')) {
      await editor.reopenApp(`${date}T08:05`);
      await editor.takeDose(date);
    }

    await editor.editMedication({ times: ['10:00'], effectiveDate: '2027-01-10' });
    await editor.reopenApp('2027-01-11T09:00');

    expect(calculateAdherence(editor.getRecords().doseLogs)).toEqual({
      takenCount: 10,
      skippedCount: 0,
      missedCount: 0,
      percent: 100,
    });
  });

  it.each([
    {
      oldTimes: ['08:00', '20:00'],
      takenTime: '08:00',
      newTimes: ['09:00', '21:00'],
      expected: '09:00',
    },
    {
      oldTimes: ['08:00', '20:00'],
      takenTime: '20:00',
      newTimes: ['09:00', '21:00'],
      expected: '21:00',
    },
    { oldTimes: ['08:00'], takenTime: '08:00', newTimes: ['06:00', '08:00'], expected: '08:00' },
    { oldTimes: ['08:00'], takenTime: '08:00', newTimes: ['10:00', '22:00'], expected: '10:00' },
  ])(
    'move from $takenTime to $expected for $newTimes',
    async ({ oldTimes, takenTime, newTimes, expected }) => {
      const editor = await openMedicationEditor({ times: oldTimes });
      await editor.takeDose('2027-01-08', takenTime);

      await editor.editMedication({ times: newTimes, effectiveDate: '2027-01-08' });

      expect(editor.listLogTexts()).toEqual([`2027-01-08 ${expected} taken`]);
    }
  );

  it('move for yesterday, which Today still lists, but not for earlier days', async () => {
    const editor = await openMedicationEditor({ times: ['22:00'] });
    await editor.takeDose('2027-01-06', '22:00');
    await editor.takeDose('2027-01-07', '22:00');

    await editor.editMedication({ times: ['23:00'], isCorrection: true });

    expect(editor.listLogTexts()).toEqual(['2027-01-06 22:00 taken', '2027-01-07 23:00 taken']);
  });

  it('give the one remaining time to the taken dose, not the missed one', async () => {
    const editor = await openMedicationEditor({ times: ['08:00', '20:00'] }, '2027-01-08T07:00');
    await editor.reopenApp('2027-01-08T20:05');
    await editor.takeDose('2027-01-08', '20:00');

    await editor.editMedication({ times: ['21:00'], effectiveDate: '2027-01-08' });

    expect(editor.listLogTexts()).toEqual(['2027-01-08 21:00 taken']);
  });

  it('lose the missed doses of a time that was entered by mistake', async () => {
    const editor = await openMedicationEditor({ times: ['08:00', '20:00'] }, '2027-01-01T07:00');
    await editor.takeDose('2027-01-01');
    await editor.reopenApp('2027-01-02T09:00');

    await editor.editMedication({ times: ['08:00'], isCorrection: true });

    expect(editor.listLogTexts()).toEqual(['2027-01-01 08:00 taken']);
  });
});

describe('dose logs after a backdated amount', () => {
  it('get the new amount from the effective date', async () => {
    const editor = await openMedicationEditor({ doseAmount: '50' });
    await editor.takeDose('2027-01-04');
    await editor.takeDose('2027-01-05');

    await editor.editMedication({ doseAmount: '75', effectiveDate: '2027-01-05' });

    expect(editor.getRecords().doseLogs.map(log => log.amount)).toEqual([50, 75]);
  });

  it('keep an amount that the user corrected', () => {
    const { doseLogs } = buildCollections({ doseLogs: [buildDoseLog({ amount: 0.5 })] });
    const after = buildMedication({ regimen: { doseAmount: 2 } });

    expect(
      planLogReconciliation(doseLogs, buildMedication(), after, new Date('2027-01-08T09:00'))
    ).toEqual([]);
  });
});
