import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import {
  describeCondition,
  describeReading,
  formatTemperature,
} from '../../components/weather/weatherLabels';
import { WeatherSource } from '../../components/weather/WeatherSource';
import { DestinationAdvisories } from '../../components/advisories/DestinationAdvisories';
import { useWeather } from '../../hooks/queries/useWeather';
import { t } from '../../i18n/i18n';
import type { Destination } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatDestinationText } from '../../utils/destinations';
import { describeDestination } from './DestinationList';
import { DestinationPackages } from './DestinationPackages';

interface DestinationDetailsProps {
  destination: Destination;
  onOpenPackage: (packageId: string) => void;
  onClose: () => void;
}

export function DestinationDetails({
  destination,
  onOpenPackage,
  onClose,
}: DestinationDetailsProps): ReactNode {
  const styles = useStyles();
  const { id, name, highlights } = destination;
  const weather = useWeather();
  const town = weather.towns?.find(
    ({ destinationId, tempC }) => destinationId === id && tempC !== null,
  );

  return (
    <Column gap={12}>
      <Column>
        <Row>
          <Text
            grow
            role="heading"
            aria-live="polite"
            variant="title"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatDestinationText(name)}
          </Text>
          {town && (
            <Row
              accessible
              aria-label={describeReading(town)}
              gap={6}
              style={styles.weather}
            >
              <Icon name={describeCondition(town.symbol).icon} size={18} />
              <Text
                variant="subheading"
                color="textSecondary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {formatTemperature(town.tempC)}
              </Text>
            </Row>
          )}
          <IconButton
            icon="close"
            label={t('map.allDestinations')}
            variant="muted"
            onPress={onClose}
          />
        </Row>
        <Text color="textSecondary">{describeDestination(destination)}</Text>
      </Column>
      {town && <WeatherSource weather={weather} />}
      <Row wrap gap={6}>
        {highlights.map((highlight, index) => (
          <Badge key={index} label={formatDestinationText(highlight)} />
        ))}
      </Row>
      <DestinationAdvisories destinationIds={[id]} />
      <DestinationPackages
        destination={destination}
        onOpenPackage={onOpenPackage}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weather: {
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
