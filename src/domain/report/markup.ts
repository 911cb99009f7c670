/** HTML or SVG source that is safe to embed. */
export interface Markup {
  source: string;
}

type Interpolation = string | number | false | null | undefined | Markup | readonly Markup[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: Interpolation): string {
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (!value) return '';
  if (typeof value === 'string') return escapeText(value);
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/**
 * A template tag that escapes every interpolated string, so that no call site can omit it.
 * Numbers are rounded to two decimals; `false`, `null` and `undefined` render nothing.
 */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
