import { stopMedication } from '@/store/thunks/medicationThunks';
import { buildChangeContext, buildEvent, buildMedication } from '@tests/support/builders';
import { openMedicationEditor } from '@tests/support/medicationEditor';
import { openStore } from '@tests/support/openStore';

import type { MedicationValues } from '../forms/medicationForm';
import { planProductCreation } from '../productCreation';

const START_TEXT = '2027-01-01 Started at 1 tablet';

describe('medication events', () => {
  it.each<[Partial<MedicationValues>, string]>([
    [{ doseAmount: '2' }, 'Dose changed from 1 tablet to 2 tablets'],
    [{ times: ['10:00'] }, 'Schedule changed from every day at 08:00 to every day at 10:00'],
    [
      { amountOverrides: [{ amount: '2', weekdays: [0], time: null }] },
      'Dose changed from 1 tablet to 1 tablet (2 tablets on Sunday)',
    ],
  ])('give the old and the new value for the edit %j', async (fields, expected) => {
    const editor = await openMedicationEditor();

    await editor.editMedication(fields);

    expect(editor.listEventTexts()).toEqual([START_TEXT, `2027-01-08 ${expected}`]);
  });

  it('print both the quantity and the strength', async () => {
    const editor = await openMedicationEditor({ doseUnit: 'patch', strength: '50 µg/24 h' });

    expect(editor.listEventTexts()).toEqual(['2027-01-01 Started at 1 patch (50 µg/24 h)']);
  });

  it('are updated, not inserted, by a correction', async () => {
    const editor = await openMedicationEditor();

    await editor.editMedication({ doseAmount: '2', isCorrection: true });

    expect(editor.listEventTexts()).toEqual(['2027-01-01 Started at 2 tablets']);
  });

  it('take the new name of the medication', async () => {
    const editor = await openMedicationEditor();

    await editor.editMedication({ name: 'Lustral' });

    expect(editor.getRecords().events).toMatchObject([{ title: 'Lustral' }]);
  });

  it('keep a restored title that is not the name', async () => {
    const medication = buildMedication();
    const event = buildEvent({
      kind: 'medication_change',
      refId: medication.id,
      title: 'Dose raised to 75',
    });
    const { store, getRecords } = await openStore({
      records: { medications: [medication], events: [event] },
    });

    await store.dispatch(stopMedication(medication, { endDate: '2027-01-20', stopReason: '' }));

    expect(getRecords().events).toContainEqual(event);
  });

  it('keep their id when a planned change moves', async () => {
    const editor = await openMedicationEditor();
    await editor.planChange({ doseAmount: '2', startDate: '2027-01-20' });
    const eventId = editor.getRecords().events[1]?.id;

    await editor.correctRegimen('2027-01-20', { startDate: '2027-02-03' });

    expect(editor.getRecords().events[1]).toMatchObject({ id: eventId, localDate: '2027-02-03' });
  });

  it('are deleted with a removed change', async () => {
    const editor = await openMedicationEditor();
    await editor.planChange({ doseAmount: '2', startDate: '2027-01-20' });

    await editor.removeRegimen('2027-01-20');

    expect(editor.listEventTexts()).toEqual([START_TEXT]);
  });

  it('are deleted for the changes planned after a stop', async () => {
    const editor = await openMedicationEditor();
    await editor.planChange({ doseAmount: '2' });

    await editor.stopMedication('2027-01-08');

    expect(editor.listEventTexts()).toEqual([START_TEXT, '2027-01-08 Stopped']);
  });

  it.each(['2027-01-03', '2027-01-07'])(
    'keep the reason for a stop on %s after a resume',
    async endDate => {
      const editor = await openMedicationEditor();
      await editor.stopMedication(endDate, 'Nausea');

      await editor.resumeMedication();

      expect(editor.listEventTexts()).toEqual([
        START_TEXT,
        `${endDate} Stopped: Nausea`,
        '2027-01-08 Resumed at 1 tablet',
      ]);
    }
  );

  it('keep the reason for a stop after a next-day resume at another amount', async () => {
    const editor = await openMedicationEditor();
    await editor.stopMedication('2027-01-07', 'Nausea');

    await editor.resumeMedication({ doseAmount: '0.5' });

    expect(editor.listEventTexts()).toContain('2027-01-07 Stopped: Nausea');
  });

  it('include the start of a product that is added by name', () => {
    const { medication, changes } = planProductCreation('Heat patch', buildChangeContext());

    expect(changes.events).toMatchObject([
      { after: { refId: medication.id, localDate: '2027-01-08', body: 'Started at 1 dose' } },
    ]);
  });
});
