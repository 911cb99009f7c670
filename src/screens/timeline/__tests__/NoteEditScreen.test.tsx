import { screen } from '@testing-library/react-native';

import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { buildEvent } from '@tests/support/builders';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
} from '@tests/support/interactions';
import { openTimeline } from '@tests/support/screenOpeners';

async function openNewNote(events: TimelineEvent[] = []) {
  const app = await openTimeline({ records: { events } });
  await pressButton('Add an entry');
  await pressButton(/^Note, Something/);
  await enterText('Title', 'First child');
  return app;
}

async function openSavedNote(fields: Partial<TimelineEvent>) {
  const app = await openTimeline({ records: { events: [buildEvent(fields)] } });
  await pressButton(/^Note,/);
  await pressButton('Edit');
  return app;
}

describe('NoteEditScreen', () => {
  it('saves every field', async () => {
    const app = await openNewNote();

    await enterText('Text', ' A week early ');
    await app.pickDate(/^Date,/, '1994-05-12');
    await pressButton(/^Life stage,/);
    await pressRadio('After pregnancy');
    await enterText('Tags', 'birth, #family');
    await pressSwitch('Flag this entry');
    await pressButton('Save');

    expect(app.getRecords().events).toMatchObject([
      {
        kind: 'note',
        title: 'First child',
        body: 'A week early',
        localDate: '1994-05-12',
        datePrecision: 'day',
        lifeStage: 'After pregnancy',
        startsLifeStage: false,
        tags: ['birth', 'family'],
        flagged: true,
      },
    ]);
  });

  it('opens a new note that is dated on another day', async () => {
    const app = await openNewNote();

    await app.pickDate(/^Date,/, '1994-05-12');
    await pressButton('Save');

    expect(screen.getByText('Thursday 12 May 1994')).toBeOnTheScreen();
  });

  it('lists a note dated by year with only its year', async () => {
    await openNewNote();

    await pressRadio('Year only');
    await enterText('Year', '1994');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('First child, 1994')).toBeOnTheScreen();
  });

  it('lists a note dated by month without a day', async () => {
    await openNewNote();

    await pressRadio('Month and year');
    await pressButton(/^Month,/);
    await pressRadio('May');
    await enterText('Year', '1900');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('First child, May 1900')).toBeOnTheScreen();
  });

  it('keeps an invalid year and explains it', async () => {
    await openNewNote();

    await pressRadio('Year only');
    await enterText('Year', '94');
    await pressButton('Save');

    expect(screen.getByText('Enter a four-digit year from 1900 to 2027.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('94');
  });

  it('requires a title', async () => {
    await openNewNote();

    await enterText('Title', '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  it('adds a tag that the user used before with one tap', async () => {
    await openNewNote([buildEvent({ tags: ['family'] })]);
    await enterText('Tags', 'birth');

    await pressCheckbox('#family');

    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('birth, family');
  });

  it('keeps the precision of a note when the user edits its text', async () => {
    const app = await openSavedNote({ localDate: '1994-01-01', datePrecision: 'year' });

    await enterText('Text', 'Edited');
    await pressButton('Save');

    expect(app.getRecords().events).toMatchObject([
      { body: 'Edited', localDate: '1994-01-01', datePrecision: 'year' },
    ]);
  });

  it('saves a note that is dated tomorrow after westward travel', async () => {
    const app = await openSavedNote({ localDate: '2027-01-09' });

    await enterText('Text', 'Edited');
    await pressButton('Save');

    expect(app.getRecords().events).toMatchObject([{ body: 'Edited', localDate: '2027-01-09' }]);
  });
});
