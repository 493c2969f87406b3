import type { ParseKeys } from 'i18next';
import { t } from '../../i18n/i18n';
import type {
  TownWeather,
  WeatherSymbol,
} from '../../services/api/generatedApi';
import { formatDestinationText } from '../../utils/destinations';
import type { IconName } from '../content/Icon';

interface WeatherCondition {
  icon: IconName;
  labelKey: ParseKeys;
  isSunny?: boolean;
}

const CONDITIONS: Record<WeatherSymbol, WeatherCondition> = {
  clear_day: { icon: 'sunny', labelKey: 'weather.sunny', isSunny: true },
  clear_night: { icon: 'moon', labelKey: 'weather.clear' },
  partly_cloudy_day: {
    icon: 'partly-sunny',
    labelKey: 'weather.partlyCloudy',
    isSunny: true,
  },
  partly_cloudy_night: {
    icon: 'cloudy-night',
    labelKey: 'weather.partlyCloudy',
  },
  cloudy: { icon: 'cloudy', labelKey: 'weather.cloudy' },
  fog: { icon: 'reorder-three', labelKey: 'weather.fog' },
  rain: { icon: 'rainy', labelKey: 'weather.rain' },
  snow: { icon: 'snow', labelKey: 'weather.snow' },
  thunderstorm: { icon: 'thunderstorm', labelKey: 'weather.thunderstorm' },
};

export function describeCondition(
  symbol: WeatherSymbol | null,
): WeatherCondition {
  return symbol
    ? CONDITIONS[symbol]
    : { icon: 'thermometer-outline', labelKey: 'weather.noReport' };
}

export function formatTemperature(tempC: number | null): string {
  return tempC === null ? '—' : `${Math.round(tempC)}°`.replace('-', '−');
}

export type TownReading = Pick<TownWeather, 'name' | 'tempC' | 'symbol'>;

/** The accessible name of a reading. */
export function describeReading({ name, tempC, symbol }: TownReading): string {
  return `${formatDestinationText(name)}: ${formatTemperature(tempC)}, ${t(describeCondition(symbol).labelKey)}`;
}
