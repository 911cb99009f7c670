import type React from 'react';

import { Badge, ListRow, Screen, SectionHeader } from '@/components/common';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsHealthStoreAvailable } from '@/hooks/useIsHealthStoreAvailable';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';

const MoreScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const isHealthStoreAvailable = useIsHealthStoreAvailable();
  const proBadge = useAppSelector(selectIsPro) ? undefined : <Badge variant="amber" label="Pro" />;

  return (
    <Screen variant="root" title="More">
      <SectionHeader title="Your history" />
      <ListRow
        icon="water-outline"
        title="Bleeding history"
        onPress={() => navigation.navigate('BleedingHistory')}
      />
      <ListRow
        icon="speedometer-outline"
        title="Measurements"
        onPress={() => navigation.navigate('Measurements')}
      />
      <ListRow
        icon="analytics-outline"
        title="Trends"
        trailing={proBadge}
        onPress={() => navigation.navigate('Trends')}
      />
      <ListRow
        icon="flask-outline"
        title="Experiments"
        trailing={proBadge}
        onPress={() => navigation.navigate('Experiments')}
      />

      <SectionHeader title="Your data" />
      <ListRow
        icon="save-outline"
        title="Backup and restore"
        onPress={() => navigation.navigate('Backup')}
      />
      {isHealthStoreAvailable && (
        <ListRow
          icon="pulse-outline"
          title="Health import"
          onPress={() => navigation.navigate('HealthImport')}
        />
      )}
      <ListRow
        icon="enter-outline"
        title="Import from another app"
        onPress={() => navigation.navigate('FileImport')}
      />
      <ListRow
        icon="trash-outline"
        title="Delete all data"
        onPress={() => navigation.navigate('DeleteAllData')}
      />

      <SectionHeader title="Settings" />
      <ListRow
        icon="notifications-outline"
        title="Reminders"
        onPress={() => navigation.navigate('ReminderSettings')}
      />
      <ListRow
        icon="lock-closed-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="star-outline"
        title="Subscription"
        onPress={() => navigation.navigate('Subscription')}
      />

      <SectionHeader title="Help" />
      <ListRow
        icon="call-outline"
        title="Get urgent help"
        onPress={() => navigation.navigate('UrgentHelp')}
      />
      <ListRow
        icon="document-text-outline"
        title="Disclaimer"
        onPress={() => navigation.navigate('Disclaimer')}
      />
      <ListRow icon="leaf-outline" title="About" onPress={() => navigation.navigate('About')} />
    </Screen>
  );
};

export default MoreScreen;
