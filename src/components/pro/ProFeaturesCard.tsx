import type React from 'react';

import { Card, RowContent } from '@/components/common';
import { useIsHealthStoreAvailable } from '@/hooks/useIsHealthStoreAvailable';
import { COLORS } from '@/theme';

export const ProFeaturesCard: React.FC = () => {
  const isHealthStoreAvailable = useIsHealthStoreAvailable();
  return (
    <Card title="What Pro adds">
      <RowContent
        icon="analytics-outline"
        iconColor={COLORS.amber}
        title="Trends"
        subtitle="Charts of up to a year"
      />
      <RowContent
        icon="flask-outline"
        iconColor={COLORS.amber}
        title="Guided experiments"
        subtitle="Compare a baseline with a trial"
      />
      <RowContent
        icon="document-text-outline"
        iconColor={COLORS.amber}
        title="Shareable reports"
        subtitle="A PDF for your clinician"
      />
      {isHealthStoreAvailable && (
        <RowContent
          icon="pulse-outline"
          iconColor={COLORS.amber}
          title="Automatic health import"
          subtitle="Each time you open Perennial"
        />
      )}
    </Card>
  );
};
