import { useServices } from './useServices';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves to her answer. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) => {
    const actions = [{ label: confirmLabel, isDestructive: true }];
    return (await dialogs.showDialog({ title, message, cancelLabel, actions })) !== null;
  };
}
