import { openMedicationEditor } from '@tests/support/medicationEditor';

describe('missed doses', () => {
  it('are removed after a backdated stop, while taken doses stay', async () => {
    const editor = await openMedicationEditor({}, '2027-01-01T07:00');
    await editor.reopenApp('2027-01-05T09:00');
    await editor.takeDose('2027-01-03');

    await editor.stopMedication('2027-01-01');

    expect(editor.listLogTexts()).toEqual(['2027-01-01 08:00 missed', '2027-01-03 08:00 taken']);
  });

  it('are not created for a medication that began in 2008', async () => {
    const editor = await openMedicationEditor({ startDate: '2008-03-01' });

    await editor.reopenApp('2027-01-08T23:00');

    expect(editor.listLogTexts()).toEqual([]);
  });

  it('are not created by a backdated resume', async () => {
    const editor = await openMedicationEditor({ endDate: '2027-01-02' }, '2027-01-03T09:00');
    await editor.reopenApp('2027-01-08T09:00');

    await editor.resumeMedication({ startDate: '2027-01-06' });
    await editor.reopenApp('2027-01-08T23:00');

    expect(editor.listLogTexts()).toEqual([]);
  });

  it('are not created for a new time that had already passed', async () => {
    const editor = await openMedicationEditor({ times: ['20:00'] }, '2027-01-08T06:00');
    await editor.reopenApp('2027-01-08T09:00');

    await editor.editMedication({ times: ['07:00'] });
    await editor.reopenApp('2027-01-08T23:00');

    expect(editor.listLogTexts()).toEqual([]);
  });

  it('are still created for a dose that was due before an edit of the name', async () => {
    const editor = await openMedicationEditor({}, '2027-01-08T06:00');
    await editor.reopenApp('2027-01-08T09:00');

    await editor.editMedication({ name: 'Lustral' });
    await editor.reopenApp('2027-01-08T23:00');

    expect(editor.listLogTexts()).toEqual(['2027-01-08 08:00 missed']);
  });
});

describe('an unanswered dose at a stop', () => {
  it('is missed when its 12 hours ended after the last scan', async () => {
    const editor = await openMedicationEditor({}, '2027-01-08T07:00');
    await editor.reopenApp('2027-01-08T19:55');
    editor.setNow('2027-01-08T20:05');

    await editor.stopMedication('2027-01-08');

    expect(editor.listLogTexts()).toEqual(['2027-01-08 08:00 missed']);
  });

  it('is missed when it was due on the evening before', async () => {
    const editor = await openMedicationEditor({ times: ['22:00'] }, '2027-01-07T07:00');
    await editor.reopenApp('2027-01-08T09:00');

    await editor.stopMedication('2027-01-08');

    expect(editor.listLogTexts()).toEqual(['2027-01-07 22:00 missed']);
  });

  it('is not missed when it was due after the last day', async () => {
    const editor = await openMedicationEditor({ times: ['22:00'] }, '2027-01-07T07:00');
    await editor.reopenApp('2027-01-08T09:00');

    await editor.stopMedication('2027-01-06');

    expect(editor.listLogTexts()).toEqual([]);
  });

  it('is not missed when it was due today, under 12 hours before', async () => {
    const editor = await openMedicationEditor({}, '2027-01-08T07:00');
    await editor.reopenApp('2027-01-08T09:00');

    await editor.stopMedication('2027-01-08');
    await editor.reopenApp('2027-01-09T09:00');

    expect(editor.listLogTexts()).toEqual([]);
  });
});

describe('an unanswered 08:00 dose', () => {
  it.each(['07:00', '09:00', '21:00'])(
    'is missed after the other dose moves to %s',
    async otherTime => {
      const editor = await openMedicationEditor({ times: ['08:00', '20:00'] }, '2027-01-08T06:00');
      await editor.reopenApp('2027-01-08T10:00');

      await editor.editMedication({ times: ['08:00', otherTime] });
      await editor.reopenApp('2027-01-08T23:00');

      expect(editor.listLogTexts()).toEqual(['2027-01-08 08:00 missed']);
    }
  );

  it('keeps its 12 hours when a later dose moves', async () => {
    const editor = await openMedicationEditor({ times: ['08:00', '20:00'] }, '2027-01-08T06:00');
    await editor.reopenApp('2027-01-08T10:00');

    await editor.editMedication({ times: ['08:00', '21:00'] });

    expect(editor.listLogTexts()).toEqual([]);
  });
});

describe('the unanswered last dose of a course', () => {
  it('is missed after a resume on the next morning', async () => {
    const course = { times: ['22:00'], endDate: '2027-01-07' };
    const editor = await openMedicationEditor(course, '2027-01-07T07:00');
    await editor.reopenApp('2027-01-08T09:00');

    await editor.resumeMedication();
    await editor.reopenApp('2027-01-08T12:00');

    expect(editor.listLogTexts()).toEqual(['2027-01-07 22:00 missed']);
  });
});
