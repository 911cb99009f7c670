import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, CardRows, Icon, Touchable } from '@/components/common';
import type { EditTarget } from '@/domain/medications/forms/medicationForm';
import { describeRegimenDates } from '@/domain/medications/medicationText';
import { isMedicationActive } from '@/domain/medications/regimens';
import { describeRegimen } from '@/domain/medications/regimenText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

import type { MedicationProps } from '../MedicationRow';

const RegimenRow: React.FC<EditTarget> = ({ medication, regimen }) => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const { startDate } = regimen;
  const description = describeRegimen(regimen, formatter);
  const dates = describeRegimenDates(medication, regimen, today, formatter);
  const isPlanned = startDate > today;

  return (
    <Touchable
      label={joinParts([isPlanned && 'Planned', description, dates], ', ')}
      onPress={() =>
        navigation.navigate('RegimenEdit', {
          medicationId: medication.id,
          mode: 'correct',
          startDate,
        })
      }
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{description}</AppText>
        <View style={styles.dates}>
          <AppText variant="caption">{dates}</AppText>
          {isPlanned && <Badge label="Planned" />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
};

/** Every regimen with its dates, latest first. */
export const RegimensCard: React.FC<MedicationProps> = ({ medication }) => {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  return (
    <Card title="Changes">
      <CardRows>
        {[...medication.regimens].reverse().map(regimen => (
          <RegimenRow key={regimen.startDate} medication={medication} regimen={regimen} />
        ))}
      </CardRows>
      {isMedicationActive(medication, today) && (
        <Button
          variant="secondary"
          icon="add"
          label="Plan a change"
          onPress={() =>
            navigation.navigate('RegimenEdit', { medicationId: medication.id, mode: 'plan' })
          }
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
