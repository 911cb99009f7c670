import type React from 'react';

import { AppText, Banner, Button, Card, LinkRow, RowContent, Screen } from '@/components/common';
import { BillingOutcomeBanner } from '@/components/pro/BillingOutcomeBanner';
import { FreeFeaturesCard } from '@/components/pro/FreeFeaturesCard';
import { ProFeaturesCard } from '@/components/pro/ProFeaturesCard';
import { CACHE_LIFETIME_DAYS } from '@/domain/entitlement/entitlement';
import { describeSubscription } from '@/domain/entitlement/entitlementText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBillingRequest } from '@/hooks/useBillingRequest';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AppScreenProps } from '@/navigation/types';
import { selectEntitlement, selectIsPro } from '@/store/selectors/entitlementSelectors';
import { selectNow } from '@/store/selectors/sessionSelectors';
import { refreshEntitlement, restorePurchases } from '@/store/thunks/entitlementThunks';
import { COLORS } from '@/theme';

const SubscriptionScreen: React.FC<AppScreenProps<'Subscription'>> = ({ navigation }) => {
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const now = useAppSelector(selectNow);
  const isPro = useAppSelector(selectIsPro);
  const entitlement = useAppSelector(selectEntitlement);
  const { runRequest, isRunning, outcome } = useBillingRequest();
  const [handleCheck, isChecking] = useAsyncAction(() => dispatch(refreshEntitlement()));

  return (
    <Screen title="Subscription">
      <Card>
        <RowContent
          icon={isPro ? 'star' : 'star-outline'}
          iconColor={COLORS.amber}
          {...describeSubscription(entitlement, now, formatter)}
        />
      </Card>
      {entitlement.hasCheckFailed && (
        <Banner
          variant="warning"
          icon="cloud-offline-outline"
          title="Couldn’t check with the store"
          message={`Pro keeps working for ${CACHE_LIFETIME_DAYS} days after the store last confirmed it.`}
          action={{ label: isChecking ? 'Checking…' : 'Check again', onPress: handleCheck }}
        />
      )}
      {isPro ? (
        <ProFeaturesCard />
      ) : (
        <>
          <Button label="See Pro" onPress={() => navigation.navigate('Paywall')} />
          {outcome && <BillingOutcomeBanner outcome={outcome} />}
          <Button
            variant="secondary"
            label="Restore purchases"
            isBusy={isRunning}
            onPress={() => runRequest(restorePurchases())}
          />
        </>
      )}
      <FreeFeaturesCard />
      <Card title="Change or cancel">
        <AppText variant="caption">
          Open Subscriptions in your App Store or Google Play account. Deleting Perennial or its
          data doesn’t cancel a subscription.
        </AppText>
        <LinkRow label="Terms of use" onPress={() => navigation.navigate('Terms')} />
      </Card>
    </Screen>
  );
};

export default SubscriptionScreen;
