import type { ScheduledDeparture } from '../../services/api/generatedApi';
import type { CalendarDate } from '../../utils/dates';

/** Undefined when staff can book seats, which they still can on the start date. */
export function findClosedSaleReason(
  departure: ScheduledDeparture,
  today: CalendarDate,
): string | undefined {
  if (departure.startDate < today) return 'Already left';
  if (!departure.isOperating) return 'Off sale';
  return departure.seatsLeft === 0 ? 'Sold out' : undefined;
}
