import type React from 'react';
import { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import type { ChartGeometry } from '@/domain/charts/chartGeometry';
import { COLORS, SPACING, TEXT_STYLES } from '@/theme';

import { CHART_HEIGHT } from './chartLayout';

const AXIS_TEXT = {
  fontFamily: TEXT_STYLES.caption.fontFamily,
  fontSize: 12,
  fill: COLORS.secondaryText,
};
const MARKER_TEXT = { fontFamily: TEXT_STYLES.strong.fontFamily, fontSize: 12 };
/** Centres a 12-point line of text on its `y`. */
const BASELINE_OFFSET = 4;
const MARKER_RADIUS = 10;
const MARKER_CENTER_Y = MARKER_RADIUS + 1;
const MIN_BAR_WIDTH = 3;

export const ChartAxes: React.FC<{ geometry: ChartGeometry }> = ({
  geometry: { plot, valueTicks, dateTicks, bleedingBars },
}) => (
  <G>
    {valueTicks.map(({ y, label }) => (
      <G key={y}>
        <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={COLORS.cardBorder} />
        <Text
          {...AXIS_TEXT}
          transform={`translate(${plot.left - SPACING.sm} ${y + BASELINE_OFFSET})`}
          textAnchor="end"
        >
          {label}
        </Text>
      </G>
    ))}
    {bleedingBars.map(({ x, width }) => (
      <Rect
        key={x}
        transform={`translate(${x} ${plot.bottom + SPACING.sm})`}
        width={Math.max(width, MIN_BAR_WIDTH)}
        height={6}
        rx={2}
        fill={COLORS.rose}
      />
    ))}
    {dateTicks.map(({ x, label }) => (
      <Text
        key={x}
        {...AXIS_TEXT}
        transform={`translate(${x} ${CHART_HEIGHT - BASELINE_OFFSET})`}
        textAnchor="middle"
      >
        {label}
      </Text>
    ))}
  </G>
);

export const ChartLine: React.FC<{ path: string }> = ({ path }) => (
  <G fill="none" stroke={COLORS.lavender} strokeLinecap="round" strokeLinejoin="round">
    <Path d={path} fill="none" strokeWidth={9} strokeOpacity={0.18} />
    <Path d={path} fill="none" strokeWidth={3.5} />
  </G>
);

interface ChartMarkerProps extends Pick<ChartGeometry, 'plot'> {
  marker: ChartGeometry['markers'][number];
  isSelected: boolean;
}

export const ChartMarker: React.FC<ChartMarkerProps> = ({
  marker: { x, labelX, letter },
  plot,
  isSelected,
}) => (
  <G>
    <Path
      d={`M${labelX} ${MARKER_CENTER_Y + MARKER_RADIUS} L${x} ${plot.top} V${plot.bottom}`}
      fill="none"
      stroke={COLORS.amber}
      strokeDasharray="3 4"
    />
    <Circle
      cx={labelX}
      cy={MARKER_CENTER_Y}
      r={MARKER_RADIUS}
      fill={isSelected ? COLORS.amber : COLORS.surface}
      stroke={COLORS.amber}
    />
    <Text
      {...MARKER_TEXT}
      transform={`translate(${labelX} ${MARKER_CENTER_Y + BASELINE_OFFSET})`}
      textAnchor="middle"
      fill={isSelected ? COLORS.surface : COLORS.amber}
    >
      {letter}
    </Text>
  </G>
);
