import type { PackageInput } from '../../../src/modules/catalogue/staffSchemas.ts';

export interface DemoPackage extends Partial<Omit<PackageInput, 'itinerary'>> {
  title: string;
  /** The name of a picture in the artwork directory. */
  cover: string;
  itinerary: [title: string, text: string, artwork: string][];
  seatsTotal: number;
  /** The months, from 1 to 12, with departures; absent for all year. */
  seasonMonths?: number[];
}

export const SUMMER_MONTHS = [5, 6, 7, 8, 9, 10];
export const BASIC_CHECKLIST = [
  'Original photo ID',
  'Postpaid SIM',
  'Warm layers',
];
