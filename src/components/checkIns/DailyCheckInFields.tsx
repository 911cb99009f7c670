import type React from 'react';
import type { Control } from 'react-hook-form';

import {
  Card,
  FieldError,
  FormField,
  FormTextField,
  RatingScale,
  SwitchRow,
} from '@/components/common';
import type { DailyCheckInValues } from '@/domain/checkIns/checkInForms';
import { RATING_WORDS } from '@/domain/checkIns/checkInText';

import { FlowPicker } from './FlowPicker';
import { SymptomPicker } from './SymptomPicker';

interface DailyCheckInFieldsProps {
  control: Control<DailyCheckInValues>;
  symptomSuggestions: readonly string[];
}

const RATINGS = [
  { name: 'mood', label: 'Mood' },
  { name: 'energy', label: 'Energy' },
  { name: 'sleep', label: 'Sleep quality' },
] as const;

export const DailyCheckInFields: React.FC<DailyCheckInFieldsProps> = ({
  control,
  symptomSuggestions,
}) => (
  <>
    <FormField control={control} name="date">
      {({ error }) => <FieldError message={error} />}
    </FormField>
    <Card>
      {RATINGS.map(({ name, label }) => (
        <FormField key={name} control={control} name={name}>
          {field => <RatingScale label={label} words={RATING_WORDS[name]} {...field} />}
        </FormField>
      ))}
    </Card>
    <Card title="Symptoms">
      <FormField control={control} name="symptoms">
        {field => <SymptomPicker suggestions={symptomSuggestions} {...field} />}
      </FormField>
    </Card>
    <Card title="Period flow">
      <FormField control={control} name="flow">
        {field => <FlowPicker {...field} />}
      </FormField>
    </Card>
    <Card>
      <FormField control={control} name="painScore">
        {field => <RatingScale label="Pain" hint="Optional" minimum={0} maximum={10} {...field} />}
      </FormField>
      <FormField control={control} name="isActivityLimited">
        {field => <SwitchRow label="Limited my day" {...field} />}
      </FormField>
    </Card>
    <Card>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Anything you want to remember"
        multiline
      />
    </Card>
  </>
);
