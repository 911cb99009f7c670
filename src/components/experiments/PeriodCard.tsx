import type React from 'react';

import { AppText, Card, ProgressBar } from '@/components/common';
import { MINIMUM_ENTRY_COUNT } from '@/domain/experiments/experimentResult';
import type { PeriodProgress } from '@/domain/experiments/experimentSummary';
import { PERIOD_LABELS } from '@/domain/experiments/experimentText';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatCount, joinParts } from '@/utils/text';

interface PeriodCardProps {
  period: PeriodProgress;
  isCurrent: boolean;
}

export const PeriodCard: React.FC<PeriodCardProps> = ({ period, isCurrent }) => {
  const { formatDate } = useDateFormatter();
  const { name, fromDate, toDate, dayCount, elapsedDayCount, entryCount } = period;
  const title = joinParts(
    [PERIOD_LABELS[name], isCurrent ? `day ${elapsedDayCount} of ${dayCount}` : `${dayCount} days`],
    ', '
  );
  const entries = formatCount(entryCount, 'entry', 'entries');

  return (
    <Card title={title}>
      {isCurrent && <ProgressBar label={title} fraction={elapsedDayCount / dayCount} />}
      <AppText>
        {joinParts([
          isCurrent ? `${entries} so far` : entries,
          entryCount < MINIMUM_ENTRY_COUNT && `${MINIMUM_ENTRY_COUNT - entryCount} more needed`,
        ])}
      </AppText>
      <AppText variant="caption">{`${formatDate(fromDate)} – ${formatDate(toDate)}`}</AppText>
    </Card>
  );
};
