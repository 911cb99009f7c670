import { useMemo } from 'react';

import { buildSummary } from '@/domain/summary/buildSummary';
import type { Summary, SummaryRequest } from '@/domain/summary/summary';
import { selectSummarySources } from '@/store/selectors/summarySelectors';

import { useAppSelector } from './storeHooks';
import { useDateFormatter } from './useDateFormatter';

export function useSummary({
  range: { fromDate, toDate },
  appointment,
  excludedSectionKeys,
  excludedMedicationIds,
}: SummaryRequest): Summary {
  const sources = useAppSelector(selectSummarySources);
  const formatter = useDateFormatter();
  return useMemo(() => {
    const range = { fromDate, toDate };
    const request = { range, appointment, excludedSectionKeys, excludedMedicationIds };
    return buildSummary(sources, request, formatter);
  }, [
    sources,
    fromDate,
    toDate,
    appointment,
    excludedSectionKeys,
    excludedMedicationIds,
    formatter,
  ]);
}
