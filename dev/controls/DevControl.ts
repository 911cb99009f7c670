/** A development setting, offered in the dev menu and as `?<name>=<value>` in the preview. */
export interface DevControl {
  name: string;
  /** The values that the dev menu lists. */
  values: readonly string[];
  applyValue: (value: string) => void | Promise<void>;
}
