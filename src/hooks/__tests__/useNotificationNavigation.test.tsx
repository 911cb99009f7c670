import { screen } from '@testing-library/react-native';

import { buildMedication } from '@tests/support/builders';
import { openTab, pressButton, pressRadio, runAndSettle } from '@tests/support/interactions';
import { deliverNotifications } from '@tests/support/reminders';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';

const options = { now: '2027-01-08T07:59', records: { medications: [buildMedication()] } };

async function tapNotification({ services }: RenderedApp): Promise<void> {
  await runAndSettle(() => deliverNotifications(services, '2027-01-08T08:00'));
  await runAndSettle(() => services.reminderScheduler.pressNotification('Your 08:00 dose'));
}

describe('a tap on a notification', () => {
  it('opens Today from a pushed screen of another tab', async () => {
    const app = await renderApp(options);
    await openTab('More');
    await pressButton('About');

    await tapNotification(app);

    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('closes a form without edits that covers Today', async () => {
    const app = await renderApp(options);
    await pressButton('Full check-in');

    await tapNotification(app);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('keeps the edits of a form that covers Today after "Keep editing"', async () => {
    const app = await renderApp(options);
    await pressButton('Full check-in');
    await pressRadio(/^Energy 4/);

    await tapNotification(app);
    await app.answerDialog('Keep editing');

    expect(screen.getByRole('radio', { name: /^Energy 4/ })).toBeChecked();
  });
});
