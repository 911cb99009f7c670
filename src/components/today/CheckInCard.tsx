import type React from 'react';
import { View } from 'react-native';

import { AppText, Card, LinkRow, RatingScale } from '@/components/common';
import { describeCheckIn, RATING_WORDS } from '@/domain/checkIns/checkInText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectDailyCheckIn } from '@/store/selectors/checkInSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveDailyCheckIn } from '@/store/thunks/checkInThunks';

export const CheckInCard: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const date = useAppSelector(selectToday);
  const checkIn = useAppSelector(state => selectDailyCheckIn(state, date));
  const handleOpen = () => navigation.navigate('DailyCheckIn', { date });

  if (!checkIn) {
    return (
      <Card>
        <RatingScale
          label="Mood"
          title="How is your mood today?"
          hint="1 low · 5 good"
          words={RATING_WORDS.mood}
          value={null}
          onChange={mood => void dispatch(saveDailyCheckIn({ date, mood }))}
        />
        <LinkRow label="Full check-in" onPress={handleOpen} />
      </Card>
    );
  }
  return (
    <Card title="Checked in today">
      <View>
        {describeCheckIn(checkIn).map((line, index) => (
          <AppText key={index} variant="caption" numberOfLines={2}>
            {line}
          </AppText>
        ))}
      </View>
      <LinkRow label="Edit check-in" onPress={handleOpen} />
    </Card>
  );
};
