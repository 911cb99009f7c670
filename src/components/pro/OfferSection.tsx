import type React from 'react';
import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Button } from '@/components/common';
import { useAppDispatch } from '@/hooks/storeHooks';
import type { Offer } from '@/services/entitlement/EntitlementService';
import { loadOffers } from '@/store/thunks/entitlementThunks';
import { COLORS } from '@/theme';

import { OfferPicker } from './OfferPicker';

interface OfferSectionProps {
  isBusy: boolean;
  onSubscribe: (productId: string) => void;
}

/** Loads the app store's offers, and shows them with the Subscribe button. */
export const OfferSection: React.FC<OfferSectionProps> = ({ isBusy, onSubscribe }) => {
  const dispatch = useAppDispatch();
  const [offers, setOffers] = useState<Offer[] | 'loading' | 'unreachable'>('loading');
  const [pickedOffer, setPickedOffer] = useState<Offer>();

  const requestOffers = useCallback(() => {
    void dispatch(loadOffers()).then(result => setOffers(result ?? 'unreachable'));
  }, [dispatch]);
  useEffect(requestOffers, [requestOffers]);

  const handleRetry = () => {
    setOffers('loading');
    requestOffers();
  };

  if (offers === 'loading') {
    return (
      <ActivityIndicator
        accessible
        aria-label="Loading prices"
        size="large"
        color={COLORS.accent}
      />
    );
  }
  if (offers === 'unreachable') {
    return (
      <Banner
        variant="error"
        title="Couldn’t load the prices"
        message="The store didn’t answer. Check your connection."
        action={{ label: 'Try again', onPress: handleRetry }}
      />
    );
  }
  const selectedOffer = pickedOffer ?? offers[0];
  if (!selectedOffer) {
    return (
      <Banner
        title="Subscriptions are unavailable"
        message="Pro can’t be bought at the moment. Everything free works as usual."
      />
    );
  }
  return (
    <>
      <OfferPicker offers={offers} selectedOffer={selectedOffer} onSelect={setPickedOffer} />
      <Button
        label="Subscribe"
        isBusy={isBusy}
        onPress={() => onSubscribe(selectedOffer.productId)}
      />
    </>
  );
};
