import { pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('the mood scale on Today', () => {
  it('corrects a mis-tapped mood with one tap', async () => {
    const app = await renderApp();
    await pressRadio(/^Mood 2/);

    await pressRadio(/^Mood 4/);

    expect(app.getRecords().checkIns).toMatchObject([{ mood: 4 }]);
  });

  it('keeps the mood on a double tap', async () => {
    const app = await renderApp();

    await pressRadio(/^Mood 4/);
    await pressRadio(/^Mood 4/);

    expect(app.getRecords().checkIns).toMatchObject([{ mood: 4 }]);
  });
});
