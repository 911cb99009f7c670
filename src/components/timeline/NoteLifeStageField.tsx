import type React from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { FormField, SelectField } from '@/components/common';
import { getLifeStageOnDate, listLifeStageNames } from '@/domain/lifeStages/lifeStages';
import { parseDateInput } from '@/domain/timeline/approximateDate';
import type { NoteFields, NoteFormValues } from '@/domain/timeline/noteForm';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectLifeStages } from '@/store/selectors/lifeStageSelectors';

interface NoteLifeStageFieldProps {
  control: Control<NoteFormValues, unknown, NoteFields>;
}

/** Shows the stage of the note's date as the placeholder while `lifeStage` is null. */
export const NoteLifeStageField: React.FC<NoteLifeStageFieldProps> = ({ control }) => {
  const stages = useAppSelector(selectLifeStages);
  const date = parseDateInput(useWatch({ control, name: 'date' }));
  const stageOfDate = date === null ? undefined : getLifeStageOnDate(stages, date);

  return (
    <FormField control={control} name="lifeStage">
      {field => (
        <SelectField
          {...field}
          label="Life stage"
          placeholder={stageOfDate ? `${stageOfDate.name} (from the date)` : 'None'}
          options={listLifeStageNames(stages, field.value).map(name => ({
            value: name,
            label: name,
          }))}
          onClear={() => field.onChange(null)}
        />
      )}
    </FormField>
  );
};
