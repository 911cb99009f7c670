import type React from 'react';

import { Card, CardRows, DetailRow, RowContent } from '@/components/common';
import type { ImportSummary } from '@/domain/imports/importSummary';
import { FORMAT_NAMES } from '@/domain/imports/importText';
import type { ImportFormat } from '@/domain/imports/parsedImport';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { COLORS } from '@/theme';
import { formatCount, joinParts } from '@/utils/text';

interface ImportSummaryCardProps {
  format: ImportFormat;
  summary: ImportSummary;
}

export const ImportSummaryCard: React.FC<ImportSummaryCardProps> = ({ format, summary }) => {
  const { formatDate } = useDateFormatter();
  const { fromDate, toDate } = summary.dateRange;

  return (
    <Card>
      <CardRows>
        <RowContent
          icon="calendar-outline"
          iconColor={COLORS.sky}
          title={`${formatCount(summary.dayCount, 'day')} from ${FORMAT_NAMES[format]}`}
          subtitle={joinParts(
            [formatDate(fromDate), toDate !== fromDate && formatDate(toDate)],
            ' – '
          )}
        />
        {summary.categories.map(({ label, dayCount }) => (
          <DetailRow key={label} label={label} value={formatCount(dayCount, 'day')} />
        ))}
      </CardRows>
    </Card>
  );
};
