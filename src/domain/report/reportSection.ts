import { getMarkerLetter } from '../charts/chartMarkers';
import type { SummaryRow, SummarySection } from '../summary/summary';

import { markup, type Markup } from './markup';

/** A section with more rows may continue on the next page, between two rows. */
const MAX_UNBROKEN_ROWS = 6;

function renderFigure({ label, values: [value, caption] }: SummaryRow): Markup {
  return markup`
    <div class="figure">${label} <strong>${value}</strong> <p class="note">${caption}</p></div>`;
}

function renderTableRow({ label, values }: SummaryRow): Markup {
  const cells = values.map(value => markup`<td>${value}</td>`);
  return markup`<tr><th scope="row">${label}</th>${cells}</tr>`;
}

function renderRows({ layout, columnLabels, rows }: SummarySection): Markup {
  switch (layout) {
    case 'figures':
      return markup`<div class="figures">${rows.map(renderFigure)}</div>`;
    case 'numbered':
      return markup`<ol>${rows.map(({ label }) => markup`<li>${label}</li>`)}</ol>`;
    case 'table': {
      const headers = columnLabels?.map(label => markup`<th scope="col">${label}</th>`);
      const head = headers && markup`<thead><tr><td></td>${headers}</tr></thead>`;
      return markup`<table>${head}<tbody>${rows.map(renderTableRow)}</tbody></table>`;
    }
  }
}

/** Prefixes each row's label with the letter of its chart marker. */
export function addMarkerLetters(section: SummarySection): SummarySection {
  const rows = section.rows.map((row, index) => ({
    ...row,
    label: `${getMarkerLetter(index)} · ${row.label}`,
  }));
  return { ...section, rows };
}

export function renderSection(section: SummarySection): Markup {
  const { key, title, note, rows } = section;
  return markup`
    <section class="${key}${rows.length <= MAX_UNBROKEN_ROWS && ' unbroken'}">
      <h2>${title}</h2>
      ${note && markup`<p class="note">${note}</p>`}
      ${renderRows(section)}
    </section>`;
}
