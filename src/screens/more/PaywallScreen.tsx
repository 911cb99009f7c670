import type React from 'react';

import { Banner, Button, Card, CardRows, LinkRow, Screen } from '@/components/common';
import { BillingOutcomeBanner } from '@/components/pro/BillingOutcomeBanner';
import { FreeFeaturesCard } from '@/components/pro/FreeFeaturesCard';
import { OfferSection } from '@/components/pro/OfferSection';
import { ProFeaturesCard } from '@/components/pro/ProFeaturesCard';
import { useAppSelector } from '@/hooks/storeHooks';
import { useBillingRequest } from '@/hooks/useBillingRequest';
import { useScrollToTopOnChange } from '@/hooks/useScrollToTopOnChange';
import type { AppScreenProps } from '@/navigation/types';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';
import { purchaseSubscription, restorePurchases } from '@/store/thunks/entitlementThunks';

const PaywallScreen: React.FC<AppScreenProps<'Paywall'>> = ({ navigation }) => {
  const isPro = useAppSelector(selectIsPro);
  const { runRequest, isRunning, outcome } = useBillingRequest();
  const scrollViewRef = useScrollToTopOnChange(outcome);

  if (isPro) {
    return (
      <Screen
        key="active"
        title="Perennial Pro"
        footer={<Button label="Continue" onPress={() => navigation.goBack()} />}
      >
        <Banner variant="success" title="Pro is active" message="Everything below is unlocked." />
        <ProFeaturesCard />
      </Screen>
    );
  }
  return (
    <Screen title="Perennial Pro" scrollViewRef={scrollViewRef}>
      {outcome && <BillingOutcomeBanner outcome={outcome} />}
      <ProFeaturesCard />
      <OfferSection
        isBusy={isRunning}
        onSubscribe={productId => runRequest(purchaseSubscription(productId))}
      />
      <Button
        variant="secondary"
        label="Restore purchases"
        isDisabled={isRunning}
        onPress={() => runRequest(restorePurchases())}
      />
      <FreeFeaturesCard />
      <Card>
        <CardRows>
          <LinkRow label="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <LinkRow label="Terms of use" onPress={() => navigation.navigate('Terms')} />
        </CardRows>
      </Card>
    </Screen>
  );
};

export default PaywallScreen;
