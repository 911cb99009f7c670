import type React from 'react';

import { TodayAppointments } from '@/components/appointments/TodayAppointments';
import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { Button, Screen } from '@/components/common';
import { ExperimentPrompts } from '@/components/experiments/ExperimentPrompts';
import { AutomaticImportBanner } from '@/components/healthImport/AutomaticImportBanner';
import { LowSupplyNotices } from '@/components/medications/LowSupplyNotices';
import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { AsNeededDoses } from '@/components/today/AsNeededDoses';
import { CheckInCard } from '@/components/today/CheckInCard';
import { DoubleTapGuard } from '@/components/today/DoubleTapGuard';
import { DueDoses } from '@/components/today/DueDoses';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectToday } from '@/store/selectors/sessionSelectors';

const TodayScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const { formatLongDay } = useDateFormatter();
  const today = useAppSelector(selectToday);

  return (
    <Screen variant="root" title="Today" subtitle={formatLongDay(today)}>
      <ReminderNotices />
      <CheckInCard />
      <ExperimentPrompts />
      <DueDoses />
      <AsNeededDoses />
      <LowSupplyNotices />
      <AutomaticImportBanner />
      <TodayAppointments />
      <Button
        variant="secondary"
        icon="add"
        label="Product check-in"
        onPress={() => navigation.navigate('ProductCheckIn')}
      />
      <BackupPrompt />
      <DoubleTapGuard />
    </Screen>
  );
};

export default TodayScreen;
