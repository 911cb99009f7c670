import type React from 'react';

import { MetricCard, MetricRow, TextCard } from '@/components/common';
import type { CycleFigures } from '@/domain/bleeding/cycles';
import { formatCount, formatDecimal } from '@/utils/text';

interface CycleFigureCardsProps {
  figures: CycleFigures | null;
}

export const CycleFigureCards: React.FC<CycleFigureCardsProps> = ({ figures }) => {
  if (!figures) {
    return (
      <TextCard title="No cycle lengths yet">
        A cycle runs from the first day of one episode to the first day of the next.
      </TextCard>
    );
  }
  return (
    <>
      <MetricRow>
        <MetricCard
          label="Median cycle"
          value={formatDecimal(figures.medianDays)}
          unit="days"
          caption={`From ${formatCount(figures.cycleCount, 'cycle')}, first day to first day`}
        />
      </MetricRow>
      <MetricRow>
        <MetricCard label="Shortest" value={String(figures.shortestDays)} unit="days" />
        <MetricCard label="Longest" value={String(figures.longestDays)} unit="days" />
      </MetricRow>
    </>
  );
};
