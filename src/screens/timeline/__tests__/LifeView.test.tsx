import { screen } from '@testing-library/react-native';

import { listDates } from '@/domain/time/localDate';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { buildEvent } from '@tests/support/builders';
import { enterText, pressButton, pressRadio } from '@tests/support/interactions';
import { openTimeline } from '@tests/support/screenOpeners';

const PREGNANCY = buildEvent({
  title: 'Pregnancy',
  lifeStage: 'Pregnancy',
  startsLifeStage: true,
  localDate: '2008-08-01',
  datePrecision: 'month',
});

const NOTES = [
  buildEvent({ title: 'Tonsils out', localDate: '1985-06-03' }),
  buildEvent({ title: 'Laparoscopy', localDate: '2014-02-10' }),
  buildEvent({ title: 'Broken wrist', localDate: '2023-11-19' }),
];

const DAILY_NOTES = listDates('2026-01-01', '2026-12-31').map(localDate =>
  buildEvent({ title: 'Diary', localDate })
);

async function openLifeView(events: TimelineEvent[] = []) {
  const app = await openTimeline({ records: { events } });
  await pressRadio('Life');
  return app;
}

describe('life stages', () => {
  it('ends a stage at the approximate start of the next', async () => {
    await openLifeView([PREGNANCY]);

    await pressButton('Add a life stage');
    await pressRadio('Periods');
    await pressRadio('Year only');
    await enterText('Year', '2009');
    await pressButton('Save');

    expect(screen.getByLabelText('Pregnancy, 2008 – 2009')).toBeOnTheScreen();
    expect(screen.getByLabelText('Periods, 2009 – now')).toBeOnTheScreen();
  });

  it('accepts a custom name for a stage', async () => {
    await openLifeView();

    await pressButton('Add a life stage');
    await pressButton('Your own');
    await enterText('Name', 'IVF');
    await pressButton('Add');
    await pressButton('Save');

    expect(screen.getByLabelText('IVF, 2027 – now')).toBeOnTheScreen();
  });

  it('preselects no stage after a pregnancy', async () => {
    await openLifeView([PREGNANCY]);

    await pressButton('Add a life stage');
    await pressButton('Save');

    expect(screen.getByText('Choose a life stage, or add your own.')).toBeOnTheScreen();
  });

  it('edits a stage from its entry', async () => {
    const app = await openLifeView([PREGNANCY]);
    await pressButton('Pregnancy, 2008 – now');
    await pressButton(/^Pregnancy, Aug 2008/);

    await pressButton('Edit');
    await pressRadio('Trying to conceive');
    await pressButton('Save');

    expect(app.getRecords().events).toMatchObject([
      { id: PREGNANCY.id, lifeStage: 'Trying to conceive', localDate: '2008-08-01' },
    ]);
  });
});

describe('Life view', () => {
  it('collapses a year of daily notes', async () => {
    await openLifeView(DAILY_NOTES);

    expect(screen.getAllByText('Diary')).toHaveLength(24);
  });

  it('shows more notes on request', async () => {
    await openLifeView(DAILY_NOTES);

    await pressButton('Show more (341)');

    expect(screen.getAllByText('Diary')).toHaveLength(49);
  });

  it('opens the list at the tapped entry, with older entries below', async () => {
    await openLifeView(NOTES);

    await pressButton(/^Laparoscopy/);

    const headings = screen.getAllByRole('heading').flatMap(({ children }) => children);
    expect(headings).toEqual(['Timeline', 'February 2014', 'June 1985']);
  });

  it.each(['Show newer entries', 'Back to latest'])(
    'reaches newer entries through "%s"',
    async buttonName => {
      await openLifeView(NOTES);
      await pressButton(/^Laparoscopy/);

      await pressButton(buttonName);

      expect(screen.getByText('Broken wrist')).toBeOnTheScreen();
    }
  );
});
