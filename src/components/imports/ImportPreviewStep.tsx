import type React from 'react';
import { useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { AppText, Banner, Button, Screen } from '@/components/common';
import type { ImportSummary } from '@/domain/imports/importSummary';
import { FORMAT_NAMES } from '@/domain/imports/importText';
import { listCustomMoods, type MoodRatings } from '@/domain/imports/moodRatings';
import type { ParsedImport } from '@/domain/imports/parsedImport';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useImportPreview } from '@/hooks/useImportPreview';
import { commitFileImport } from '@/store/thunks/fileImportThunks';
import { formatCount } from '@/utils/text';

import { CustomMoodRatings } from './CustomMoodRatings';
import { ImportSummaryCard } from './ImportSummaryCard';
import { OmissionList } from './OmissionList';

interface ImportPreviewStepProps {
  parsedImport: ParsedImport;
  onImported: (summary: ImportSummary) => void;
  onCancel: () => void;
}

export const ImportPreviewStep: React.FC<ImportPreviewStepProps> = ({
  parsedImport,
  onImported,
  onCancel,
}) => {
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  const [moodRatings, setMoodRatings] = useState<MoodRatings>(new Map());
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const customMoods = useMemo(() => listCustomMoods(parsedImport), [parsedImport]);
  const { summary, omissions } = useImportPreview(parsedImport, moodRatings);

  const [handleImport, isImporting] = useAsyncAction(async () => {
    const result = await dispatch(commitFileImport(parsedImport, moodRatings));
    setHasSaveFailed(!result.isSaved);
    if (!result.isSaved) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    else if (result.summary) onImported(result.summary);
    else onCancel();
  });

  const footer = summary ? (
    <Button
      label={`Import ${formatCount(summary.dayCount, 'day')}`}
      isBusy={isImporting}
      onPress={handleImport}
    />
  ) : null;

  return (
    <Screen title="Check your import" footer={footer} scrollViewRef={scrollViewRef}>
      {hasSaveFailed && (
        <Banner
          variant="error"
          title="The import could not be saved"
          message="Your records are unchanged. Free some space on this phone, then try again."
        />
      )}
      {summary ? (
        <ImportSummaryCard format={parsedImport.format} summary={summary} />
      ) : (
        <Banner
          title="Nothing new to import"
          message={`This ${FORMAT_NAMES[parsedImport.format]} file adds nothing to your records.`}
        />
      )}
      {summary && summary.updatedCheckInCount > 0 && (
        <AppText variant="caption">
          {`You already have a check-in on ${formatCount(summary.updatedCheckInCount, 'day')}. Only the questions you left blank are filled in.`}
        </AppText>
      )}
      {customMoods.length > 0 && (
        <CustomMoodRatings moods={customMoods} ratings={moodRatings} onChange={setMoodRatings} />
      )}
      {omissions.length > 0 && <OmissionList omissions={omissions} />}
      <Button variant="secondary" label="Start again" isDisabled={isImporting} onPress={onCancel} />
    </Screen>
  );
};
