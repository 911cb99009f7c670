import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useAppDispatch } from '@/hooks/storeHooks';
import { useConfirmation } from '@/hooks/useConfirmation';
import { unsavedFormClosed, unsavedFormOpened } from '@/store/slices/sessionSlice';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface FormExitGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  isSaved: boolean;
  /** Defaults to going back. */
  onSaved?: () => void;
}

/** Confirms the discarding of unsaved edits, and closes the form once `isSaved` is true. */
export const FormExitGuard = <Values extends FieldValues, Output>({
  control,
  isSaved,
  onSaved,
}: FormExitGuardProps<Values, Output>) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const hasUnsavedEdits = useFormState({ control }).isDirty && !isSaved;

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void requestConfirmation(DISCARD_CONFIRMATION).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (!hasUnsavedEdits) return undefined;
    dispatch(unsavedFormOpened());
    return () => void dispatch(unsavedFormClosed());
  }, [dispatch, hasUnsavedEdits]);

  // `usePreventRemove` reads the last rendered flag, so navigation waits for this render.
  const closeForm = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved) closeForm();
  }, [isSaved]);

  return null;
};
