import type { Availability } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/text';

/** Undefined when the party can book. */
export function describeObstacle(
  availability: Availability | undefined,
  travellerCount: number,
): string | undefined {
  if (availability === 'no_dates') return 'No dates yet';
  if (availability === 'closed') return 'Closed for now';
  if (availability !== 'too_full') return undefined;
  return travellerCount === 1
    ? 'Sold out'
    : `No date has ${travellerCount} seats`;
}

export function describeBookableCount(
  bookableCount: number,
  travellerCount: number,
): string {
  const party = formatCount(travellerCount, 'traveller');
  if (bookableCount === 0) return `None has a date for ${party} right now.`;
  return `${formatCount(bookableCount, 'has', 'have')} a date for ${party}.`;
}
