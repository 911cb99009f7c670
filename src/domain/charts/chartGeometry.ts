import type { Extent } from '@/utils/statistics';
import { formatDecimal } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';
import {
  countDaysBetween,
  countRangeDays,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

import { buildValueAxis, listDateTicks } from './chartAxes';
import { getMarkerLetter, spreadLabelPositions } from './chartMarkers';
import type { ChartPoint } from './chartPoints';

/** The edges of the area that holds the line, in SVG coordinates. Labels lie outside it. */
interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ChartInput {
  /** Within `range`, oldest first. */
  points: readonly ChartPoint[];
  range: DateRange;
  plot: PlotArea;
  /** The bounds of a rating scale. Without it the value axis fits `points`. */
  valueExtent?: Extent;
  /** Within `range`, oldest first. They are lettered in this order. */
  markerDates?: readonly LocalDate[];
  /** Within `range`, oldest first. */
  bleedingDates?: readonly LocalDate[];
}

interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
  /** No line reaches this point, so it must be drawn as a dot. */
  isIsolated: boolean;
}

export interface ChartGeometry {
  plot: PlotArea;
  points: PlottedPoint[];
  /** SVG path data with a gap wherever a day or week has no point; empty without points. */
  linePath: string;
  valueTicks: { y: number; label: string }[];
  dateTicks: { x: number; label: string }[];
  /** `x` is the date's position; `labelX` is offset so that adjacent letters do not overlap. */
  markers: { date: LocalDate; letter: string; x: number; labelX: number }[];
  /** One bar for each run of consecutive bleeding days. */
  bleedingBars: { x: number; width: number }[];
}

function areAdjacent(earlier: DateRange | undefined, later: DateRange | undefined): boolean {
  if (!earlier || !later) return false;
  return countDaysBetween(earlier.toDate, later.fromDate) === 1;
}

function groupConsecutiveDates(dates: readonly LocalDate[]): DateRange[] {
  const runs: DateRange[] = [];
  for (const date of dates) {
    const day = { fromDate: date, toDate: date };
    const lastRun = runs[runs.length - 1];
    if (lastRun && areAdjacent(lastRun, day)) {
      lastRun.toDate = date;
    } else {
      runs.push(day);
    }
  }
  return runs;
}

/** Gives each day of `range` an equal share of the width of `plot`. */
function createDateScale(range: DateRange, plot: PlotArea) {
  const dayWidth = (plot.right - plot.left) / countRangeDays(range);
  const getX = (date: LocalDate) =>
    plot.left + (countDaysBetween(range.fromDate, date) + 0.5) * dayWidth;
  return { dayWidth, getX };
}

/** Computes every coordinate of a line chart, for any SVG renderer. */
export function buildChartGeometry(
  { points, range, plot, valueExtent, markerDates = [], bleedingDates = [] }: ChartInput,
  formatter: DateFormatter
): ChartGeometry {
  const { dayWidth, getX } = createDateScale(range, plot);
  const { minimum, maximum, ticks } = buildValueAxis(
    points.map(({ value }) => value),
    valueExtent
  );
  const getY = (value: number) =>
    plot.bottom - ((value - minimum) / (maximum - minimum)) * (plot.bottom - plot.top);

  const continuesLine = points.map((point, index) => areAdjacent(points[index - 1], point));
  const plottedPoints = points.map((point, index) => ({
    ...point,
    x: (getX(point.fromDate) + getX(point.toDate)) / 2,
    y: getY(point.value),
    isIsolated: !continuesLine[index] && !continuesLine[index + 1],
  }));
  const pathCommands = plottedPoints.map(
    ({ x, y }, index) =>
      `${continuesLine[index] ? 'L' : 'M'}${formatDecimal(x, 1)} ${formatDecimal(y, 1)}`
  );
  const labelPositions = spreadLabelPositions(markerDates.map(getX), plot.left, plot.right);

  return {
    plot,
    points: plottedPoints,
    linePath: pathCommands.join(' '),
    valueTicks: ticks.map(({ value, label }) => ({ y: getY(value), label })),
    dateTicks: listDateTicks(range, formatter).map(({ date, label }) => ({ x: getX(date), label })),
    markers: markerDates.map((date, index) => ({
      date,
      letter: getMarkerLetter(index),
      x: getX(date),
      labelX: labelPositions[index] ?? getX(date),
    })),
    bleedingBars: groupConsecutiveDates(bleedingDates).map(({ fromDate, toDate }) => ({
      x: getX(fromDate) - dayWidth / 2,
      width: getX(toDate) - getX(fromDate) + dayWidth,
    })),
  };
}

/** Returns the index of the position closest to `x`, or -1 when `positions` is empty. */
export function findNearestIndex(positions: readonly number[], x: number): number {
  const distances = positions.map(position => Math.abs(position - x));
  return distances.indexOf(Math.min(...distances));
}
