import { markup } from './markup';

/** Uses system fonts, and borders instead of backgrounds, which iOS does not print. */
export const REPORT_STYLES = markup`
  body { margin: 0; color: #000; font: 12px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-ligatures: none; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
  h1, h2, p, ol, figure { margin: 0; }
  h1 { font-size: 22px; line-height: 1.2; }
  h2 { padding-bottom: 2px; border-bottom: 1px solid #000; font-size: 13.5px; break-after: avoid; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
    padding-bottom: 6px; border-bottom: 2px solid #000; }
  header > div { flex: 1; }
  header > div + div { text-align: right; }
  section, footer { margin-top: 11px; }
  footer { padding-top: 5px; border-top: 1px solid #000; }
  tr, li, footer, .figure, .unbroken { break-inside: avoid; }
  ol { padding: 2px 0 0 28px; }
  li { padding-top: 1px; font-size: 13px; white-space: pre-line; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3px 10px 3px 0; text-align: left; vertical-align: top; white-space: pre-line; }
  tr > :first-child { width: 24%; }
  tr > :last-child { padding-right: 0; }
  tr + tr { border-top: 1px solid #ccc; }
  .bringUp th + td, .flagged th + td, .changes th + td { width: 13%; }
  .medications th + td, .stopped th + td { width: 42%; }
  thead th, .note { color: #333; font-size: 10.5px; }
  h2 + .note { padding-top: 2px; }
  .name { font-size: 15px; font-weight: bold; }
  .selection { margin-top: 6px; font-weight: bold; }
  .figures { display: flex; flex-wrap: wrap; gap: 4px 36px; padding-top: 3px; }
  .figure strong { display: block; font-size: 14px; }
  .overview { margin-top: 3px; }
  .overview h2 { display: none; }
  .overview .figure > * { display: inline; }
  svg { display: block; width: 100%; height: auto; margin: 4px 0 2px; font-size: 11px; }
  svg .logged { fill: #aaa; }
  svg .axis { stroke: #888; stroke-width: 0.6; }
  svg .change { stroke: #000; stroke-dasharray: 3 2; fill: none; }
  svg .letter { font-weight: bold; }
`;
