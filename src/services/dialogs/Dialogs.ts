export interface DialogRequest {
  title: string;
  message: string;
  cancelLabel: string;
  /** At most two: Android shows three buttons, one of which cancels. */
  actions: readonly { label: string; isDestructive?: boolean }[];
}

export interface Dialogs {
  /** Resolves to the label of the chosen action, or null on cancellation. */
  showDialog: (request: DialogRequest) => Promise<string | null>;
}
