import type { ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { useWeather } from '../../hooks/queries/useWeather';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatDestinationText } from '../../utils/destinations';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';
import {
  describeCondition,
  describeReading,
  formatTemperature,
  type TownReading,
} from './weatherLabels';
import { WeatherSource } from './WeatherSource';

const EMPTY_READINGS: TownReading[] = ['Srinagar', 'Gulmarg', 'Pahalgam'].map(
  (name) => ({ name, tempC: null, symbol: null }),
);

/** For a header background. */
export function WeatherStrip(): ReactNode {
  const weather = useWeather();
  return (
    <Column gap={8}>
      <Row wrap align="stretch">
        {(weather.towns ?? EMPTY_READINGS).map((town) => (
          <TownTile key={town.name} town={town} />
        ))}
      </Row>
      <WeatherSource weather={weather} color="onHeaderSecondary" />
    </Column>
  );
}

function TownTile({ town }: { town: TownReading }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const condition = describeCondition(town.symbol);
  const icon = (
    <Icon
      name={condition.icon}
      size={isNarrow ? 18 : 24}
      color={condition.isSunny ? 'deal' : 'onHeader'}
    />
  );

  return (
    <Row accessible aria-label={describeReading(town)} style={styles.tile}>
      {!isNarrow && icon}
      <Column>
        <Row gap={6}>
          {isNarrow && icon}
          <Text variant="subheading" color="onHeader">
            {formatTemperature(town.tempC)}
          </Text>
        </Row>
        <Text variant="caption" color="onHeader">
          {formatDestinationText(town.name)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.button,
    backgroundColor: colors.headerControl,
  },
}));
