import type { PageLayout } from '@/domain/report/pageLayout';

/** Returns `html` with an `@page` rule, for renderers that read the page layout from CSS. */
export function insertPageRule(html: string, { width, height, margin }: PageLayout): string {
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
