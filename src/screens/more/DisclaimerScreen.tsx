import type React from 'react';

import { DisclaimerCard, ListRow, Screen, TextCard } from '@/components/common';
import type { AppScreenProps } from '@/navigation/types';

const DisclaimerScreen: React.FC<AppScreenProps<'Disclaimer'>> = ({ navigation }) => (
  <Screen title="Disclaimer">
    <DisclaimerCard />
    <TextCard title="Figures and charts">
      They summarise what you recorded and nothing else. They don’t show what caused a change, and
      they can’t be used as contraception.
    </TextCard>
    <TextCard title="Reminders">
      Your phone decides when a reminder is delivered. One can be late or missing when the phone is
      off, silenced or saving power.
    </TextCard>
    <ListRow
      icon="call-outline"
      title="Get urgent help"
      onPress={() => navigation.navigate('UrgentHelp')}
    />
  </Screen>
);

export default DisclaimerScreen;
