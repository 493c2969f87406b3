import { t } from '../../i18n/i18n';
import {
  api,
  type TownWeather,
  type WeatherCredit,
} from '../../services/api/generatedApi';
import { formatDuration } from '../../utils/dates';
import { useIsOnline } from '../device/useIsOnline';
import { useQuery } from './useQuery';
import { useServerTime } from '../device/useServerTime';

const MINUTE_MS = 60_000;
// The server refreshes every 30 minutes; the margin covers the refresh itself.
const MAX_FRESH_AGE_MS = 35 * MINUTE_MS;

export interface Weather {
  towns: TownWeather[] | undefined;
  credit: WeatherCredit | undefined;
  /** Such as `2 hours ago`. Undefined while the readings are fresh and the server reachable. */
  ageLabel: string | undefined;
}

export function useWeather(): Weather {
  const { data, failure } = useQuery(api.endpoints.listWeather, undefined);
  const isConnected = useIsOnline() && !failure;
  const oldestFetchedAt = data?.items
    .flatMap((town) => town.fetchedAt ?? [])
    .sort()[0];

  const ageLabel = useServerTime((nowMs) => {
    if (!oldestFetchedAt) return '';
    const ageMs = Math.max(nowMs - Date.parse(oldestFetchedAt), MINUTE_MS);
    if (isConnected && ageMs <= MAX_FRESH_AGE_MS) return '';
    return t('weather.ago', { duration: formatDuration(ageMs) });
  });

  return {
    towns: data?.items,
    credit: data?.credit ?? undefined,
    ageLabel: ageLabel || undefined,
  };
}
