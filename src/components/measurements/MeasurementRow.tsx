import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton } from '@/components/common';
import { formatMeasurement, type Measurement } from '@/domain/measurements/measurement';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { deleteMeasurement } from '@/store/thunks/measurementThunks';
import { SPACING } from '@/theme';

interface MeasurementRowProps {
  measurement: Measurement;
}

export const MeasurementRow: React.FC<MeasurementRowProps> = ({ measurement }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { sampleId } = measurement;
  const valueText = formatMeasurement(measurement);
  const dateText = useDateFormatter().formatDate(measurement.date);
  const description = `${valueText} on ${dateText}`;

  const [handleDelete] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this measurement?',
      message: `${description} will also be removed from your timeline.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await dispatch(deleteMeasurement(sampleId));
  });

  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="strong">{valueText}</AppText>
        <AppText variant="caption">{dateText}</AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="create-outline"
          label={`Edit ${description}`}
          onPress={() => navigation.navigate('MeasurementEdit', { sampleId })}
        />
        <IconButton icon="trash-outline" label={`Delete ${description}`} onPress={handleDelete} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
