import type React from 'react';

import { Banner } from '@/components/common';
import { SIGNAL_LABELS } from '@/domain/samples/sampleText';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import type { HealthImportResult } from '@/store/thunks/healthImportThunks';
import { formatInteger, joinParts } from '@/utils/text';

interface ImportResultBannerProps {
  result: HealthImportResult;
}

export const ImportResultBanner: React.FC<ImportResultBannerProps> = ({ result }) => {
  const { systemSettings } = useServices();
  const { formatDate } = useDateFormatter();
  const { status, importedCount, skippedCount, deniedTypes, firstReadableDate } = result;

  if (status === 'refused') {
    return (
      <Banner
        variant="error"
        title="No access granted; you can change this in Settings"
        action={{ label: 'Open settings', onPress: () => void systemSettings.openAppSettings() }}
      />
    );
  }

  const counts = `${formatInteger(importedCount)} imported, ${formatInteger(skippedCount)} skipped`;
  const deniedLabels = deniedTypes.map(type => SIGNAL_LABELS[type].toLowerCase());
  const notes = [
    skippedCount > 0 && 'Skipped values are duplicates of ones you already have.',
    deniedLabels.length > 0 && `No access to: ${deniedLabels.join(', ')}.`,
    firstReadableDate && `Your phone only shares days from ${formatDate(firstReadableDate)}.`,
  ];

  if (status === 'failed') {
    const message = `${counts}. Everything already saved is kept. Try again for the rest.`;
    return <Banner variant="error" title="The import didn’t finish" message={message} />;
  }
  if (importedCount + skippedCount === 0) {
    const hint = 'Try other dates, or check Perennial’s access in your phone’s health app.';
    return (
      <Banner variant="error" title="Nothing found" message={joinParts([hint, ...notes], ' ')} />
    );
  }
  const message = joinParts(['Each day has one entry on your timeline.', ...notes], ' ');
  return <Banner variant="success" title={counts} message={message} />;
};
