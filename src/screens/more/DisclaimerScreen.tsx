import type React from 'react';

import { AppText, Card, DisclaimerCard, ListRow, Screen } from '@/components/common';
import type { AppScreenProps } from '@/navigation/types';

const DisclaimerScreen: React.FC<AppScreenProps<'Disclaimer'>> = ({ navigation }) => (
  <Screen title="Disclaimer">
    <DisclaimerCard />
    <Card title="Figures and charts">
      <AppText variant="caption">
        They summarise what you recorded and nothing else. They don’t show what caused a change, and
        they can’t be used as contraception.
      </AppText>
    </Card>
    <Card title="Reminders">
      <AppText variant="caption">
        Your phone decides when a reminder is delivered. One can be late or missing when the phone
        is off, silenced or saving power.
      </AppText>
    </Card>
    <ListRow
      icon="call-outline"
      title="Get urgent help"
      onPress={() => navigation.navigate('UrgentHelp')}
    />
  </Screen>
);

export default DisclaimerScreen;
