import type {
  TownWeather,
  WeatherSymbol,
} from '../../services/api/generatedApi';
import type { IconName } from '../content/Icon';

interface WeatherCondition {
  icon: IconName;
  label: string;
  isSunny?: boolean;
}

const CONDITIONS: Record<WeatherSymbol, WeatherCondition> = {
  clear_day: { icon: 'sunny', label: 'sunny', isSunny: true },
  clear_night: { icon: 'moon', label: 'clear' },
  partly_cloudy_day: {
    icon: 'partly-sunny',
    label: 'partly cloudy',
    isSunny: true,
  },
  partly_cloudy_night: { icon: 'cloudy-night', label: 'partly cloudy' },
  cloudy: { icon: 'cloudy', label: 'cloudy' },
  fog: { icon: 'reorder-three', label: 'fog' },
  rain: { icon: 'rainy', label: 'rain' },
  snow: { icon: 'snow', label: 'snow' },
  thunderstorm: { icon: 'thunderstorm', label: 'thunderstorm' },
};

export function describeCondition(
  symbol: WeatherSymbol | null,
): WeatherCondition {
  return symbol
    ? CONDITIONS[symbol]
    : { icon: 'thermometer-outline', label: 'no weather report' };
}

export function formatTemperature(tempC: number | null): string {
  return tempC === null ? '—' : `${Math.round(tempC)}°`.replace('-', '−');
}

export type TownReading = Pick<TownWeather, 'name' | 'tempC' | 'symbol'>;

/** The accessible name of a reading. */
export function describeReading({ name, tempC, symbol }: TownReading): string {
  return `${name}: ${formatTemperature(tempC)}, ${describeCondition(symbol).label}`;
}
