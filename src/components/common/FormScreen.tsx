import { useEffect, useMemo, useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useAppDispatch } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { toastDismissed } from '@/store/slices/sessionSlice';
import { SPACING } from '@/theme';

import { Button } from './Button';
import { FieldError, FormErrorsContext } from './FieldError';
import { FormExitGuard } from './FormExitGuard';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps<Values extends FieldValues, Output> extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'actions' | 'children'
> {
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  /** The form closes when this resolves, and stays open with an error when it rejects. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Navigates away after a save; defaults to going back. */
  onSaved?: () => void;
}

const SUBMIT_ERROR_MESSAGE = 'This could not be saved. Please try again.';

/** Leaves room above an error for its field and label. */
const ERROR_SCROLL_MARGIN = 160;

function measureTop(view: View, container: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** A screen with a pinned Save button, a discard prompt and scrolling to the first error. */
export const FormScreen = <Values extends FieldValues, Output>({
  form,
  saveLabel = 'Save',
  onSubmit,
  onSaved,
  children,
  ...headerProps
}: FormScreenProps<Values, Output>) => {
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  const [isSaved, setIsSaved] = useState(false);
  const [submitError, setSubmitError] = useState<string>();
  const { submitCount } = useFormState({ control: form.control });
  const formErrors = useMemo(() => ({ errorViews, submitCount }), [errorViews, submitCount]);

  const [handleSave, isSaving] = useAsyncAction(async () => {
    setSubmitError(undefined);
    try {
      await form.handleSubmit(async values => {
        await onSubmit(values);
        setIsSaved(true);
      })();
    } catch {
      setSubmitError(SUBMIT_ERROR_MESSAGE);
    }
  });

  // An earlier toast would cover the fields and put its Undo next to Save.
  useEffect(() => void dispatch(toastDismissed()), [dispatch]);

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || !content || errorViews.size === 0) return;
    void Promise.all([...errorViews].map(view => measureTop(view, content))).then(tops => {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN),
        animated: false,
      });
    });
  }, [errorViews, submitCount]);

  return (
    <Screen
      {...headerProps}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          <FieldError message={submitError} />
          <Button label={saveLabel} isBusy={isSaving || isSaved} onPress={handleSave} />
        </>
      }
    >
      <FormExitGuard control={form.control} isSaved={isSaved} onSaved={onSaved} />
      <FormErrorsContext value={formErrors}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </FormErrorsContext>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
