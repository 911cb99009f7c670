import type React from 'react';

import { CheckInAnswersCard } from '@/components/checkIns/CheckInAnswersCard';
import { AppText, Button, Card } from '@/components/common';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectDailyCheckIn } from '@/store/selectors/checkInSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';

interface DayCheckInCardProps {
  date: LocalDate;
}

export const DayCheckInCard: React.FC<DayCheckInCardProps> = ({ date }) => {
  const navigation = useAppNavigation();
  const checkIn = useAppSelector(state => selectDailyCheckIn(state, date));
  const isFuture = date > useAppSelector(selectToday);
  const handleOpen = () => navigation.navigate('DailyCheckIn', { date });

  if (checkIn) {
    return <CheckInAnswersCard title="Daily check-in" checkIn={checkIn} onEdit={handleOpen} />;
  }
  return (
    <Card title="Daily check-in">
      <AppText variant="caption">
        {isFuture ? 'You can check in when this day comes.' : 'No check-in for this day yet.'}
      </AppText>
      {!isFuture && <Button label="Fill in this day" onPress={handleOpen} />}
    </Card>
  );
};
