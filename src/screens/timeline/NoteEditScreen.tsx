import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Card, FormField, FormScreen, FormTextField } from '@/components/common';
import { ApproximateDateField } from '@/components/timeline/ApproximateDateField';
import { FlagSwitch } from '@/components/timeline/FlagSwitch';
import { NoteLifeStageField } from '@/components/timeline/NoteLifeStageField';
import { TagsField } from '@/components/timeline/TagsField';
import type { EditableEventFields } from '@/domain/timeline/eventChanges';
import { createNoteFormSchema, getNoteFormValues } from '@/domain/timeline/noteForm';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useEditedEvent } from '@/hooks/useEditedEvent';
import { useServices } from '@/hooks/useServices';
import type { AppScreenProps } from '@/navigation/types';
import { selectTags } from '@/store/selectors/timelineSelectors';
import { saveEvent } from '@/store/thunks/timelineThunks';

const NoteEditScreen: React.FC<AppScreenProps<'NoteEdit'>> = ({ navigation, route }) => {
  const dispatch = useAppDispatch();
  const knownTags = useAppSelector(selectTags);
  const { event, today, maximumDate } = useEditedEvent(route.params?.eventId);
  const { createId } = useServices();
  const [backdatedEventId, setBackdatedEventId] = useState<string>();
  const initialDate = route.params?.date ?? today;
  const form = useForm({
    resolver: zodResolver(createNoteFormSchema(maximumDate, knownTags)),
    defaultValues: getNoteFormValues(event, initialDate),
  });
  const { control } = form;
  // An imported event finds its samples by date.
  const isDateEditable = event?.kind !== 'imported';

  const handleSubmit = (fields: EditableEventFields) => {
    if (event || fields.localDate === initialDate) return dispatch(saveEvent(fields, event));
    const id = createId();
    setBackdatedEventId(id);
    return dispatch(saveEvent({ ...fields, id }));
  };

  // The previous screen may not show a date other than `initialDate`, so the new note is opened.
  const handleSaved = () =>
    backdatedEventId
      ? navigation.replace('EventDetail', { eventId: backdatedEventId })
      : navigation.goBack();

  return (
    <FormScreen
      title={event ? 'Edit entry' : 'New note'}
      form={form}
      onSubmit={handleSubmit}
      onSaved={handleSaved}
    >
      <Card>
        <FormTextField control={control} name="title" label="Title" />
        <FormTextField control={control} name="body" label="Text" multiline />
      </Card>
      {isDateEditable && (
        <FormField control={control} name="date">
          {field => <ApproximateDateField {...field} title="When?" maximumDate={maximumDate} />}
        </FormField>
      )}
      <Card>
        <NoteLifeStageField control={control} />
        <FormField control={control} name="tags">
          {field => <TagsField {...field} knownTags={knownTags} />}
        </FormField>
      </Card>
      <FormField control={control} name="flagged">
        {({ value, onChange }) => <FlagSwitch value={value} onChange={onChange} />}
      </FormField>
    </FormScreen>
  );
};

export default NoteEditScreen;
