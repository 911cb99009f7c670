import type React from 'react';

import { AppLockSetting } from '@/components/app/AppLockSetting';
import { ListRow, Screen, TextCard } from '@/components/common';
import type { AppScreenProps } from '@/navigation/types';

const PrivacyScreen: React.FC<AppScreenProps<'Privacy'>> = ({ navigation }) => (
  <Screen title="Privacy">
    <AppLockSetting />
    <TextCard title="What is stored">
      Your check-ins, medications, doses, notes, appointments, measurements, experiments and
      settings are kept in Perennial’s own storage on this phone. There is no account, server,
      advertising or analytics, and we can’t see your records.
    </TextCard>
    <TextCard title="What can leave this phone">
      Only the backups, spreadsheets and reports that you share, and the check with your app store
      for a subscription, which holds none of your records. Shared files have no password, so anyone
      who has one can read it.
    </TextCard>
    <TextCard title="Health data you import">
      Perennial reads steps, resting heart rate, sleep duration, weight and menstrual flow only
      after you start an import. It never writes to your phone’s health app.
    </TextCard>
    <TextCard title="Reminders">
      Reminders name no medication, clinician or experiment unless you turn names on.
    </TextCard>
    <TextCard title="A new phone needs your backup">
      Your records are left out of iCloud and Google backups and of phone-to-phone transfers. If you
      lose this phone or remove the app, a backup you exported is the only way to get them back.
    </TextCard>
    <ListRow
      icon="save-outline"
      title="Backup and restore"
      onPress={() => navigation.navigate('Backup')}
    />
  </Screen>
);

export default PrivacyScreen;
