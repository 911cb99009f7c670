import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Touchable } from '@/components/common';
import type { Offer } from '@/services/entitlement/EntitlementService';
import { COLORS, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

interface OfferPickerProps {
  offers: readonly Offer[];
  selectedOffer: Offer;
  onSelect: (offer: Offer) => void;
}

function formatPrice({ price, period }: Offer): string {
  return `${price} a ${period}`;
}

export const OfferPicker: React.FC<OfferPickerProps> = ({ offers, selectedOffer, onSelect }) => {
  const billingTerms = joinParts([selectedOffer.trialTerms, formatPrice(selectedOffer)], ', then ');
  return (
    <View role="radiogroup" aria-label="Subscription" style={styles.group}>
      {offers.map(offer => {
        const isSelected = offer.productId === selectedOffer.productId;
        const details = joinParts([offer.title, offer.trialTerms]);
        return (
          <Touchable
            key={offer.productId}
            role="radio"
            label={`${formatPrice(offer)}, ${details}`}
            aria-checked={isSelected}
            onPress={() => onSelect(offer)}
          >
            <Card style={[styles.offer, isSelected && styles.selectedOffer]}>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isSelected ? COLORS.accent : COLORS.text}
              />
              <View style={styles.text}>
                <AppText variant="heading">{formatPrice(offer)}</AppText>
                <AppText variant="caption">{details}</AppText>
              </View>
            </Card>
          </Touchable>
        );
      })}
      <AppText variant="caption">
        {`${billingTerms}. Renews automatically unless you cancel in your app store account at least 24 hours before the period ends.`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  offer: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  selectedOffer: { borderColor: COLORS.accent },
  text: { flex: 1 },
});
