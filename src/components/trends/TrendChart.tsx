import type React from 'react';
import { useRef, useState } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText, Touchable } from '@/components/common';
import { buildValueAxis } from '@/domain/charts/chartAxes';
import {
  buildChartGeometry,
  findNearestIndex,
  type ChartInput,
} from '@/domain/charts/chartGeometry';
import type { LocalDate } from '@/domain/time/localDate';
import type { TrendScale } from '@/domain/trends/trendSeries';
import { describeChartPoint } from '@/domain/trends/trendSummary';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { COLORS } from '@/theme';

import { ChartAxes, ChartLine, ChartMarker } from './ChartLayers';
import { CHART_HEIGHT, getPlotArea, useChartWidth } from './chartLayout';

interface TrendChartProps extends Omit<ChartInput, 'plot' | 'valueExtent'> {
  /** The screen-reader text of the chart. */
  label: string;
  scale: TrendScale;
  selectedMarkerDate: LocalDate | undefined;
  onMarkerSelect: (date: LocalDate) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tap selects the nearest point or marker; a screen reader steps through the points. */
export const TrendChart: React.FC<TrendChartProps> = ({
  label,
  scale,
  selectedMarkerDate,
  onMarkerSelect,
  ...input
}) => {
  const formatter = useDateFormatter();
  const width = useChartWidth();
  const touchRef = useRef({ x: 0, y: 0 });
  const [selectedDate, setSelectedDate] = useState<LocalDate>();

  const { ticks } = buildValueAxis(
    input.points.map(({ value }) => value),
    scale.extent
  );
  const plot = getPlotArea(width, Math.max(...ticks.map(tick => tick.label.length)));
  const geometry = buildChartGeometry({ ...input, plot, valueExtent: scale.extent }, formatter);
  const { points, markers } = geometry;
  const selectedPoint =
    points.find(({ toDate }) => toDate === selectedDate) ?? points[points.length - 1];
  const pointText = selectedPoint && describeChartPoint(selectedPoint, scale, formatter);

  const selectPoint = (index: number) => {
    if (points[index]) setSelectedDate(points[index].toDate);
  };
  const handlePressIn = ({ nativeEvent }: GestureResponderEvent) => {
    touchRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  };
  const handlePress = () => {
    const { x, y } = touchRef.current;
    const markerPositions = markers.map(marker => marker.labelX);
    const pointPositions = points.map(point => point.x);
    const nearestMarker = markers[findNearestIndex(markerPositions, x)];
    if (nearestMarker && y < plot.top) {
      onMarkerSelect(nearestMarker.date);
    } else {
      selectPoint(findNearestIndex(pointPositions, x));
    }
  };
  const handleAdjust = ({ nativeEvent }: AccessibilityActionEvent) => {
    const selectedIndex = points.findIndex(point => point === selectedPoint);
    selectPoint(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  };

  return (
    <>
      <AppText variant="label" tone="accent" align="center">
        {pointText}
      </AppText>
      <Touchable
        // iOS gives `role="slider"` no trait, so VoiceOver could not step through the points.
        accessibilityRole="adjustable"
        label={label}
        aria-valuetext={pointText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjust}
        onPressIn={handlePressIn}
        onPress={handlePress}
      >
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartAxes geometry={geometry} />
            {markers.map(marker => (
              <ChartMarker
                key={marker.date}
                marker={marker}
                plot={plot}
                isSelected={marker.date === selectedMarkerDate}
              />
            ))}
            <ChartLine path={geometry.linePath} />
            {points
              .filter(point => point.isIsolated)
              .map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={3.5} fill={COLORS.lavender} />
              ))}
            {selectedPoint && (
              <Circle
                cx={selectedPoint.x}
                cy={selectedPoint.y}
                r={6}
                fill={COLORS.accent}
                stroke={COLORS.text}
                strokeWidth={2}
              />
            )}
          </Svg>
        </View>
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  // Keeps `locationX` relative to the whole chart instead of the touched shape.
  drawing: { pointerEvents: 'none' },
});
