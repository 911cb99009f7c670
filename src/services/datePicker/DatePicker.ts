import type React from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (value: Date) => void;
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => React.ReactNode;
}

/** A component, because the iOS picker is a view that must render inside the caller's modal. */
export type DatePicker = React.FC<DatePickerProps>;
