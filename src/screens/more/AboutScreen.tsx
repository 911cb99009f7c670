import type React from 'react';

import { AppText, Card, CardRows, DetailRow, Screen } from '@/components/common';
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
      </Card>
      <Card>
        <CardRows>
          <DetailRow label="Version" value={appLifecycle.getVersion()} />
          <DetailRow label="Raleway and DM Sans" value="SIL Open Font License" />
          <DetailRow label="Ionicons" value="MIT License" />
        </CardRows>
      </Card>
    </Screen>
  );
};

export default AboutScreen;
