import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createRequiredTextSchema, NAME_MAX_LENGTH } from '@/domain/forms/fieldSchemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormField';

interface NameSheetProps extends React.PropsWithChildren {
  title: string;
  label: string;
  onAdd: (name: string) => void;
  onClose: () => void;
}

const nameFormSchema = z.object({
  name: createRequiredTextSchema(NAME_MAX_LENGTH, 'Enter a name.'),
});

/** Prompts for one name, such as a custom symptom, then calls `onAdd` and `onClose`. */
export const NameSheet: React.FC<NameSheetProps> = ({ title, label, onAdd, onClose, children }) => {
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name: '' } });
  const [handleAdd] = useAsyncAction(() =>
    form.handleSubmit(({ name }) => {
      onAdd(name);
      onClose();
    })()
  );

  return (
    <BottomSheet isFullHeight title={title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoFocus={!children}
        onSubmitEditing={() => handleAdd()}
      />
      <Button variant={children ? 'secondary' : 'primary'} label="Add" onPress={handleAdd} />
      {children}
    </BottomSheet>
  );
};
