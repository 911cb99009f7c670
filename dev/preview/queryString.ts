import type { DevControl } from '../controls/DevControl';

export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

/** Applies each control that the URL names, then drops `scenario` so that a reload keeps edits. */
export function applyQueryString(controls: readonly DevControl[]): void {
  for (const control of controls) {
    const value = getQueryParameter(control.name);
    if (value !== null) void control.applyValue(value);
  }
  const url = new URL(window.location.href);
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
}
