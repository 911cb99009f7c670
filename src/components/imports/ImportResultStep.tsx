import type React from 'react';

import { Banner, Button, Screen } from '@/components/common';
import type { ImportSummary } from '@/domain/imports/importSummary';
import type { ImportFormat } from '@/domain/imports/parsedImport';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/utils/text';

import { ImportSummaryCard } from './ImportSummaryCard';

interface ImportResultStepProps {
  format: ImportFormat;
  summary: ImportSummary;
  onRestart: () => void;
}

export const ImportResultStep: React.FC<ImportResultStepProps> = ({
  format,
  summary,
  onRestart,
}) => {
  const navigation = useAppNavigation();

  return (
    <Screen
      title="Import finished"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Banner
        variant="success"
        title={`Imported ${formatCount(summary.dayCount, 'day')}`}
        message="Your history is now in your timeline and calendar."
      />
      <ImportSummaryCard format={format} summary={summary} />
      <Button variant="secondary" label="Import another file" onPress={onRestart} />
    </Screen>
  );
};
