import { INDIA_OFFSET, type CalendarDate } from './dates';

/** The ISO instant of `time` (`HH:mm`) on `date`, both in India time. */
export function toIndiaInstant(date: CalendarDate, time: string): string {
  return new Date(`${date}T${time}:00${INDIA_OFFSET}`).toISOString();
}
