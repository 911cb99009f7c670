import { buildMedication } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import type { RenderedApp } from '@tests/support/renderApp';
import { openMedicationDetail } from '@tests/support/screenOpeners';

/** Reopens the app after three unanswered daily doses, and ends on the confirmation dialog. */
async function pressMissedRunButton(): Promise<RenderedApp> {
  const app = await openMedicationDetail(buildMedication());
  await pressButton(/^Dose history/);
  await app.reopenApp('2027-01-11T09:00');
  await pressButton('Mark 3 missed doses as taken, from 8 Jan 2027 to 10 Jan 2027');
  return app;
}

function listStatuses(app: RenderedApp): string[] {
  return app.getRecords().doseLogs.map(log => log.status);
}

describe('a run of missed doses', () => {
  it('is marked as taken after confirmation', async () => {
    const app = await pressMissedRunButton();

    await app.answerDialog('Mark as taken');

    expect(listStatuses(app)).toEqual(['taken', 'taken', 'taken']);
  });

  it('stays missed after Cancel', async () => {
    const app = await pressMissedRunButton();

    await app.answerDialog('Cancel');

    expect(listStatuses(app)).toEqual(['missed', 'missed', 'missed']);
  });

  it('returns to missed on Undo', async () => {
    const app = await pressMissedRunButton();
    await app.answerDialog('Mark as taken');

    await pressButton('Undo: Doses marked as taken');

    expect(listStatuses(app)).toEqual(['missed', 'missed', 'missed']);
  });
});
