import { capitalize } from 'es-toolkit';
import type { FieldSummaries } from '../../http/editConflicts.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { formatRupees } from '../../utils/money.ts';
import type { DestinationRow } from './destinations/destinationQueries.ts';
import type {
  EditablePackage,
  PackageChanges,
  EditableDeparture,
  DepartureChanges,
} from './staffSchemas.ts';
import type { DestinationChanges } from './destinations/destinationSchemas.ts';

export function summarizePackage(
  stored: EditablePackage,
): FieldSummaries<PackageChanges> {
  return {
    title: ['Title', stored.title],
    summary: ['Summary', stored.summary],
    category: ['Category', capitalize(stored.category)],
    days: ['Days', stored.days],
    pricePerPersonPaise: [
      'Price per person',
      formatRupees(stored.pricePerPersonPaise),
    ],
    tiers: [
      'Prices and hotels',
      stored.tiers
        .map(
          ({ name, pricePerPersonPaise }) =>
            `${name} ${formatRupees(pricePerPersonPaise)}`,
        )
        .join(', '),
    ],
    addOns: ['Extras', stored.addOns.map(({ name }) => name).join(', ')],
    freeUnderAge: ['Free under age', stored.freeUnderAge],
    meals: ['Meals'],
    transport: ['Transport'],
    itinerary: ['Itinerary'],
    inclusions: ['In the price', stored.inclusions.join(', ')],
    exclusions: ['Not in the price', stored.exclusions.join(', ')],
    destinationIds: ['Destinations'],
    images: ['Photos'],
    highestAltitudeMetres: [
      'Highest point, in metres',
      stored.highestAltitudeMetres,
    ],
    minAge: ['Youngest age', stored.minAge],
    maxAge: ['Oldest age', stored.maxAge],
    checklist: ['Checklist', stored.checklist.join(', ')],
    availability: ['Any-date booking'],
    featured: ['Featured', stored.featured],
    active: ['On sale', stored.active],
  };
}

export function summarizeDeparture(
  stored: EditableDeparture,
): FieldSummaries<DepartureChanges> {
  return {
    packageId: ['Package'],
    startDate: ['Start date', formatCalendarDate(stored.startDate)],
    seatsTotal: ['Seats', stored.seatsTotal],
    fixedGroup: ['Fixed-date group tour', stored.fixedGroup],
    active: ['On sale', stored.active],
  };
}

export function summarizeDestination(
  stored: DestinationRow,
): FieldSummaries<DestinationChanges> {
  return {
    name: ['Name', stored.name],
    alternativeNames: ['Other spellings', stored.alternativeNames.join(', ')],
    lat: ['Latitude', stored.lat],
    lon: ['Longitude', stored.lon],
    altitudeMetres: ['Height, in metres', stored.altitudeMetres],
    bestSeason: ['When to go', stored.bestSeason],
    highlights: ['Highlights', stored.highlights.join(', ')],
    imageId: ['Photo'],
  };
}
