import type React from 'react';

import { Banner, Card, CardRows, DetailRow, Screen, TextCard } from '@/components/common';

const EMERGENCY_NUMBERS = [
  { phoneNumber: '999', region: 'United Kingdom' },
  { phoneNumber: '112', region: 'European Union and India' },
  { phoneNumber: '911', region: 'United States and Canada' },
  { phoneNumber: '000', region: 'Australia' },
  { phoneNumber: '111', region: 'New Zealand' },
];

/** A fixed page: it reads no records. */
const UrgentHelpScreen: React.FC = () => (
  <Screen title="Get urgent help">
    <Banner
      variant="warning"
      icon="call-outline"
      title="In an emergency, call your local emergency number"
      message="Or go to the nearest emergency department."
    />
    <Card title="Emergency numbers">
      <CardRows>
        {EMERGENCY_NUMBERS.map(({ phoneNumber, region }) => (
          <DetailRow key={region} label={phoneNumber} value={region} />
        ))}
      </CardRows>
    </Card>
    <TextCard title="If you are unsure">
      Your doctor, midwife, pharmacist or local out-of-hours service can tell you what to do next.
    </TextCard>
    <TextCard title="Nobody is watching your entries">
      Perennial can’t tell when something is urgent, and it alerts no one, whatever you record.
    </TextCard>
  </Screen>
);

export default UrgentHelpScreen;
