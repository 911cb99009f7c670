import { buildCheckIn } from '@tests/support/builders';
import { pressButton, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('a check-in whose saved note exceeds 2,000 characters', () => {
  it('is saved with a new answer and its whole note', async () => {
    const note = 'a'.repeat(2500);
    const app = await renderApp({
      records: { checkIns: [buildCheckIn({ date: '2027-01-05', note })] },
    });
    await pressButton('Full check-in');
    await app.pickDate('Choose another day', '2027-01-05');

    await pressRadio(/^Mood 4/);
    await pressButton('Save');

    expect(app.getRecords().checkIns).toMatchObject([{ mood: 4, note }]);
  });
});
