import type React from 'react';

import { MetricCard, MetricRow } from '@/components/common';
import { compareAroundDate, COMPARISON_DAYS, type TrendMarker } from '@/domain/trends/trendMarkers';
import type { TrendSeries } from '@/domain/trends/trendSeries';
import { formatCount } from '@/utils/text';

interface MarkerComparisonProps {
  series: TrendSeries;
  marker: TrendMarker;
}

const SIDES = ['before', 'after'] as const;

export const MarkerComparison: React.FC<MarkerComparisonProps> = ({ series, marker }) => {
  const comparison = compareAroundDate(series.values, marker.effectiveDate);
  return (
    <MetricRow>
      {SIDES.map(side => {
        const { mean, dayCount } = comparison[side];
        return (
          <MetricCard
            key={side}
            label={`${COMPARISON_DAYS} days ${side} ${marker.letter}`}
            value={mean === null ? 'Not enough data' : series.scale.formatValue(mean)}
            caption={`${formatCount(dayCount, 'day')} logged`}
          />
        );
      })}
    </MetricRow>
  );
};
