import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, CardRows, IconButton, LinkRow, Touchable } from '@/components/common';
import type { Appointment } from '@/domain/appointments/appointment';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectBringUpEntries } from '@/store/selectors/appointmentSelectors';
import { toggleAppointmentEvent } from '@/store/thunks/appointmentThunks';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

interface BringUpCardProps {
  appointment: Appointment;
}

export const BringUpCard: React.FC<BringUpCardProps> = ({ appointment }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormatter();
  const entries = useAppSelector(state => selectBringUpEntries(state, appointment.eventIds));

  const handleRemove = (eventId: string) =>
    void dispatch(toggleAppointmentEvent(appointment.id, eventId, 'Removed from Bring up'));

  return (
    <Card title="Bring up">
      {entries.length === 0 && (
        <AppText variant="caption">Pick the timeline entries you want to talk about.</AppText>
      )}
      <CardRows>
        {entries.map(({ event, title, lines }) => {
          const caption = joinParts([formatDate(event.localDate, event.datePrecision), ...lines]);
          return (
            <View key={event.id} style={styles.row}>
              <Touchable
                label={`${title}, ${caption}`}
                onPress={() => navigation.push('EventDetail', { eventId: event.id })}
                style={styles.entry}
              >
                <AppText variant="button">{title}</AppText>
                <AppText variant="caption" numberOfLines={3}>
                  {caption}
                </AppText>
              </Touchable>
              <IconButton
                icon="close"
                label={`Remove ${title} from Bring up`}
                onPress={() => handleRemove(event.id)}
              />
            </View>
          );
        })}
      </CardRows>
      <LinkRow
        label="Choose from timeline"
        onPress={() => navigation.navigate('BringUpPicker', { appointmentId: appointment.id })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  entry: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
