import type React from 'react';

import { AppText, Card } from '@/components/common';
import { MINIMUM_ENTRY_COUNT } from '@/domain/experiments/experimentResult';
import { formatDifference } from '@/domain/experiments/experimentText';

interface ResultCardProps {
  resultDiff: number | null;
}

export const ResultCard: React.FC<ResultCardProps> = ({ resultDiff }) =>
  resultDiff === null ? (
    <Card title="Result">
      <AppText variant="metric">Not enough data</AppText>
      <AppText variant="caption">
        {`A result needs at least ${MINIMUM_ENTRY_COUNT} entries in each period. Check-ins you add later for those days still count.`}
      </AppText>
    </Card>
  ) : (
    <Card title="Result">
      <AppText variant="metric">{formatDifference(resultDiff)}</AppText>
      <AppText variant="caption">
        Your trial average minus your baseline average. It doesn’t show what caused a difference.
      </AppText>
    </Card>
  );
