import type { Dialogs } from '@/services/dialogs/Dialogs';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  text = ''
) {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.textContent = text;
  return element;
}

/** `Alert.alert` does nothing in a browser, and `window.confirm` cannot name its buttons. */
export const previewDialogs: Dialogs = {
  showDialog: ({ title, message, cancelLabel, actions }) =>
    new Promise(resolve => {
      const dialog = createElement(
        'dialog',
        'width:240px;border:0;border-radius:14px;font:15px system-ui;text-align:center'
      );
      const createButton = (label: string, returnValue: string) => {
        const button = createElement(
          'button',
          'width:100%;min-height:44px;margin-top:8px;font:inherit',
          label
        );
        button.addEventListener('click', () => dialog.close(returnValue));
        return button;
      };

      dialog.role = 'alertdialog';
      dialog.append(
        createElement('strong', '', title),
        createElement('p', '', message),
        ...actions.map(({ label }) => createButton(label, label)),
        createButton(cancelLabel, '')
      );
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue || null);
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};

export async function showMessage(title: string, message: string): Promise<void> {
  await previewDialogs.showDialog({ title, message, cancelLabel: 'Close', actions: [] });
}

export function showSystemSettingsMessage(): Promise<void> {
  return showMessage('System settings', 'A phone opens its settings here.');
}
