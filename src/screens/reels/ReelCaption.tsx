import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SharePackageButton } from '../../components/catalogue/SharePackageButton';
import { WishlistButton } from '../../components/catalogue/WishlistButton';
import { CoverImage } from '../../components/content/CoverImage';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { useCurrentPricePaise } from '../../hooks/catalogue/useActiveDeal';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import type { PackageSummary, Reel } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';

interface ReelCaptionProps {
  reel: Reel;
  onOpenPackage: (packageId: string) => void;
}

export function ReelCaption({
  reel: { title, caption, travelPackage },
  onOpenPackage,
}: ReelCaptionProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={['transparent', colors.scrim]}
      locations={[0, 0.35]}
      style={[styles.caption, { paddingBottom: insets.bottom + 32 }]}
    >
      <Row gap={12} align="flex-end">
        <Column grow gap={2}>
          {title ? (
            <Text role="heading" variant="heading" color="onHeader">
              {title}
            </Text>
          ) : null}
          <Text color="onHeader" maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
        </Column>
        {travelPackage && (
          <Column gap={12}>
            <WishlistButton travelPackage={travelPackage} variant="header" />
            <SharePackageButton
              travelPackage={travelPackage}
              variant="header"
            />
          </Column>
        )}
      </Row>
      {travelPackage && (
        <LinkedPackage
          travelPackage={travelPackage}
          onOpen={() => onOpenPackage(travelPackage.id)}
        />
      )}
    </LinearGradient>
  );
}

function LinkedPackage({
  travelPackage,
  onOpen,
}: {
  travelPackage: PackageSummary;
  onOpen: () => void;
}): ReactNode {
  const { title, days, cover } = travelPackage;
  const isNarrow = useIsNarrow();
  const pricePerPersonPaise = useCurrentPricePaise(travelPackage);
  return (
    <Card style={styles.card}>
      {!isNarrow && (
        <CoverImage source={cover?.thumbUrl} style={styles.thumbnail} />
      )}
      <Column grow>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t('common.dayCount', { count: days }),
            t('catalogue.pricePerPerson', {
              amount: formatRupees(pricePerPersonPaise),
            }),
          )}
        </Text>
      </Column>
      <Button
        compact
        label={t('reels.view')}
        accessibilityLabel={t('reels.viewPackage', { title })}
        onPress={onOpen}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    gap: 14,
    paddingHorizontal: spacing.screen,
    paddingTop: 72,
    pointerEvents: 'box-none',
  },
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  thumbnail: { width: 48, height: 48, borderRadius: radii.field },
});
