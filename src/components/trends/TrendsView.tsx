import type React from 'react';
import { useState } from 'react';

import { Chip, ChipGroup, SegmentedControl } from '@/components/common';
import { TREND_CATEGORIES, type TrendCategory } from '@/domain/trends/trendCategories';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectTrendSeries } from '@/store/selectors/trendSelectors';

import { TrendDetails } from './TrendDetails';
import { TrendEmptyState } from './TrendEmptyState';

const RANGE_OPTIONS = [30, 90, 365].map(value => ({ value, label: `${value} days` }));

export const TrendsView: React.FC = () => {
  const [dayCount, setDayCount] = useState(30);
  const [category, setCategory] = useState<TrendCategory>('mood');
  const [seriesKey, setSeriesKey] = useState<string>();
  const allSeries = useAppSelector(state => selectTrendSeries(state, dayCount, category));
  const series = allSeries.find(({ key }) => key === seriesKey) ?? allSeries[0];

  const handleRangeChange = (nextDayCount: number) => {
    // The order of the series depends on the range, so the visible one is kept by key.
    setSeriesKey(series?.key);
    setDayCount(nextDayCount);
  };

  return (
    <>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={handleRangeChange}
      />
      <ChipGroup layout="scroll">
        {TREND_CATEGORIES.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipGroup>
      {allSeries.length > 1 && (
        <ChipGroup key={category} layout="scroll">
          {allSeries.map(({ key, label }) => (
            <Chip
              key={key}
              role="radio"
              label={label}
              isSelected={key === series?.key}
              onPress={() => setSeriesKey(key)}
            />
          ))}
        </ChipGroup>
      )}
      {series ? (
        <TrendDetails series={series} dayCount={dayCount} />
      ) : (
        <TrendEmptyState category={category} dayCount={dayCount} />
      )}
    </>
  );
};
