import type { DatePicker, DatePickerProps } from '@/services/datePicker/DatePicker';

export function createFakeDatePicker() {
  let openProps: DatePickerProps | undefined;
  const FakeDatePicker: DatePicker = props =>
    props.children(() => {
      openProps = props;
    });

  /** Picks `value` in the open picker. As on a phone, a value out of bounds cannot be picked. */
  function pickValue(value: Date): void {
    if (!openProps) throw new Error('pickValue was called while no picker is open');
    const { minimumDate = value, maximumDate = value, onPick } = openProps;
    openProps = undefined;
    if (value < minimumDate || value > maximumDate)
      throw new RangeError(`value ${value.toISOString()} is outside the picker's bounds`);
    onPick(value);
  }

  return Object.assign(FakeDatePicker, { pickValue });
}
