import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm } from 'react-hook-form';

import { Card, FormField, FormScreen, FormTextField } from '@/components/common';
import { ApproximateDateField } from '@/components/timeline/ApproximateDateField';
import { LifeStagePicker } from '@/components/timeline/LifeStagePicker';
import { StageOrderHint } from '@/components/timeline/StageOrderHint';
import {
  createLifeStageFormSchema,
  getLifeStageFormValues,
} from '@/domain/lifeStages/lifeStageForm';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useEditedEvent } from '@/hooks/useEditedEvent';
import type { AppScreenProps } from '@/navigation/types';
import { saveEvent } from '@/store/thunks/timelineThunks';

const LifeStageEditScreen: React.FC<AppScreenProps<'LifeStageEdit'>> = ({ route }) => {
  const dispatch = useAppDispatch();
  const { event, today, maximumDate } = useEditedEvent(route.params?.eventId);
  const form = useForm({
    resolver: zodResolver(createLifeStageFormSchema(maximumDate)),
    defaultValues: getLifeStageFormValues(event, today),
  });

  return (
    <FormScreen
      title={event ? 'Edit life stage' : 'New life stage'}
      form={form}
      onSubmit={fields => dispatch(saveEvent(fields, event))}
    >
      <FormField control={form.control} name="name">
        {field => <LifeStagePicker {...field} />}
      </FormField>
      <FormField control={form.control} name="startDate">
        {field => (
          <ApproximateDateField {...field} title="When did it begin?" maximumDate={maximumDate}>
            <StageOrderHint dateInput={field.value} editedEventId={event?.id} />
          </ApproximateDateField>
        )}
      </FormField>
      <Card>
        <FormTextField control={form.control} name="body" label="Note (optional)" multiline />
      </Card>
    </FormScreen>
  );
};

export default LifeStageEditScreen;
