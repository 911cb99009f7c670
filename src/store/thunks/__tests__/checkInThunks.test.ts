import { openStore } from '@tests/support/openStore';

import { saveDailyCheckIn } from '../checkInThunks';

describe('saveDailyCheckIn', () => {
  it.each([
    ['2027-01-08', 'Check-in saved'],
    ['2027-01-05', 'Check-in saved for Tue 5 Jan'],
  ])('confirms a check-in for %s with "%s"', async (date, expectedMessage) => {
    const { store } = await openStore();

    await store.dispatch(saveDailyCheckIn({ date, mood: 4 }));

    expect(store.getState().session.toast?.message).toBe(expectedMessage);
  });
});
