import type { PackageInput } from '../../../src/modules/catalogue/staffSchemas.ts';
import type { CalendarDate } from '../../../src/utils/calendarDates.ts';

export interface DemoPackage extends Partial<Omit<PackageInput, 'itinerary'>> {
  title: string;
  /** The name of an image in the artwork directory. */
  cover: string;
  itinerary: [
    title: string,
    text: string,
    artwork: string,
    destinationIds?: string[],
  ][];
  /** Absent for a package without departures. */
  seatsTotal?: number;
  /** The months, from 1 to 12, in which it runs; absent for all year. */
  seasonMonths?: number[];
}

export const SUMMER_MONTHS = [5, 6, 7, 8, 9, 10];
export const BASIC_CHECKLIST = [
  'Original photo ID',
  'Postpaid SIM',
  'Warm layers',
];

export function isInSeason(
  { seasonMonths }: DemoPackage,
  date: CalendarDate,
): boolean {
  return seasonMonths?.includes(new Date(date).getUTCMonth() + 1) ?? true;
}
