import { useDialog } from './useDialog';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

/** Returns a function that shows `request` in a dialog and resolves to whether it is confirmed. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const showDialog = useDialog();
  return async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = true }) => {
    const actions = [{ label: confirmLabel, isDestructive }];
    return (await showDialog({ title, message, cancelLabel, actions })) !== null;
  };
}
