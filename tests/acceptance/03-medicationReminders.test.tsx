import { enterText, pressButton } from '@tests/support/interactions';
import type { RenderedApp } from '@tests/support/renderApp';
import { openMedicationForm } from '@tests/support/screenOpeners';

async function addTwiceDailyMedication(): Promise<RenderedApp> {
  const app = await openMedicationForm({ now: '2027-01-08T09:00' });
  await enterText('Name', 'Metformin');
  await enterText('Amount', '1');
  await pressButton('Add a time');
  await pressButton('Save');
  return app;
}

async function stopMedication(): Promise<void> {
  await pressButton(/^Metformin,/);
  await pressButton('Stop');
  await pressButton('Stop medication');
}

describe('acceptance check 3: medication reminders', () => {
  it('has exactly two pending notifications for a daily medication at 08:00 and 20:00', async () => {
    const { services } = await addTwiceDailyMedication();

    expect(services.reminderScheduler.getPendingNotifications()).toMatchObject([
      { reminder: { fireAt: '2027-01-08T20:00:00.000Z', repeatsDaily: true } },
      { reminder: { fireAt: '2027-01-09T08:00:00.000Z', repeatsDaily: true } },
    ]);
  });

  it('clears the notifications when the medication is stopped', async () => {
    const { services } = await addTwiceDailyMedication();

    await stopMedication();

    expect(services.reminderScheduler.getPendingNotifications()).toEqual([]);
  });

  it('adds a timeline event when the medication is stopped', async () => {
    const app = await addTwiceDailyMedication();

    await stopMedication();

    const stopEvents = app.getRecords().events.filter(({ body }) => body.startsWith('Stopped'));
    expect(stopEvents).toMatchObject([{ kind: 'medication_change', title: 'Metformin' }]);
  });

  it('clears the notifications when the medication is deleted', async () => {
    const app = await addTwiceDailyMedication();

    await pressButton(/^Metformin,/);
    await pressButton('Delete');
    await app.answerDialog('Delete');

    expect(app.services.reminderScheduler.getPendingNotifications()).toEqual([]);
  });
});
