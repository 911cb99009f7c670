import type React from 'react';

import { Button } from '@/components/common';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';

interface ConfirmButtonProps {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
}

/** A destructive button that asks before it runs `onConfirm`. */
export const ConfirmButton: React.FC<ConfirmButtonProps> = ({ label, onConfirm, ...request }) => {
  const requestConfirmation = useConfirmation();
  const [handlePress] = useAsyncAction(async () => {
    if (await requestConfirmation(request)) await onConfirm();
  });
  return <Button variant="destructive" label={label} onPress={handlePress} />;
};
