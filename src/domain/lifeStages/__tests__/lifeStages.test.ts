import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { buildCollections, buildEvent } from '@tests/support/builders';

import { buildLifeSections, formatYearSpan } from '../lifeSections';
import { getEventStageName, getLifeStageOnDate, listLifeStages } from '../lifeStages';
import { listMilestones } from '../milestones';

const STAGE_EVENTS = [
  { lifeStage: 'Periods', localDate: '2009-10-01' },
  { lifeStage: 'Pregnancy', localDate: '2008-08-01' },
  { lifeStage: 'Periods', localDate: '1991-01-01' },
].map(fields => buildEvent({ ...fields, startsLifeStage: true }));

const STAGES = listLifeStages(buildCollections({ events: STAGE_EVENTS }).events);

describe('listLifeStages', () => {
  it('lists a repeated stage each time, oldest first', () => {
    expect(STAGES.map(({ name, startDate }) => [name, startDate])).toEqual([
      ['Periods', '1991-01-01'],
      ['Pregnancy', '2008-08-01'],
      ['Periods', '2009-10-01'],
    ]);
  });

  it('ignores a note that only names a stage', () => {
    const { events } = buildCollections({ events: [buildEvent({ lifeStage: 'Menopause' })] });

    expect(listLifeStages(events)).toEqual([]);
  });
});

describe('getLifeStageOnDate', () => {
  it.each([
    { date: '1990-12-31', expectedName: undefined },
    { date: '2008-07-31', expectedName: 'Periods' },
    { date: '2008-08-01', expectedName: 'Pregnancy' },
    { date: '2027-01-08', expectedName: 'Periods' },
  ])('returns $expectedName on $date', ({ date, expectedName }) => {
    expect(getLifeStageOnDate(STAGES, date)?.name).toBe(expectedName);
  });
});

describe('getEventStageName', () => {
  it('prefers the lifeStage of a note to the stage of its date', () => {
    expect(getEventStageName(STAGES, buildEvent({ lifeStage: 'IVF' }))).toBe('IVF');
  });
});

describe('buildLifeSections', () => {
  function findSectionOfNote(fields: Partial<TimelineEvent>) {
    const records = buildCollections({ events: [buildEvent(fields)] });
    const sections = buildLifeSections(STAGES, listMilestones(records.events, records));
    return sections.find(({ milestones }) => milestones.length > 0);
  }

  it('ends each stage when the next starts, newest first', () => {
    const endDates = buildLifeSections(STAGES, []).map(({ stage }) => stage?.endDate);

    expect(endDates).toEqual([null, '2009-10-01', '2008-08-01']);
  });

  it('adds a section for a note before the first stage', () => {
    expect(findSectionOfNote({ localDate: '1985-06-01' })?.title).toBe('Earlier');
  });

  it('assigns a year that spans two stages to the one that lifeStage names', () => {
    const section = findSectionOfNote({
      localDate: '2008-01-01',
      datePrecision: 'year',
      lifeStage: 'Pregnancy',
    });

    expect(section?.title).toBe('Pregnancy');
  });
});

describe('formatYearSpan', () => {
  it.each([
    { startDate: '1997-03-01', endDate: '2007-06-30', expectedText: '1997 – 2007' },
    { startDate: '2014-03-01', endDate: '2014-03-07', expectedText: '2014' },
    { startDate: '2024-03-01', endDate: null, expectedText: '2024 – now' },
    { startDate: '2027-02-01', endDate: null, expectedText: 'From 2027' },
  ])('formats "$expectedText"', ({ expectedText, ...span }) => {
    expect(formatYearSpan(span, '2027-01-08')).toBe(expectedText);
  });
});
