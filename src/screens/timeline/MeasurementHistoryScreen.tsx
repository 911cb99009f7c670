import type React from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  IconButton,
  MetricCard,
  MetricRow,
  Screen,
  SectionHeader,
  useContentInsets,
} from '@/components/common';
import { MeasurementRow } from '@/components/measurements/MeasurementRow';
import { formatMeasurementValue } from '@/domain/measurements/measurement';
import { useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AppScreenProps } from '@/navigation/types';
import { selectMeasurementSeriesByKey } from '@/store/selectors/measurementSelectors';
import { SPACING } from '@/theme';
import { formatCount } from '@/utils/text';

const MeasurementHistoryScreen: React.FC<AppScreenProps<'MeasurementHistory'>> = ({
  navigation,
  route,
}) => {
  const contentInsets = useContentInsets();
  const { formatDate } = useDateFormatter();
  const series = useAppSelector(state =>
    selectMeasurementSeriesByKey(state, route.params.seriesKey)
  );
  useCloseWhenMissing(!series);

  if (!series) return null;
  const { latest, measurements } = series;
  const handleAdd = () =>
    navigation.navigate('MeasurementEdit', { templateSampleId: latest.sampleId });

  return (
    <Screen
      title={latest.name}
      layout="list"
      actions={<IconButton variant="accent" icon="add" label="Add a reading" onPress={handleAdd} />}
    >
      <FlatList
        data={measurements}
        keyExtractor={measurement => measurement.sampleId}
        renderItem={({ item }) => <MeasurementRow measurement={item} />}
        ListHeaderComponent={
          <View style={styles.content}>
            <MetricRow>
              <MetricCard
                label="Latest"
                value={formatMeasurementValue(latest)}
                unit={latest.unit}
                caption={formatDate(latest.date)}
              />
            </MetricRow>
            <SectionHeader title={formatCount(measurements.length, 'reading')} />
          </View>
        }
        contentContainerStyle={[contentInsets, styles.content]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});

export default MeasurementHistoryScreen;
