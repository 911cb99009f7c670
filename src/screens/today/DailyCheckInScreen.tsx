import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';

import { DailyCheckInFields } from '@/components/checkIns/DailyCheckInFields';
import { DISCARD_CONFIRMATION, FormScreen, IconButton } from '@/components/common';
import { EMPTY_ANSWERS } from '@/domain/checkIns/checkIn';
import {
  createDailyCheckInFormSchema,
  type DailyCheckInValues,
} from '@/domain/checkIns/checkInForms';
import { MINIMUM_DATE, toLocalDate, toLocalNoon, type LocalDate } from '@/domain/time/localDate';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import type { AppScreenProps } from '@/navigation/types';
import { selectDailyCheckIn, selectSymptomSuggestions } from '@/store/selectors/checkInSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveDailyCheckIn } from '@/store/thunks/checkInThunks';

interface DailyCheckInFormProps {
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

interface DateButtonProps extends DailyCheckInFormProps {
  control: Control<DailyCheckInValues>;
}

const DateButton: React.FC<DateButtonProps> = ({ control, date, onDateChange }) => {
  const { DatePicker } = useServices();
  const requestConfirmation = useConfirmation();
  const today = useAppSelector(selectToday);
  const { isDirty } = useFormState({ control });

  const handlePick = async (pickedDate: LocalDate) => {
    if (pickedDate === date) return;
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onDateChange(pickedDate);
  };

  return (
    <DatePicker
      mode="date"
      title="Check in for"
      value={toLocalNoon(date)}
      minimumDate={toLocalNoon(MINIMUM_DATE)}
      maximumDate={toLocalNoon(today)}
      onPick={value => void handlePick(toLocalDate(value))}
    >
      {openPicker => (
        <IconButton icon="calendar-outline" label="Choose another day" onPress={openPicker} />
      )}
    </DatePicker>
  );
};

const DailyCheckInForm: React.FC<DailyCheckInFormProps> = ({ date, onDateChange }) => {
  const dispatch = useAppDispatch();
  const { formatFullDate } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const checkIn = useAppSelector(state => selectDailyCheckIn(state, date));
  const symptomSuggestions = useAppSelector(state => selectSymptomSuggestions(state, date));
  const form = useForm<DailyCheckInValues>({
    resolver: zodResolver(createDailyCheckInFormSchema(today, checkIn)),
    defaultValues: checkIn ?? { ...EMPTY_ANSWERS, date },
  });

  return (
    <FormScreen
      title="Daily check-in"
      subtitle={formatFullDate(date)}
      actions={<DateButton control={form.control} date={date} onDateChange={onDateChange} />}
      form={form}
      onSubmit={values => dispatch(saveDailyCheckIn(values))}
    >
      <DailyCheckInFields control={form.control} symptomSuggestions={symptomSuggestions} />
    </FormScreen>
  );
};

/** The date is a route parameter, so a form that stays open past midnight keeps its day. */
const DailyCheckInScreen: React.FC<AppScreenProps<'DailyCheckIn'>> = ({ navigation, route }) => (
  <DailyCheckInForm
    key={route.params.date}
    date={route.params.date}
    onDateChange={date => navigation.setParams({ date })}
  />
);

export default DailyCheckInScreen;
