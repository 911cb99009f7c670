import type React from 'react';
import { createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface FormErrors {
  /** The views of the errors on screen, which the form scrolls to. */
  errorViews: Set<View>;
  /** Each Save announces the remaining errors again. */
  submitCount: number;
}

export const FormErrorsContext = createContext<FormErrors | null>(null);

interface FieldErrorProps {
  message: string | undefined;
}

export const FieldError: React.FC<FieldErrorProps> = ({ message }) => {
  const { errorViews, submitCount } = useContext(FormErrorsContext) ?? {};
  const viewRef = useRef<View>(null);
  useAnnouncement(message, submitCount);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <AppText variant="caption" tone="error" role="alert">
        {message}
      </AppText>
    </View>
  );
};
