import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ProductPicker } from '@/components/checkIns/ProductPicker';
import {
  Card,
  DateField,
  FieldError,
  FormField,
  FormScreen,
  FormTextField,
  NamePicker,
  RatingScale,
} from '@/components/common';
import { EMPTY_ANSWERS, type CheckIn } from '@/domain/checkIns/checkIn';
import {
  createProductCheckInFormSchema,
  type ProductCheckInValues,
} from '@/domain/checkIns/checkInForms';
import { getMaximumEntryDate } from '@/domain/forms/pastDate';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import type { AppScreenProps } from '@/navigation/types';
import { selectCheckInById } from '@/store/selectors/checkInSelectors';
import { selectMedicationById } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveProductCheckIn } from '@/store/thunks/checkInThunks';

interface ProductCheckInFormProps {
  checkIn: CheckIn | undefined;
  initialMedicationId: string | null;
}

const ProductCheckInForm: React.FC<ProductCheckInFormProps> = ({
  checkIn,
  initialMedicationId,
}) => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const maximumDate = getMaximumEntryDate(today, checkIn?.date);
  const form = useForm<ProductCheckInValues>({
    resolver: zodResolver(createProductCheckInFormSchema(today, checkIn)),
    defaultValues: checkIn ?? { ...EMPTY_ANSWERS, date: today, medicationId: initialMedicationId },
  });
  const { control } = form;
  const medicationId = useWatch({ control, name: 'medicationId' });
  const medication = useAppSelector(state => selectMedicationById(state, medicationId));

  return (
    <FormScreen
      title="Product check-in"
      form={form}
      onSubmit={values => dispatch(saveProductCheckIn(values, checkIn?.id))}
    >
      <Card title="What is this about?">
        <FormField control={control} name="medicationId">
          {field => <ProductPicker {...field} />}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="benefit">
          {field => (
            <>
              <RatingScale
                label="Benefit"
                hint="10 is the most"
                minimum={0}
                maximum={10}
                {...field}
              />
              <FieldError message={field.error} />
            </>
          )}
        </FormField>
      </Card>
      <Card title="Side effects">
        <FormField control={control} name="sideEffects">
          {field => (
            <NamePicker
              label="Side effect"
              suggestions={medication?.knownSideEffects ?? []}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="date">
          {field => <DateField label="Date" maximumDate={maximumDate} {...field} />}
        </FormField>
        <FormTextField control={control} name="note" label="Note" multiline />
      </Card>
    </FormScreen>
  );
};

const ProductCheckInScreen: React.FC<AppScreenProps<'ProductCheckIn'>> = ({ route }) => {
  const { checkInId, medicationId = null } = route.params ?? {};
  const checkIn = useAppSelector(state => selectCheckInById(state, checkInId));
  const isMissing = checkInId !== undefined && !checkIn;
  useCloseWhenMissing(isMissing);

  return isMissing ? null : (
    <ProductCheckInForm checkIn={checkIn} initialMedicationId={medicationId} />
  );
};

export default ProductCheckInScreen;
