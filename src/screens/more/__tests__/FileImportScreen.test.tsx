import { screen } from '@testing-library/react-native';

import { readImportFixture } from '@tests/support/importFiles';
import {
  chooseImportFile,
  importFixture,
  openImportScreen,
} from '@tests/support/importInteractions';
import { pressButton, pressRadio, runAndSettle } from '@tests/support/interactions';
import type { RenderedApp } from '@tests/support/renderApp';

/** Starts a read that stays pending until `resumeRead` is called. */
async function startBlockedRead({ services }: RenderedApp) {
  const bytes = Buffer.from(readImportFixture('apple-export.xml'));
  let resolveChunk: (chunk: Uint8Array) => void;
  const readChunk = jest.fn(() => new Promise<Uint8Array>(resolve => (resolveChunk = resolve)));
  const close = jest.fn();
  const openReader = jest.fn(() => ({ readChunk, close }));
  services.files.stageFile('export.xml', bytes, { openReader });
  await pressButton('Choose a file');
  return {
    openReader,
    readChunk,
    close,
    resumeRead: () => runAndSettle(() => resolveChunk(bytes)),
  };
}

async function importWhileWritesFail(): Promise<RenderedApp> {
  const app = await openImportScreen();
  await chooseImportFile(app, 'drip.csv');
  app.services.storage.isWriteFailing = true;
  await pressButton('Import 5 days');
  return app;
}

describe('FileImportScreen', () => {
  it('stays on the instructions when the user closes the picker', async () => {
    await openImportScreen();

    await pressButton('Choose a file');

    expect(screen.getByText(/Export All Health Data/)).toBeOnTheScreen();
  });

  it('previews the date range, the counts and what is left out', async () => {
    await chooseImportFile(await openImportScreen(), 'apple-export.xml');

    expect(screen.getByText('4 days from Apple Health')).toBeOnTheScreen();
    expect(screen.getByText('9 Nov 2026 – 5 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('1 entry with an unrecognised value')).toBeOnTheScreen();
  });

  it('saves nothing during the preview', async () => {
    const app = await openImportScreen();

    await chooseImportFile(app, 'drip.csv');

    expect(app.getRecords().checkIns).toEqual([]);
  });

  it('imports a custom mood with the rating that the user gives it', async () => {
    const app = await openImportScreen();
    await chooseImportFile(app, 'moods.csv', 'full_date,mood\n2027-01-05,foggy');

    await pressRadio(/^foggy 2 of 5/);
    await pressButton('Import 1 day');

    expect(app.getRecords().checkIns).toMatchObject([{ date: '2027-01-05', mood: 2 }]);
  });

  it('offers nothing to import from the same file again', async () => {
    const app = await importFixture('drip.csv');
    await pressButton('Import from another app');

    await chooseImportFile(app, 'drip.csv');

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    await importWhileWritesFail();

    expect(screen.getByText('The import could not be saved')).toBeOnTheScreen();
  });

  it('allows a retry after a failed save', async () => {
    const app = await importWhileWritesFail();

    app.services.storage.isWriteFailing = false;
    await pressButton('Import 5 days');

    expect(screen.getByText('Imported 5 days')).toBeOnTheScreen();
  });

  it('lists the supported formats for valid JSON of an unknown shape', async () => {
    await chooseImportFile(await openImportScreen(), 'data.json', '{"periods":[]}');

    expect(screen.getByText(/Apple Health.*Clue.*Daylio.*drip.*Flo/)).toBeOnTheScreen();
  });

  it('quotes a date whose day and month order is ambiguous', async () => {
    await chooseImportFile(
      await openImportScreen(),
      'drip.csv',
      'date,bleeding.value\n01/02/2026,1'
    );

    expect(screen.getByText(/“01\/02\/2026”.*year-month-day/)).toBeOnTheScreen();
  });

  it('points a Perennial backup to Backup and restore', async () => {
    const backup = '{"schemaVersion":1,"checkIns":[],"doseLogs":[]}';

    await chooseImportFile(await openImportScreen(), 'backup.json', backup);

    expect(screen.getByRole('button', { name: 'Open Backup and restore' })).toBeOnTheScreen();
  });

  it('explains a file that the system cannot open', async () => {
    const app = await openImportScreen();
    app.services.files.stageFile('export.zip', 'content', {
      openReader() {
        throw new Error('ENOENT');
      },
    });

    await pressButton('Choose a file');

    expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
  });

  it('shows progress while it reads', async () => {
    await startBlockedRead(await openImportScreen());

    expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();
  });

  it('returns to the instructions without an error after Cancel', async () => {
    const { resumeRead } = await startBlockedRead(await openImportScreen());

    await pressButton('Cancel');
    await resumeRead();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
    expect(screen.queryByText('The file could not be opened')).toBeNull();
  });

  it.each(['Cancel', 'Back'])('stops reading and releases the file on %s', async buttonName => {
    const app = await openImportScreen();
    const { openReader, readChunk, close, resumeRead } = await startBlockedRead(app);

    await pressButton(buttonName);
    await resumeRead();

    expect(readChunk).toHaveBeenCalledTimes(1);
    expect(close).toHaveBeenCalledTimes(openReader.mock.calls.length);
    expect(app.services.files.temporaryFileNames.size).toBe(0);
  });
});
