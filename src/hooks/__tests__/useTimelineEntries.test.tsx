import { renderHook } from '@testing-library/react-native';
import type React from 'react';
import { Provider } from 'react-redux';

import { toInsert } from '@/domain/records/recordChanges';
import { listDates } from '@/domain/time/localDate';
import { saveChanges } from '@/store/thunks/saveThunks';
import { buildDoseLog, buildEvent } from '@tests/support/builders';
import { runAndSettle } from '@tests/support/interactions';
import { openStore } from '@tests/support/openStore';

import { useTimelineEntries } from '../useTimelineEntries';

const EVENTS = listDates('2026-10-01', '2026-12-31').map(localDate => buildEvent({ localDate }));

async function renderEntries() {
  const { store } = await openStore({ records: { events: EVENTS } });
  const wrapper = ({ children }: React.PropsWithChildren) => (
    <Provider store={store}>{children}</Provider>
  );
  return { store, result: renderHook(() => useTimelineEntries({}), { wrapper }).result };
}

describe('useTimelineEntries', () => {
  it('starts with the newest month', async () => {
    const { result } = await renderEntries();

    expect(result.current.entries).toHaveLength(31);
  });

  it('appends the next month on loadMore', async () => {
    const { result } = await renderEntries();

    await runAndSettle(result.current.loadMore);

    expect(result.current.entries).toHaveLength(61);
  });

  it('does not re-render when a dose is recorded', async () => {
    const { store, result } = await renderEntries();
    const previousResult = result.current;

    await runAndSettle(() => store.dispatch(saveChanges({ doseLogs: [toInsert(buildDoseLog())] })));

    expect(result.current).toBe(previousResult);
  });
});
