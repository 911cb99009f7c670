import type React from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/common';
import type { LocalDate } from '@/domain/time/localDate';
import { listTrendMarkers } from '@/domain/trends/trendMarkers';
import type { TrendSeries } from '@/domain/trends/trendSeries';
import { summarizeTrend } from '@/domain/trends/trendSummary';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectMedications } from '@/store/selectors/recordSelectors';
import { selectTrendBleedingDates, selectTrendRange } from '@/store/selectors/trendSelectors';
import { SPACING } from '@/theme';

import { ChartCaption } from './ChartCaption';
import { MarkerComparison } from './MarkerComparison';
import { MarkerList } from './MarkerList';
import { TrendChart } from './TrendChart';

interface TrendDetailsProps {
  series: TrendSeries;
  dayCount: number;
}

export const TrendDetails: React.FC<TrendDetailsProps> = ({ series, dayCount }) => {
  const formatter = useDateFormatter();
  const medications = useAppSelector(selectMedications);
  const range = useAppSelector(state => selectTrendRange(state, dayCount));
  const bleedingDates = useAppSelector(state => selectTrendBleedingDates(state, dayCount));
  const [markerDate, setMarkerDate] = useState<LocalDate>();

  const { meanText, coverageText, isWeekly, points } = summarizeTrend(series, range);
  const markers = listTrendMarkers(medications, range, formatter);
  const selectedMarker = markers.find(({ date }) => date === markerDate) ?? markers[0];

  return (
    <>
      <View style={styles.summary}>
        <AppText align="center" style={styles.sentence}>
          {series.summaryPrefix}{' '}
          <AppText variant="strong" tone="accent" style={styles.sentence}>
            {meanText}
          </AppText>
        </AppText>
        <AppText variant="caption" align="center">
          {coverageText}
        </AppText>
      </View>
      <Card>
        <TrendChart
          label={`${series.summaryPrefix} ${meanText}, ${coverageText}`}
          points={points}
          range={range}
          scale={series.scale}
          bleedingDates={bleedingDates}
          markerDates={markers.map(({ date }) => date)}
          selectedMarkerDate={selectedMarker?.date}
          onMarkerSelect={setMarkerDate}
        />
        <ChartCaption
          isWeekly={isWeekly}
          scaleDescription={series.scale.description}
          hasBleeding={bleedingDates.length > 0}
        />
        {selectedMarker && (
          <MarkerList markers={markers} selectedMarker={selectedMarker} onSelect={setMarkerDate} />
        )}
      </Card>
      {selectedMarker && <MarkerComparison series={series} marker={selectedMarker} />}
      <AppText variant="caption" align="center">
        {'These are your own observations.\nThey don’t show what caused a change.'}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.sm },
  sentence: { fontSize: 20, lineHeight: 28 },
});
