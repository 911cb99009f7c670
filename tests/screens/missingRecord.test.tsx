import { screen } from '@testing-library/react-native';

import { loadRecords } from '@dev/scenarios/loadRecords';
import { enterText, pressButton, runAndSettle } from '@tests/support/interactions';
import type { RenderedApp } from '@tests/support/renderApp';

import { openScreen } from './openScreen';
import { SCREENS } from './screenTable';

function deleteAllRecords(app: RenderedApp): Promise<void> {
  return runAndSettle(() => app.store.dispatch(loadRecords({})));
}

describe('when the records are replaced from elsewhere', () => {
  it.each(SCREENS.filter(({ recordParams }) => recordParams))(
    '$name closes with its record',
    async ({ name, recordParams }) => {
      const app = await openScreen(name, recordParams);
      expect(screen.queryByRole('heading', { name: 'More' })).toBeNull();

      await deleteAllRecords(app);

      expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
    }
  );

  it('every stacked screen of the record closes', async () => {
    const app = await openScreen('MedicationDetail', { medicationId: 'medication-1' });
    await pressButton(/^Dose history/);
    await pressButton('Add a dose');

    await deleteAllRecords(app);

    expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
  });

  it('a note that the user keeps editing is saved as a new one', async () => {
    const app = await openScreen('NoteEdit', { eventId: 'note-1' });
    await enterText('Text', 'Fourth night running');

    await deleteAllRecords(app);
    await app.answerDialog('Keep editing');
    await pressButton('Save');

    expect(app.getRecords().events).toMatchObject([{ body: 'Fourth night running' }]);
  });
});
