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
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import { formatAltitude } from '../../utils/altitude';
import { formatDestinationText } from '../../utils/destinations';
import { useFontScale } from '../../hooks/device/useFontScale';

const MIN_TILE_WIDTH = 84;

const MEAL_KEYS = {
  breakfast: {
    value: 'travelPackage.breakfast',
    label: 'travelPackage.everyDay',
  },
  breakfast_and_dinner: {
    value: 'travelPackage.twoMeals',
    label: 'travelPackage.breakfastAndDinner',
  },
  all_meals: {
    value: 'travelPackage.allMeals',
    label: 'travelPackage.everyDay',
  },
} as const;

const TRANSPORT_KEYS = {
  private_cab: {
    value: 'travelPackage.ownCab',
    label: 'travelPackage.withDriver',
  },
  shared_vehicle: {
    value: 'travelPackage.sharedVehicle',
    label: 'travelPackage.withGroup',
  },
} as const;

export function PackageFacts({
  travelPackage: {
    days,
    meals,
    transport,
    highestAltitudeMetres,
    destinationIds,
  },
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
          value={t('common.dayCount', { count: days })}
          label={
            days > 1
              ? t('common.nightCount', { count: days - 1 })
              : t('travelPackage.dayTrip')
          }
        />
        {meals && (
          <FactTile
            icon="restaurant-outline"
            value={t(MEAL_KEYS[meals].value)}
            label={t(MEAL_KEYS[meals].label)}
          />
        )}
        {transport && (
          <FactTile
            icon={transport === 'private_cab' ? 'car-outline' : 'bus-outline'}
            value={t(TRANSPORT_KEYS[transport].value)}
            label={t(TRANSPORT_KEYS[transport].label)}
          />
        )}
        {highestAltitudeMetres !== null && (
          <FactTile
            icon="triangle-outline"
            value={formatAltitude(highestAltitudeMetres)}
            label={
              isNarrow
                ? t('travelPackage.highest')
                : t('travelPackage.highestStop')
            }
          />
        )}
        {town && (
          <FactTile
            icon={describeCondition(town.symbol).icon}
            value={
              weather.ageLabel
                ? formatTemperature(town.tempC)
                : t('travelPackage.temperatureNow', {
                    temperature: formatTemperature(town.tempC),
                  })
            }
            label={formatDestinationText(town.name)}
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
