import type React from 'react';

import { EmptyState, IconButton, ListRow, Screen } from '@/components/common';
import { MEASUREMENT_ICONS } from '@/components/measurements/measurementIcons';
import { formatMeasurement } from '@/domain/measurements/measurement';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AppScreenProps } from '@/navigation/types';
import { selectMeasurementSeries } from '@/store/selectors/measurementSelectors';
import { joinParts } from '@/utils/text';

const MeasurementsScreen: React.FC<AppScreenProps<'Measurements'>> = ({ navigation }) => {
  const { formatDate } = useDateFormatter();
  const allSeries = useAppSelector(selectMeasurementSeries);
  const addAction = {
    label: 'Add a measurement',
    onPress: () => navigation.navigate('MeasurementEdit'),
  };

  if (allSeries.length === 0) {
    return (
      <Screen title="Measurements">
        <EmptyState
          icon="speedometer-outline"
          title="No measurements yet"
          hint="Keep your weight, blood pressure and lab results together, each with its own history."
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Measurements"
      actions={<IconButton variant="accent" icon="add" {...addAction} />}
    >
      {allSeries.map(({ key, latest }) => (
        <ListRow
          key={key}
          icon={MEASUREMENT_ICONS[latest.kind]}
          title={latest.name}
          subtitle={joinParts([formatMeasurement(latest), formatDate(latest.date)])}
          onPress={() => navigation.navigate('MeasurementHistory', { seriesKey: key })}
        />
      ))}
    </Screen>
  );
};

export default MeasurementsScreen;
