import type React from 'react';

import { CheckInAnswersCard } from '@/components/checkIns/CheckInAnswersCard';
import { Card, LinkRow, RatingScale } from '@/components/common';
import type { CheckInAnswers } from '@/domain/checkIns/checkIn';
import { describeCheckIn, RATING_WORDS } from '@/domain/checkIns/checkInText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectDailyCheckIn } from '@/store/selectors/checkInSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveDailyCheckIn } from '@/store/thunks/checkInThunks';

function hasOnlyMood(checkIn: CheckInAnswers): boolean {
  return describeCheckIn({ ...checkIn, mood: null }).length === 0;
}

/** Shows the mood scale while `mood` is the only answer, so that one tap corrects it. */
export const CheckInCard: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const date = useAppSelector(selectToday);
  const checkIn = useAppSelector(state => selectDailyCheckIn(state, date));
  const handleOpen = () => navigation.navigate('DailyCheckIn', { date });
  // Null is a second tap on the selected mood, which would leave the check-in empty.
  const handleMoodChange = (mood: number | null) => {
    if (mood !== null) void dispatch(saveDailyCheckIn({ date, mood }));
  };

  if (!checkIn || hasOnlyMood(checkIn)) {
    return (
      <Card>
        <RatingScale
          label="Mood"
          title={checkIn ? 'Checked in today' : 'How is your mood today?'}
          hint="1 low · 5 good"
          words={RATING_WORDS.mood}
          value={checkIn?.mood ?? null}
          onChange={handleMoodChange}
        />
        <LinkRow label={checkIn ? 'Edit check-in' : 'Full check-in'} onPress={handleOpen} />
      </Card>
    );
  }
  return (
    <CheckInAnswersCard
      title="Checked in today"
      checkIn={checkIn}
      maxLineCount={2}
      onEdit={handleOpen}
    />
  );
};
