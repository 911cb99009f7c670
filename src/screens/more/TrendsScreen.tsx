import type React from 'react';

import { AppText, Screen } from '@/components/common';
import { LockedPreview } from '@/components/pro/LockedPreview';
import { ChartIllustration } from '@/components/trends/ChartIllustration';
import { TrendsView } from '@/components/trends/TrendsView';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';

const TrendsScreen: React.FC = () => {
  const isPro = useAppSelector(selectIsPro);
  return (
    <Screen title="Trends">
      {isPro ? (
        <TrendsView />
      ) : (
        <>
          <LockedPreview
            title="Trends are part of Pro"
            message="Chart your check-ins, symptoms, doses and measurements over 30, 90 or 365 days, with each medication change marked."
          >
            <ChartIllustration />
          </LockedPreview>
          <AppText variant="caption" align="center">
            Your timeline, calendar, bleeding history, measurements and backups stay free.
          </AppText>
        </>
      )}
    </Screen>
  );
};

export default TrendsScreen;
