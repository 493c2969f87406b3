import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getTier } from '../../../server/src/shared/selection';
import { CoverImage } from '../../components/content/CoverImage';
import { Text } from '../../components/content/Text';
import { Column } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { TierPicker } from '../../components/party/TierPicker';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { useFontScale } from '../../hooks/device/useFontScale';
import { t } from '../../i18n/i18n';
import type { Stay, TravelPackage } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { formatDestinationText } from '../../utils/destinations';
import { joinDetails } from '../../utils/text';

const HOTEL_CARD_WIDTH = 148;
const MAX_WIDTH_SCALE = 1.6;

interface StaysSectionProps {
  travelPackage: TravelPackage;
  tierId: string | undefined;
  onSelectTier: (tierId: string) => void;
}

/** Renders nothing for a package with one tier and no hotels. */
export function StaysSection({
  travelPackage,
  tierId,
  onSelectTier,
}: StaysSectionProps): ReactNode {
  const deal = useActiveDeal(travelPackage.deal);
  const { tiers } = travelPackage;
  const { id, stays } = getTier(travelPackage, tierId);
  if (tiers.length === 1 && stays.length === 0) return null;
  return (
    <Section title={t('travelPackage.whereYouStay')}>
      <TierPicker
        tiers={tiers}
        tierId={id}
        discountPercent={deal?.discountPct}
        onChange={onSelectTier}
      />
      {stays.length > 0 && (
        <ScrollView
          key={id}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.hotels}
        >
          {stays.map((stay, index) => (
            <StayCard key={index} stay={stay} />
          ))}
        </ScrollView>
      )}
      <Text variant="caption" color="textSecondary">
        {stays.length > 0
          ? t('travelPackage.similarHotel')
          : t('travelPackage.hotelsLater')}
      </Text>
    </Section>
  );
}

function StayCard({
  stay: { name, location, image, nightCount },
}: {
  stay: Stay;
}): ReactNode {
  const width = HOTEL_CARD_WIDTH * Math.min(useFontScale(), MAX_WIDTH_SCALE);
  return (
    <Column accessible gap={2} style={{ width }}>
      <CoverImage source={image?.cardUrl} style={styles.picture} />
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          t('common.nightCount', { count: nightCount }),
          formatDestinationText(location),
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  hotels: { gap: 12, paddingHorizontal: spacing.screen },
  picture: { aspectRatio: 1.6, marginBottom: 4, borderRadius: radii.field },
});
