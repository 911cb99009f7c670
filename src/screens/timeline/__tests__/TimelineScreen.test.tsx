import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildEvent } from '@tests/support/builders';
import {
  enterText,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { openTimeline } from '@tests/support/screenOpeners';
import { setTimeZone } from '@tests/support/timeZone';

const RECORDS = {
  checkIns: [
    buildCheckIn({ id: 'check-in-1', mood: 4, symptoms: [{ name: 'Night sweats', severity: 2 }] }),
  ],
  events: [
    buildEvent({ kind: 'checkin', title: 'Daily check-in', refId: 'check-in-1' }),
    buildEvent({ title: 'Awake all night', localDate: '2027-01-02', tags: ['sleep'] }),
    buildEvent({ title: 'Night in hospital', localDate: '2026-12-29', flagged: true }),
  ],
};

function listVisibleTitles(): unknown[] {
  return screen
    .queryAllByText(/^(Daily check-in|Awake all night|Night in hospital)$/)
    .flatMap(({ children }) => children);
}

describe('TimelineScreen', () => {
  it('shows the empty state before the first entry', async () => {
    await openTimeline();

    expect(screen.getByText('Your timeline starts with your first entry')).toBeOnTheScreen();
  });

  it('groups entries by month, newest first', async () => {
    await openTimeline({ records: RECORDS });

    const headings = screen.getAllByRole('heading').flatMap(({ children }) => children);

    expect(headings).toEqual(['Timeline', 'January 2027', 'December 2026']);
  });

  it('shows the answers of a check-in in its row', async () => {
    await openTimeline({ records: RECORDS });

    expect(screen.getByRole('button', { name: /^Daily check-in/ })).toHaveAccessibleName(
      'Daily check-in, 8 Jan 2027, Mood 4, Night sweats, moderate'
    );
  });

  it('filters by kind', async () => {
    await openTimeline({ records: RECORDS });

    await pressCheckbox('Notes');

    expect(listVisibleTitles()).toEqual(['Awake all night', 'Night in hospital']);
  });

  it('filters by tag', async () => {
    await openTimeline({ records: RECORDS });

    await pressButton('Tags');
    await pressCheckbox('#sleep');
    await pressButton('Done');

    expect(listVisibleTitles()).toEqual(['Awake all night']);
  });

  it('combines the search with the Flagged filter', async () => {
    await openTimeline({ records: RECORDS });

    await pressButton('Search');
    await enterText('Search your timeline', 'awake');
    await pressCheckbox('Flagged');

    expect(screen.getByText('No entries match')).toBeOnTheScreen();
  });

  it('clears the query when the user closes the search', async () => {
    await openTimeline({ records: RECORDS });
    await pressButton('Search');
    await enterText('Search your timeline', 'hospital');

    await pressButton('Close search');

    expect(listVisibleTitles()).toHaveLength(3);
  });
});

describe('dates across time zones', () => {
  it('shows flow logged late on 25 May in Los Angeles on 25 May', async () => {
    setTimeZone('America/Los_Angeles');
    await renderApp({ now: '2027-05-25T22:30' });
    await pressButton('Full check-in');
    await pressRadio('Flow: Light');
    await pressButton('Save');

    await openTab('Timeline');

    expect(screen.getByLabelText('Daily check-in, 25 May 2027, Light flow')).toBeOnTheScreen();
  });

  it('keeps a note of 1 January in Auckland on 1 January in London', async () => {
    setTimeZone('Pacific/Auckland');
    const app = await openTimeline({ now: '2027-01-01T08:00' });
    await pressButton('Add a note');
    await enterText('Title', 'New year');
    await pressButton('Save');

    setTimeZone('Europe/London');
    await app.restartApp();
    await openTab('Timeline');

    expect(screen.getByLabelText('New year, 1 Jan 2027')).toBeOnTheScreen();
  });
});
