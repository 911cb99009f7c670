import { PickerSheet } from '@/components/common/PickerSheet';
import { INPUT_TEXT_STYLE } from '@/components/common/TextField';
import { combineDateAndTime, toLocalDate, toLocalNoon, toLocalTime } from '@/domain/time/localDate';
import type { DatePicker } from '@/services/datePicker/DatePicker';
import { COLORS, RADII, SPACING } from '@/theme';

const INPUT_STYLE = {
  ...INPUT_TEXT_STYLE,
  padding: SPACING.md,
  border: `1px solid ${COLORS.controlBorder}`,
  borderRadius: RADII.md,
  background: COLORS.control,
  colorScheme: 'dark',
};

export const PreviewDatePicker: DatePicker = props => {
  const { mode, value, minimumDate, maximumDate } = props;
  const parseInput = (text: string) =>
    mode === 'date' ? toLocalNoon(text) : combineDateAndTime(toLocalDate(value), text);
  return (
    <PickerSheet
      {...props}
      renderInput={(_draftValue, setDraftValue) => (
        <input
          required
          type={mode}
          aria-label={`Choose a ${mode}`}
          defaultValue={mode === 'date' ? toLocalDate(value) : toLocalTime(value)}
          min={minimumDate && toLocalDate(minimumDate)}
          max={maximumDate && toLocalDate(maximumDate)}
          style={INPUT_STYLE}
          onChange={({ target }) => {
            if (target.validity.valid) setDraftValue(parseInput(target.value));
          }}
        />
      )}
    />
  );
};
