import type React from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation, type ConfirmationRequest } from '@/hooks/useConfirmation';

import { Button } from './Button';

interface ConfirmButtonProps extends ConfirmationRequest {
  label: string;
  onConfirm: () => Promise<unknown>;
}

/** A destructive button that requests confirmation before it calls `onConfirm`. */
export const ConfirmButton: React.FC<ConfirmButtonProps> = ({ label, onConfirm, ...request }) => {
  const requestConfirmation = useConfirmation();
  const [handlePress] = useAsyncAction(async () => {
    if (await requestConfirmation(request)) await onConfirm();
  });
  return <Button variant="destructive" label={label} onPress={handlePress} />;
};
