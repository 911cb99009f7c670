import type React from 'react';

import { AppText, Card, DetailRow, Screen, TextCard } from '@/components/common';
import { useServices } from '@/hooks/useServices';

const AboutScreen: React.FC = () => {
  const { appLifecycle } = useServices();
  return (
    <Screen title="About">
      <Card title="Perennial">
        <AppText variant="caption">
          A private health timeline and medication tracker, made to hold a lifetime of your own
          observations and to help you talk about them with a clinician.
        </AppText>
        <DetailRow label="Version" value={appLifecycle.getVersion()} />
      </Card>
      <TextCard title="Type and icons">
        Raleway and DM Sans are used under the SIL Open Font License, and Ionicons under the MIT
        License.
      </TextCard>
    </Screen>
  );
};

export default AboutScreen;
