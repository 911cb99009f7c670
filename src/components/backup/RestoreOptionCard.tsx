import type React from 'react';

import { AppText, Card, DetailRow } from '@/components/common';
import type { RestoreOutcome } from '@/domain/backup/restorePlan';
import { formatCount } from '@/utils/text';

interface RestoreOptionCardProps extends React.PropsWithChildren {
  title: string;
  description: string;
  outcome: RestoreOutcome;
}

function formatRecordCount(count: number): string {
  return count === 0 ? 'Nothing' : formatCount(count, 'record');
}

export const RestoreOptionCard: React.FC<RestoreOptionCardProps> = ({
  title,
  description,
  outcome,
  children,
}) => (
  <Card title={title}>
    <AppText variant="caption">{description}</AppText>
    <DetailRow label="Adds" value={formatRecordCount(outcome.addedCount)} />
    <DetailRow label="Updates" value={formatRecordCount(outcome.updatedCount)} />
    <DetailRow label="Removes" value={formatRecordCount(outcome.removedCount)} />
    {outcome.activatedMedicationNames.length > 0 && (
      <AppText variant="caption" tone="warning">
        Becomes active, with any reminders: {outcome.activatedMedicationNames.join(', ')}
      </AppText>
    )}
    {children}
  </Card>
);
