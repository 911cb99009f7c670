import type React from 'react';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { AppText, Button } from '@/components/common';
import type { MedicationValues } from '@/domain/medications/forms/medicationForm';

interface MoreOptionsProps extends React.PropsWithChildren {
  /** The fields inside `children`. An error in one of them reveals the options. */
  fieldNames: readonly (keyof MedicationValues)[];
  /** Summarises `children` while the section is collapsed. */
  hint: string;
}

export const MoreOptions: React.FC<MoreOptionsProps> = ({ fieldNames, hint, children }) => {
  const { errors } = useFormState<MedicationValues>();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && fieldNames.some(name => errors[name])) setIsOpen(true);

  if (isOpen) return children;
  return (
    <>
      <Button
        variant="secondary"
        icon="chevron-down"
        label="More options"
        onPress={() => setIsOpen(true)}
      />
      <AppText variant="caption" align="center">
        {hint}
      </AppText>
    </>
  );
};
