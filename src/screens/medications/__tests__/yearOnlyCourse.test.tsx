import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function addCourse(startYear: string, endYear: string) {
  const app = await renderApp();
  await openTab('Medications');
  await pressButton('Add medication');
  await enterText('Name', 'Microgynon');
  await pressButton('More options');
  await pressSwitch('I only know the years');
  await pressButton(/^Start year/);
  await pressRadio(startYear);
  await pressButton(/^End year/);
  await pressRadio(endYear);
  await pressButton('Save');
  return app;
}

async function openCourseDates(): Promise<void> {
  await pressButton(/^Microgynon,/);
  await pressButton('Edit');
  await pressButton('More options');
}

describe('a course known only by its years', () => {
  it('shows the years without a day', async () => {
    await addCourse('1997', '2007');

    await pressButton(/^Microgynon,/);

    expect(screen.getByText('1997 – 2007')).toBeOnTheScreen();
  });

  it('moves the stop event when the user corrects the end year', async () => {
    const app = await addCourse('1997', '2007');
    await openCourseDates();

    await pressButton(/^End year/);
    await pressRadio('2005');
    await pressButton('Save');

    expect(app.getRecords().events).toMatchObject([
      { localDate: '1997-01-01', datePrecision: 'year', body: 'Started at 1 tablet' },
      { localDate: '2005-01-01', datePrecision: 'year', body: 'Stopped' },
    ]);
  });

  it('dates the events by day once the user switches to exact dates', async () => {
    const app = await addCourse('1997', '2007');
    await openCourseDates();

    await pressSwitch('I only know the years');
    await pressButton('Save');

    expect(app.getRecords().events).toMatchObject([
      { localDate: '1997-01-01', datePrecision: 'day' },
      { localDate: '2007-12-31', datePrecision: 'day' },
    ]);
  });

  it('rejects an end year before the start year', async () => {
    await addCourse('2007', '1997');

    expect(screen.getByText('The end date cannot be before the start date.')).toBeOnTheScreen();
  });
});
