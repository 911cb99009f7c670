import type React from 'react';
import { useState } from 'react';

import { AppText, Button, Screen } from '@/components/common';
import { ExportInstructions } from '@/components/imports/ExportInstructions';
import { ImportPreviewStep } from '@/components/imports/ImportPreviewStep';
import { ImportResultStep } from '@/components/imports/ImportResultStep';
import { ReadErrorBanner } from '@/components/imports/ReadErrorBanner';
import { ReadProgressStep } from '@/components/imports/ReadProgressStep';
import type { ImportSummary } from '@/domain/imports/importSummary';
import { useImportFileReader } from '@/hooks/useImportFileReader';

const FileImportScreen: React.FC = () => {
  const { readState, isBusy, chooseFile, resetReader } = useImportFileReader();
  const [savedSummary, setSavedSummary] = useState<ImportSummary | null>(null);

  const handleRestart = () => {
    setSavedSummary(null);
    resetReader();
  };

  if (readState.status === 'reading') {
    return <ReadProgressStep fraction={readState.fraction} onCancel={handleRestart} />;
  }
  if (readState.status === 'parsed') {
    const { parsedImport } = readState;
    return savedSummary ? (
      <ImportResultStep
        format={parsedImport.format}
        summary={savedSummary}
        onRestart={handleRestart}
      />
    ) : (
      <ImportPreviewStep
        parsedImport={parsedImport}
        onImported={setSavedSummary}
        onCancel={handleRestart}
      />
    );
  }
  return (
    <Screen
      title="Import from another app"
      footer={<Button label="Choose a file" isBusy={isBusy} onPress={chooseFile} />}
    >
      {readState.status === 'failed' && <ReadErrorBanner error={readState.error} />}
      <AppText>
        Bring your history with you. The file is read on this phone, you see what will be added
        first, and your own answers are never replaced.
      </AppText>
      <ExportInstructions />
    </Screen>
  );
};

export default FileImportScreen;
