import type { DialogRequest, Dialogs } from '@/services/dialogs/Dialogs';

interface FakeDialogs extends Dialogs {
  getOpenDialog: () => DialogRequest | undefined;
  pressButton: (label: string) => void;
}

export function createFakeDialogs(): FakeDialogs {
  let openDialog: { request: DialogRequest; resolve: (label: string | null) => void } | undefined;
  return {
    showDialog: request =>
      new Promise(resolve => {
        openDialog = { request, resolve };
      }),
    getOpenDialog: () => openDialog?.request,
    pressButton(label) {
      const isAction = openDialog?.request.actions.some(action => action.label === label);
      if (!isAction && openDialog?.request.cancelLabel !== label)
        throw new Error(`no open dialog has a button with label "${label}"`);
      openDialog?.resolve(isAction ? label : null);
      openDialog = undefined;
    },
  };
}
