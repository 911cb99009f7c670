import { joinParts } from '@/utils/text';

import { buildChartGeometry, type ChartGeometry } from '../charts/chartGeometry';
import { toDailyPoints } from '../charts/chartPoints';
import type { ChartSeries, SummaryChart } from '../summary/summary';
import type { DateFormatter } from '../time/dateFormatter';
import { countRangeDays, type DateRange } from '../time/localDate';

import { markup, type Markup } from './markup';

const CHART_WIDTH = 686;
const PLOT_LEFT = 175;
const PLOT_RIGHT = CHART_WIDTH - 16;
const MARKER_HEIGHT = 16;
const AXIS_HEIGHT = 18;
const SERIES_HEIGHT = 21;
const BAR_HEIGHTS: Record<ChartSeries['kind'], number> = { symptom: 16, bleeding: 16, logged: 8 };
/** The share of a day's width that its bar fills. */
const BAR_WIDTH_RATIO = 0.75;
const MAX_LABEL_LENGTH = 24;

function truncateLabel(label: string): string {
  const characters = Array.from(label);
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : label;
}

function renderSeries(
  { kind, label, values, maximumValue }: ChartSeries,
  bottom: number,
  range: DateRange,
  formatter: DateFormatter
): Markup {
  const plot = { left: PLOT_LEFT, right: PLOT_RIGHT, top: bottom - BAR_HEIGHTS[kind], bottom };
  const valueExtent = { minimum: 0, maximum: maximumValue };
  const { points } = buildChartGeometry(
    { points: toDailyPoints(values), range, plot, valueExtent },
    formatter
  );
  const dayWidth = (PLOT_RIGHT - PLOT_LEFT) / countRangeDays(range);
  const barWidth = dayWidth * BAR_WIDTH_RATIO;
  const bars = points.map(
    ({ x, y }) =>
      markup`<rect x="${x - barWidth / 2}" y="${y}" width="${barWidth}" height="${bottom - y}"/>`
  );
  return markup`
    <text x="0" y="${bottom - 2}">${truncateLabel(label)}</text>
    <path class="axis" d="M${PLOT_LEFT} ${bottom}H${PLOT_RIGHT}"/>
    <g class="${kind}">${bars}</g>`;
}

function renderDateTicks({ dateTicks, plot }: ChartGeometry): Markup[] {
  return dateTicks.map(
    ({ x, label }) => markup`
      <path class="axis" d="M${x} ${plot.bottom}v4"/>
      <text x="${x}" y="${plot.bottom + 15}" text-anchor="middle">${label}</text>`
  );
}

function renderMarkers({ markers, plot }: ChartGeometry): Markup[] {
  return markers.map(
    ({ x, labelX, letter }) => markup`
      <text class="letter" x="${labelX}" y="${plot.top - 6}" text-anchor="middle">${letter}</text>
      <path class="change" d="M${labelX} ${plot.top - 4}L${x} ${plot.top + 2}V${plot.bottom}"/>`
  );
}

function describeChart({ series, markerDates }: SummaryChart): string {
  const kinds = series.map(({ kind }) => kind);
  return joinParts(
    [
      'One bar a day.',
      kinds.includes('symptom') && 'Symptom bars rise from mild or not rated to severe.',
      kinds.includes('bleeding') && 'Bleeding bars rise from spotting to heavy.',
      markerDates.length > 0 && 'Letters mark medication changes.',
    ],
    ' '
  );
}

/** Draws one row of daily bars for each series, over a shared date axis. */
export function renderChart(
  chart: SummaryChart,
  range: DateRange,
  formatter: DateFormatter
): Markup {
  const { series, markerDates } = chart;
  const top = markerDates.length > 0 ? MARKER_HEIGHT : 0;
  const bottom = top + series.length * SERIES_HEIGHT;
  const height = bottom + AXIS_HEIGHT;
  const plot = { left: PLOT_LEFT, right: PLOT_RIGHT, top, bottom };
  const geometry = buildChartGeometry({ points: [], range, plot, markerDates }, formatter);
  const seriesRows = series.map((item, index) =>
    renderSeries(item, top + (index + 1) * SERIES_HEIGHT, range, formatter)
  );

  return markup`
    <section class="unbroken">
      <h2>Day by day</h2>
      <svg width="${CHART_WIDTH}" height="${height}" viewBox="0 0 ${CHART_WIDTH} ${height}">
        ${seriesRows}${renderDateTicks(geometry)}${renderMarkers(geometry)}
      </svg>
      <p class="note">${describeChart(chart)}</p>
    </section>`;
}
