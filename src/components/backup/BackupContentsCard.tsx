import type React from 'react';

import { AppText, Card, DetailRow, RowContent } from '@/components/common';
import { COLLECTION_NAMES, countRecords } from '@/domain/backup/backup';
import type { RestorePlan } from '@/domain/backup/restorePlan';
import type { CollectionName } from '@/domain/records/records';
import { toLocalDate } from '@/domain/time/localDate';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatCount, formatInteger } from '@/utils/text';

interface BackupContentsCardProps {
  plan: RestorePlan;
}

const COLLECTION_LABELS: Record<CollectionName, string> = {
  checkIns: 'Check-ins',
  medications: 'Medications',
  doseLogs: 'Doses',
  events: 'Timeline entries',
  appointments: 'Appointments',
  samples: 'Health readings',
  experiments: 'Experiments',
};

export const BackupContentsCard: React.FC<BackupContentsCardProps> = ({
  plan: { backup, duplicateCount, danglingReferenceCount },
}) => {
  const { formatDate, formatInstantTime } = useDateFormatter();
  const exportDate = toLocalDate(new Date(backup.exportedAt));

  return (
    <Card>
      <RowContent
        icon="document-text-outline"
        title={`Exported ${formatDate(exportDate)} at ${formatInstantTime(backup.exportedAt)}`}
        subtitle={`${formatCount(countRecords(backup), 'record')} in this backup`}
      />
      {COLLECTION_NAMES.map(name => (
        <DetailRow
          key={name}
          label={COLLECTION_LABELS[name]}
          value={formatInteger(backup[name].length)}
        />
      ))}
      {duplicateCount > 0 && (
        <AppText variant="caption" tone="warning">
          {formatCount(duplicateCount, 'repeated record')} will be combined.
        </AppText>
      )}
      {danglingReferenceCount > 0 && (
        <AppText variant="caption" tone="warning">
          {formatCount(danglingReferenceCount, 'link leads', 'links lead')} to a record that is not
          in this backup. Every entry is still restored.
        </AppText>
      )}
    </Card>
  );
};
