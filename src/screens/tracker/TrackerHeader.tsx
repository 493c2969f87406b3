import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { HeroImage } from '../../components/layout/HeroImage';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import type { Booking } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/store';
import { radii } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { t } from '../../i18n/i18n';

export function TrackerHeader({
  booking,
  onBack,
}: {
  booking: Booking;
  onBack: () => void;
}): ReactNode {
  const { height } = useWindowDimensions();
  const isLive = useAppSelector((state) => state.connection.isSocketOpen);
  const isNarrow = useIsNarrow();
  const details = joinDetails(
    formatDateRange(booking.startDate, booking.endDate),
    t('common.travellerCount', { count: booking.travellers }),
  );
  return (
    <HeroImage
      gradient
      source={booking.cover?.cardUrl}
      fallbackSource={booking.cover?.thumbUrl}
      style={[styles.hero, { minHeight: height / 4 }]}
    >
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('tracker.back')}
          isRepeatable
          variant="overlay"
          onPress={onBack}
        />
        {isLive && <Badge icon="radio-button-on" label={t('tracker.live')} />}
      </Row>
      <Column>
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {booking.packageTitle}
        </Text>
        <Text color="onHeader" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {/* A narrow line would break the code at its hyphen. */}
          {isNarrow
            ? `${details}\n${booking.code}`
            : joinDetails(details, booking.code)}
        </Text>
      </Column>
    </HeroImage>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    gap: 12,
    paddingBottom: 18,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
});
