import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'react-redux';

import { planFileImport } from '@/domain/imports/fileImportPlan';
import { summarizeImport } from '@/domain/imports/importSummary';
import type { MoodRatings } from '@/domain/imports/moodRatings';
import type { ParsedImport } from '@/domain/imports/parsedImport';
import type { RootState } from '@/store/rootReducer';

import { useServices } from './useServices';

/**
 * Returns what importing would add and leave out. It does not subscribe to the records, because
 * the commit changes them while the preview is still on screen.
 */
export function useImportPreview(parsedImport: ParsedImport, moodRatings: MoodRatings) {
  const store = useStore<RootState>();
  const { clock } = useServices();
  // A tapped rating is drawn before years of days are planned again.
  const deferredRatings = useDeferredValue(moodRatings);

  return useMemo(() => {
    const dryRunContext = { now: clock.getNow(), createId: () => 'dry-run' };
    const plan = planFileImport(store.getState(), parsedImport, deferredRatings, dryRunContext);
    return { summary: summarizeImport(plan), omissions: plan.omissions };
  }, [store, clock, parsedImport, deferredRatings]);
}
