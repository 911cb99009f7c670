import type React from 'react';

import { EmptyState } from '@/components/common';
import type { TrendCategory } from '@/domain/trends/trendCategories';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsHealthStoreAvailable } from '@/hooks/useIsHealthStoreAvailable';
import { selectToday } from '@/store/selectors/sessionSelectors';

interface TrendEmptyStateProps {
  category: TrendCategory;
  dayCount: number;
}

export const TrendEmptyState: React.FC<TrendEmptyStateProps> = ({ category, dayCount }) => {
  const navigation = useAppNavigation();
  const isHealthStoreAvailable = useIsHealthStoreAvailable();
  const today = useAppSelector(selectToday);

  const getSuggestedAction = () => {
    switch (category) {
      case 'benefit':
        return {
          hint: 'Benefit ratings come from your product check-ins.',
          label: 'Add a product check-in',
          onPress: () => navigation.navigate('ProductCheckIn'),
        };
      case 'adherence':
        return {
          hint: 'Adherence comes from the doses of a medication with a schedule.',
          label: 'Add a medication',
          onPress: () => navigation.navigate('MedicationEdit'),
        };
      case 'signals':
        return {
          hint: 'Steps, sleep, resting heart rate and weight appear once you import them.',
          label: 'Start an import',
          onPress: () =>
            navigation.navigate(isHealthStoreAvailable ? 'HealthImport' : 'FileImport'),
        };
      case 'measurements':
        return {
          hint: 'Weight, blood pressure and lab results appear once you add them.',
          label: 'Add a measurement',
          onPress: () => navigation.navigate('MeasurementEdit'),
        };
      default:
        return {
          hint: 'This chart is drawn from your daily check-ins.',
          label: 'Open today’s check-in',
          onPress: () => navigation.navigate('DailyCheckIn', { date: today }),
        };
    }
  };
  const { hint, ...action } = getSuggestedAction();

  return (
    <EmptyState
      icon="analytics-outline"
      title={`Nothing logged in the last ${dayCount} days`}
      hint={hint}
      action={action}
    />
  );
};
