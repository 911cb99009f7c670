import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm } from 'react-hook-form';

import { Card, FormField, FormScreen, TextCard } from '@/components/common';
import { PeriodFields } from '@/components/experiments/PeriodFields';
import { ProductField } from '@/components/experiments/ProductField';
import { experimentFormSchema, type ExperimentValues } from '@/domain/experiments/experimentForm';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import type { AppScreenProps } from '@/navigation/types';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { startExperiment } from '@/store/thunks/experimentThunks';

const DEFAULT_PERIOD_DAYS = 14;

const ExperimentSetupScreen: React.FC<AppScreenProps<'ExperimentSetup'>> = ({ route }) => {
  const { question, metric, guidance } = route.params.template;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const form = useForm<ExperimentValues>({
    resolver: zodResolver(experimentFormSchema),
    defaultValues: {
      template: question,
      metric,
      medicationId: null,
      baselineStart: today,
      baselineDays: DEFAULT_PERIOD_DAYS,
      trialDays: DEFAULT_PERIOD_DAYS,
    },
  });

  return (
    <FormScreen
      title="New experiment"
      saveLabel="Start experiment"
      form={form}
      onSubmit={values => dispatch(startExperiment(values))}
    >
      <TextCard title={question}>{guidance}</TextCard>
      {metric === 'benefit' && (
        <FormField control={form.control} name="medicationId">
          {field => <ProductField {...field} />}
        </FormField>
      )}
      <Card>
        <PeriodFields control={form.control} />
      </Card>
    </FormScreen>
  );
};

export default ExperimentSetupScreen;
