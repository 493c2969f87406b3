import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import {
  describeCondition,
  formatTemperature,
} from '../../components/weather/weatherLabels';
import { WeatherSource } from '../../components/weather/WeatherSource';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { useWeather } from '../../hooks/queries/useWeather';
import type { TravelPackage } from '../../services/api/generatedApi';
import { formatAltitude } from '../../utils/altitude';
import { formatCount } from '../../utils/text';
import { useFontScale } from '../../hooks/device/useFontScale';

const MIN_TILE_WIDTH = 84;

export function PackageFacts({
  travelPackage: { days, highestAltitudeMetres, destinationIds },
}: {
  travelPackage: TravelPackage;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const weather = useWeather();
  const town = weather.towns?.find(
    ({ destinationId, tempC }) =>
      tempC !== null && destinationIds.includes(destinationId),
  );
  return (
    <Column gap={8}>
      <Row wrap align="stretch">
        <FactTile
          icon="time-outline"
          value={formatCount(days, 'day')}
          label={days > 1 ? formatCount(days - 1, 'night') : 'Day trip'}
        />
        {highestAltitudeMetres !== null && (
          <FactTile
            icon="triangle-outline"
            value={formatAltitude(highestAltitudeMetres)}
            label={isNarrow ? 'Highest' : 'Highest stop'}
          />
        )}
        {town && (
          <FactTile
            icon={describeCondition(town.symbol).icon}
            value={
              formatTemperature(town.tempC) + (weather.ageLabel ? '' : ' now')
            }
            label={town.name}
          />
        )}
      </Row>
      {town && <WeatherSource weather={weather} />}
    </Column>
  );
}

function FactTile({
  icon,
  value,
  label,
}: {
  icon: IconName;
  value: string;
  label: string;
}): ReactNode {
  const fontScale = useFontScale();
  return (
    <Card style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Icon name={icon} size={20} color="primary" />
      <Column accessible>
        <Text variant="bodyStrong">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: 12, paddingRight: 2 },
});
