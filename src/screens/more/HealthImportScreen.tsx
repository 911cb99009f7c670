import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  AppText,
  Button,
  Card,
  FieldError,
  FormField,
  ProgressBar,
  Screen,
} from '@/components/common';
import { AutomaticImportCard } from '@/components/healthImport/AutomaticImportCard';
import { ImportRangeCard } from '@/components/healthImport/ImportRangeCard';
import { ImportResultBanner } from '@/components/healthImport/ImportResultBanner';
import { SignalPicker } from '@/components/healthImport/SignalPicker';
import {
  createHealthImportFormSchema,
  type HealthImportRequest,
} from '@/domain/healthImport/healthImportForm';
import { SIGNAL_TYPES } from '@/domain/samples/healthSample';
import { getTrailingRange, toLocalDate } from '@/domain/time/localDate';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useScrollToTopOnChange } from '@/hooks/useScrollToTopOnChange';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { selectSettings } from '@/store/selectors/settingsSelectors';
import { importHealthSignals, type HealthImportResult } from '@/store/thunks/healthImportThunks';

const DEFAULT_IMPORT_DAYS = 30;

const HealthImportScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const { formatDate } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const { lastImportAt } = useAppSelector(selectSettings);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<HealthImportResult | null>(null);
  const scrollViewRef = useScrollToTopOnChange(result);
  const { control, handleSubmit } = useForm<HealthImportRequest>({
    mode: 'onChange',
    resolver: zodResolver(createHealthImportFormSchema(today)),
    defaultValues: {
      types: [...SIGNAL_TYPES],
      range: getTrailingRange(today, DEFAULT_IMPORT_DAYS),
    },
  });

  const [handleImport, isImporting] = useAsyncAction(() =>
    handleSubmit(async request => {
      setResult(null);
      setResult(await dispatch(importHealthSignals(request, setProgress)));
      setProgress(0);
    })()
  );

  return (
    <Screen
      title="Health import"
      subtitle={
        lastImportAt ? `Last import ${formatDate(toLocalDate(new Date(lastImportAt)))}` : undefined
      }
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {isImporting && <ProgressBar label="Importing" fraction={progress} />}
          <Button label="Import" isBusy={isImporting} onPress={handleImport} />
        </>
      }
    >
      {result && <ImportResultBanner result={result} />}
      <FormField control={control} name="types">
        {({ error, ...field }) => (
          <Card title="Signals">
            <AppText variant="caption">
              Perennial copies one value a day from your phone’s health app. It asks for access when
              you tap Import.
            </AppText>
            <SignalPicker {...field} />
            <FieldError message={error} />
          </Card>
        )}
      </FormField>
      <FormField control={control} name="range">
        {field => <ImportRangeCard {...field} />}
      </FormField>
      <AutomaticImportCard />
    </Screen>
  );
};

export default HealthImportScreen;
