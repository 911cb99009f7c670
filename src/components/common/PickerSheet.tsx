import type React from 'react';
import { useState } from 'react';

import type { DatePickerProps } from '@/services/datePicker/DatePicker';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface PickerSheetProps extends DatePickerProps {
  renderInput: (draftValue: Date, setDraftValue: (value: Date) => void) => React.ReactNode;
}

/** Hosts an inline picker. The draft starts at `value`, because an untouched picker reports nothing. */
export const PickerSheet: React.FC<PickerSheetProps> = ({
  title,
  value,
  onPick,
  renderInput,
  children,
}) => {
  const [draftValue, setDraftValue] = useState<Date | null>(null);

  const handleDone = (pickedValue: Date) => {
    setDraftValue(null);
    onPick(pickedValue);
  };

  return (
    <>
      {children(() => setDraftValue(value))}
      {draftValue && (
        <BottomSheet title={title} onClose={() => setDraftValue(null)}>
          {renderInput(draftValue, setDraftValue)}
          <Button label="Done" onPress={() => handleDone(draftValue)} />
        </BottomSheet>
      )}
    </>
  );
};
