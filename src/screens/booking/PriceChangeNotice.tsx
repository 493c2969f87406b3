import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTier } from '../../../server/src/shared/selection';
import { Notice } from '../../components/feedback/Notice';
import { useTierPricePaise } from '../../hooks/catalogue/useActiveDeal';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatRupees } from '../../utils/money';
import type { TripChoice } from './useTripChoice';
import { useTripQuote } from './useTripQuote';

interface PriceChange {
  /** Per person, as the traveller last saw it for the chosen tier. */
  shownPricePaise: number;
  currentPricePaise: number;
  acceptPrice: () => void;
}

/** Compares prices within one tier, so that choosing another tier reports no change. */
export function usePriceChange(
  travelPackage: TravelPackage,
  chosenTierId: string | undefined,
  initialPricePaise: number | undefined,
): PriceChange {
  const tierId = getTier(travelPackage, chosenTierId).id;
  const pricePaise = useTierPricePaise(travelPackage, tierId);
  const [shown, setShown] = useState({
    tierId,
    pricePaise: initialPricePaise ?? pricePaise,
  });
  if (shown.tierId !== tierId) setShown({ tierId, pricePaise });
  return {
    shownPricePaise: shown.pricePaise,
    currentPricePaise: pricePaise,
    acceptPrice: () => setShown({ tierId, pricePaise }),
  };
}

export function PriceChangeNotice({
  shownPricePaise,
  currentPricePaise,
  acceptPrice,
}: PriceChange): ReactNode {
  if (shownPricePaise === currentPricePaise) return null;
  return (
    <View style={styles.frame}>
      <Notice
        tone={currentPricePaise > shownPricePaise ? 'warning' : 'success'}
        icon="pricetag-outline"
        action={{ label: t('bookingForm.gotIt'), onPress: acceptPrice }}
        message={t('bookingForm.priceChanged', {
          oldPrice: formatRupees(shownPricePaise),
          newPrice: formatRupees(currentPricePaise),
        })}
      />
    </View>
  );
}

export function WithdrawnChoiceNotice({
  trip,
}: {
  trip: TripChoice;
}): ReactNode {
  const { data: quote } = useTripQuote(trip.tripDate, trip.party);
  return (
    <View style={styles.frame}>
      <Notice
        tone="warning"
        icon="pricetag-outline"
        action={{
          label: t('bookingForm.gotIt'),
          onPress: () => trip.setParty(trip.party),
        }}
        message={
          quote
            ? t('bookingForm.withdrawnWithTotal', {
                total: formatRupees(quote.totalPaise),
              })
            : t('bookingForm.withdrawn')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.screen, paddingTop: 12 },
});
