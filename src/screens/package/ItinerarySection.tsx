import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CoverImage } from '../../components/content/CoverImage';
import { Text } from '../../components/content/Text';
import { TextButton } from '../../components/controls/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { t } from '../../i18n/i18n';
import type { ItineraryDay } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

const COLLAPSED_DAY_COUNT = 3;

export function ItinerarySection({
  itinerary,
}: {
  itinerary: ItineraryDay[];
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (itinerary.length === 0) return null;

  const visibleDays = isExpanded
    ? itinerary
    : itinerary.slice(0, COLLAPSED_DAY_COUNT);
  return (
    <Section title={t('travelPackage.itinerary')}>
      <View>
        {visibleDays.map((itineraryDay, index) => (
          <DayRow
            key={itineraryDay.day}
            itineraryDay={itineraryDay}
            isLast={index === visibleDays.length - 1}
          />
        ))}
      </View>
      {itinerary.length > COLLAPSED_DAY_COUNT && (
        <Row>
          <TextButton
            label={
              isExpanded
                ? t('travelPackage.showFewerDays')
                : t('travelPackage.showAllDays', { days: itinerary.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Section>
  );
}

function DayRow({
  itineraryDay: { day, title, text, picture },
  isLast,
}: {
  itineraryDay: ItineraryDay;
  isLast: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={12} align="stretch">
      <Column align="center">
        <View style={styles.marker}>
          <Text
            aria-label={t('travelPackage.day', { day })}
            variant="captionStrong"
            color="primary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {day}
          </Text>
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Row grow gap={12} align="flex-start" style={!isLast && styles.spaced}>
        <Column grow gap={2}>
          <Text variant="subheading">
            {title || t('travelPackage.day', { day })}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </Column>
        {picture && (
          <CoverImage source={picture.thumbUrl} style={styles.picture} />
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  connector: { flexGrow: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 16 },
  picture: { width: 64, height: 64, borderRadius: radii.field },
}));
