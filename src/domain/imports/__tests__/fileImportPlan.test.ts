import {
  buildChangeContext,
  buildCheckIn,
  buildCollections,
  buildSample,
} from '@tests/support/builders';
import { buildImportedDay, buildParsedImport } from '@tests/support/importFiles';

import type { RecordArrays } from '../../records/records';
import { planFileImport } from '../fileImportPlan';
import { summarizeImport } from '../importSummary';
import type { ParsedImport } from '../parsedImport';

function planImport(content: Partial<ParsedImport>, records: Partial<RecordArrays> = {}) {
  const context = buildChangeContext('2027-01-08T09:00');
  return planFileImport(buildCollections(records), buildParsedImport(content), new Map(), context);
}

describe('planFileImport', () => {
  it('gives a new day a daily check-in with a timeline event', () => {
    const { changes } = planImport({ days: [buildImportedDay({ flow: 'light' })] });

    expect(changes).toMatchObject({
      checkIns: [{ after: { type: 'daily', date: '2027-01-05', flow: 'light' } }],
      events: [{ after: { kind: 'checkin', refId: changes.checkIns[0]?.after?.id } }],
    });
  });

  it('gives a symptom no severity', () => {
    const { changes } = planImport({ days: [buildImportedDay({ symptomNames: ['Cramps'] })] });

    expect(changes.checkIns[0]?.after?.symptoms).toEqual([{ name: 'Cramps', severity: null }]);
  });

  it('drops a symptom with an empty name, which a backup could not restore', () => {
    expect(
      planImport({ days: [buildImportedDay({ symptomNames: [''] })] }).changes.checkIns
    ).toEqual([]);
  });

  it('writes feelings below the notes', () => {
    const day = buildImportedDay({ notes: ['Swam'], feelings: ['happy', 'calm'] });

    expect(planImport({ days: [day] }).changes.checkIns[0]?.after?.note).toBe(
      'Swam\nFeeling: happy, calm'
    );
  });

  it('creates no check-in for a day without answers', () => {
    expect(planImport({ days: [buildImportedDay()] }).changes.checkIns).toEqual([]);
  });

  it('keeps the answers of a stored check-in', () => {
    const checkIn = buildCheckIn({ date: '2027-01-05', flow: 'none', note: 'Mine' });
    const day = buildImportedDay({ flow: 'heavy', notes: ['From the file'] });

    expect(planImport({ days: [day] }, { checkIns: [checkIn] })).toMatchObject({
      changes: { checkIns: [], events: [] },
      omissions: [{ reason: 'existing_answer', count: 2 }],
    });
  });

  it('fills an unanswered field of a stored check-in', () => {
    const checkIn = buildCheckIn({ date: '2027-01-05', mood: 2 });
    const day = buildImportedDay({ flow: 'heavy', moodLabels: ['rad'] });

    expect(planImport({ days: [day] }, { checkIns: [checkIn] }).changes).toMatchObject({
      checkIns: [{ after: { id: checkIn.id, mood: 2, flow: 'heavy' } }],
      events: [],
    });
  });

  it('drops the days and samples after today', () => {
    const dates = ['2027-01-08', '2027-01-09'];

    const plan = planImport({
      days: dates.map(date => buildImportedDay({ date, flow: 'light' })),
      samples: dates.map(localDate => buildSample({ localDate })),
    });

    expect(plan).toMatchObject({
      changes: {
        checkIns: [{ after: { date: '2027-01-08' } }],
        samples: [{ after: { localDate: '2027-01-08' } }],
      },
      omissions: [{ reason: 'future_date', count: 2 }],
    });
  });

  it('reports a custom mood without a rating', () => {
    const { omissions } = planImport({ days: [buildImportedDay({ moodLabels: ['foggy'] })] });

    expect(omissions).toEqual([{ reason: 'unmapped_mood', count: 1, examples: ['foggy'] }]);
  });

  it('omits a flow sample on a day whose check-in has a flow', () => {
    const sample = buildSample({ type: 'menstrual_flow', value: 3 });

    const plan = planImport({ samples: [sample] }, { checkIns: [buildCheckIn({ flow: 'light' })] });

    expect(plan.changes.samples).toEqual([]);
  });

  it('completes a stored step total from a later export', () => {
    const plan = planImport(
      { samples: [buildSample({ value: 9000 })] },
      { samples: [buildSample({ value: 2000 })] }
    );

    expect(plan.changes.samples).toMatchObject([
      { before: { value: 2000 }, after: { value: 9000 } },
    ]);
  });

  it('does not lower a stored step total from an earlier export', () => {
    const plan = planImport(
      { samples: [buildSample({ value: 2000 })] },
      { samples: [buildSample({ value: 9000 })] }
    );

    expect(plan.changes.samples).toEqual([]);
  });
});

describe('summarizeImport', () => {
  it('counts only what the plan adds', () => {
    const days = [
      buildImportedDay({ date: '2026-12-01', flow: 'light', notes: ['Rested'] }),
      buildImportedDay({ date: '2027-01-05', flow: 'heavy' }),
    ];
    const checkIns = [buildCheckIn({ date: '2027-01-05', note: 'Mine' })];

    expect(summarizeImport(planImport({ days }, { checkIns }))).toEqual({
      dayCount: 2,
      dateRange: { fromDate: '2026-12-01', toDate: '2027-01-05' },
      updatedCheckInCount: 1,
      categories: [
        { label: 'Menstrual flow', dayCount: 2 },
        { label: 'Notes', dayCount: 1 },
      ],
    });
  });

  it('returns null for a plan that adds nothing', () => {
    expect(summarizeImport(planImport({}))).toBeNull();
  });
});
