import type React from 'react';
import type { Control } from 'react-hook-form';

import { Card, FormField, FormTextField } from '@/components/common';
import { getNearestRegimen } from '@/domain/medications/regimens';
import { formatDose } from '@/domain/medications/regimenText';
import type { ReportFormValues } from '@/domain/report/reportForm';
import type { Summary } from '@/domain/summary/summary';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectMedications } from '@/store/selectors/recordSelectors';

import { InclusionSwitches } from './InclusionSwitches';

interface ReportFieldsProps {
  control: Control<ReportFormValues>;
  /** The summary without exclusions; each of its sections gets a switch. */
  fullSummary: Summary;
}

export const ReportFields: React.FC<ReportFieldsProps> = ({ control, fullSummary }) => {
  const sectionOptions = fullSummary.sections.map(({ key, title }) => ({ id: key, label: title }));
  const medicationOptions = useAppSelector(selectMedications).map(medication => ({
    id: medication.id,
    label: medication.name,
    hint: formatDose(getNearestRegimen(medication, fullSummary.range.toDate)),
  }));

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="personName"
          label="Your name (optional)"
          hint="Printed at the top of this report only."
          autoCapitalize="words"
          autoComplete="name"
        />
      </Card>
      <FormField control={control} name="excludedSectionKeys">
        {({ value, onChange }) => (
          <InclusionSwitches
            title="Sections to include"
            options={sectionOptions}
            excludedIds={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormField control={control} name="excludedMedicationIds">
        {({ value, onChange }) => (
          <InclusionSwitches
            title="Medications to include"
            hint="Leaving one out also removes the questions and entries that name it. Check Preview for places where you called it something else."
            options={medicationOptions}
            excludedIds={value}
            onChange={onChange}
          />
        )}
      </FormField>
    </>
  );
};
