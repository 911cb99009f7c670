import type React from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField, FormField } from '@/components/common';
import type { DosingValues } from '@/domain/medications/forms/dosingForm';

interface DateFieldsProps {
  startHint?: string;
  hasEndDate?: boolean;
}

export const DateFields: React.FC<DateFieldsProps> = ({ startHint, hasEndDate = true }) => {
  const { control } = useFormContext<DosingValues>();
  return (
    <>
      <FormField control={control} name="startDate">
        {field => <DateField label="Start date" hint={startHint} {...field} />}
      </FormField>
      {hasEndDate && (
        <FormField control={control} name="endDate">
          {field => (
            <DateField
              label="End date"
              placeholder="Optional"
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        </FormField>
      )}
    </>
  );
};
