import { useWindowDimensions } from 'react-native';

import { GUTTER, SPACING } from '@/theme';

export const CHART_HEIGHT = 216;

const CARD_INSET = SPACING.lg + 1;
const MARKER_ROW_HEIGHT = 32;
const DATE_AXIS_HEIGHT = 36;
const LABEL_CHARACTER_WIDTH = 7;

/** Returns the inner width of a card that spans the screen. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (GUTTER + CARD_INSET);
}

/** Leaves room on the left for value labels of up to `labelLength` characters. */
export function getPlotArea(chartWidth: number, labelLength: number) {
  return {
    left: labelLength * LABEL_CHARACTER_WIDTH + SPACING.md,
    top: MARKER_ROW_HEIGHT,
    right: chartWidth - SPACING.md,
    bottom: CHART_HEIGHT - DATE_AXIS_HEIGHT,
  };
}
