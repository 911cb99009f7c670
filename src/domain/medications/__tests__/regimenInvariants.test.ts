import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { ZodError } from 'zod';

import { createMedicationFileSchema } from '@/domain/backup/medicationFileSchema';
import { getDoseKey } from '@/domain/doses/doseLog';
import { listDosesOnDate } from '@/domain/doses/schedule';
import { addLocalDays } from '@/domain/time/localDate';
import { britishFormatter } from '@tests/support/builders';
import { openMedicationEditor, type MedicationEditor } from '@tests/support/medicationEditor';

import { listRegimenChanges } from '../regimenChanges';

const TIMES = ['08:00', '12:00', '20:00'];
const dateArbitrary = fc
  .integer({ min: -9, max: 9 })
  .map(offset => addLocalDays('2027-01-08', offset));
const editArbitrary = fc.record({
  kind: fc.constantFrom(
    'change',
    'fix',
    'plan',
    'correct',
    'remove',
    'stop',
    'resume',
    'take',
    'reopen'
  ),
  date: dateArbitrary,
  time: fc.constantFrom(...TIMES),
  fields: fc.record(
    {
      doseAmount: fc.constantFrom('1', '2', '3'),
      scheduleType: fc.constantFrom('daily', 'cyclic', 'interval', 'prn'),
      times: fc.subarray(TIMES, { minLength: 1 }),
    },
    { requiredKeys: [] }
  ),
  dates: fc.oneof(
    fc.constant({}),
    fc.record({ startDate: dateArbitrary }),
    fc.record({ endDate: fc.option(dateArbitrary) }),
    fc.record({ startDate: dateArbitrary, endDate: dateArbitrary })
  ),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyEdit(editor: MedicationEditor, { kind, date, time, fields, dates }: Edit) {
  const values = { ...fields, ...dates };
  const { now, today } = editor.store.getState().session;
  switch (kind) {
    case 'change':
      return editor.editMedication({ ...values, effectiveDate: date, isCorrection: false });
    case 'fix':
      return editor.editMedication({ ...values, isCorrection: true });
    case 'plan':
      return editor.planChange(values);
    case 'correct':
      return editor.correctRegimen(date, values);
    case 'remove':
      return editor.removeRegimen(date);
    case 'stop':
      return editor.stopMedication(date);
    case 'resume':
      return editor.resumeMedication(values);
    case 'take':
      return editor.takeDose(today, time);
    case 'reopen':
      return editor.reopenApp(addHours(new Date(now), 13).toISOString());
  }
}

/** Runs `assertInvariant` after each edit of random sequences. Invalid edits are skipped. */
function assertAfterEveryEdit(assertInvariant: (editor: MedicationEditor) => void): Promise<void> {
  return fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 10, maxLength: 25 }), async edits => {
      const editor = await openMedicationEditor({ remindersOn: false });
      for (const edit of edits) {
        try {
          await applyEdit(editor, edit);
        } catch (error) {
          if (!(error instanceof ZodError)) throw error;
        }
        assertInvariant(editor);
      }
    })
  );
}

describe('any sequence of edits', () => {
  it('keeps the regimens ordered and without overlap', () =>
    assertAfterEveryEdit(editor => {
      const { regimens } = editor.getMedication();
      const invalidRegimens = regimens.filter(({ startDate, endDate }, index) => {
        const next = regimens[index + 1];
        if (endDate === null) return next !== undefined;
        return endDate < startDate || (next !== undefined && next.startDate <= endDate);
      });

      expect(regimens).not.toHaveLength(0);
      expect(invalidRegimens).toEqual([]);
    }));

  it('keeps the medication valid for a restore', () => {
    const fileSchema = createMedicationFileSchema('2027-01-08T09:00:00.000Z');

    return assertAfterEveryEdit(editor => {
      expect(fileSchema.safeParse(editor.getMedication()).error).toBeUndefined();
    });
  });

  it('keeps exactly one event for each regimen change', () =>
    assertAfterEveryEdit(editor => {
      const changes = listRegimenChanges(editor.getMedication(), britishFormatter);

      expect(editor.listEventTexts().sort()).toEqual(
        changes.map(({ date, description }) => `${date} ${description}`).sort()
      );
    }));

  it('keeps missed logs only on days with a scheduled dose', () =>
    assertAfterEveryEdit(editor => {
      const invalidLogs = editor
        .getRecords()
        .doseLogs.filter(
          log =>
            log.status === 'missed' &&
            listDosesOnDate(editor.getMedication(), log.date).length === 0
        );

      expect(invalidLogs).toEqual([]);
    }));

  it('keeps at most one log for each scheduled dose', () =>
    assertAfterEveryEdit(editor => {
      const doseKeys = editor.getRecords().doseLogs.map(getDoseKey);

      expect(doseKeys).toEqual([...new Set(doseKeys)]);
    }));
});
