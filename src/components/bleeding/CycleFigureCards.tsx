import type React from 'react';

import { AppText, Card, MetricCard, MetricRow } from '@/components/common';
import type { CycleFigures } from '@/domain/bleeding/cycles';
import { formatCount, formatDecimal } from '@/utils/text';

interface CycleFigureCardsProps {
  figures: CycleFigures | null;
}

export const CycleFigureCards: React.FC<CycleFigureCardsProps> = ({ figures }) => {
  if (!figures) {
    return (
      <Card title="No cycle lengths yet">
        <AppText variant="caption">
          A cycle runs from the first day of one episode to the first day of the next.
        </AppText>
      </Card>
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
