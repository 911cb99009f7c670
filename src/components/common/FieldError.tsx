import type React from 'react';
import { createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

/** The views of the errors on screen, which the enclosing form scrolls to. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

interface FieldErrorProps {
  message: string | undefined;
}

export const FieldError: React.FC<FieldErrorProps> = ({ message }) => {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);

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
