import { t } from '../../i18n/i18n';
import type { Stay } from '../../services/api/generatedApi';
import { formatDestinationText } from '../../utils/destinations';
import { joinDetails } from '../../utils/text';

const NO_BREAK_SPACE = '\u00a0';

/** `3N Srinagar · 1N Pahalgam`, with the nights of each location summed. Empty without stays. */
export function describeNightSplit(stays: Stay[]): string {
  const nightCounts = new Map<string, number>();
  for (const { location, nightCount } of stays)
    nightCounts.set(location, (nightCounts.get(location) ?? 0) + nightCount);
  return joinDetails(
    ...[...nightCounts].map(([location, nightCount]) =>
      t('travelPackage.nightsAt', {
        nightCount,
        location: formatDestinationText(location),
      }).replaceAll(' ', NO_BREAK_SPACE),
    ),
  );
}
