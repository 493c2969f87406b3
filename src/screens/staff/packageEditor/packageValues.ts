import { GATEWAY_DESTINATION_ID } from '../../../../server/src/shared/artwork';
import { MAX_TRIP_DAYS } from '../../../../server/src/shared/bookingRules';
import type {
  Category,
  Destination,
  EditablePackage,
  ItineraryDay,
  Meals,
  PackageInput,
  StoredImage,
  Transport,
} from '../../../services/api/generatedApi';
import { formatAmount, parseRupees } from '../../../utils/money';
import { isBlank } from '../../../utils/text';
import { parseOptionalInteger } from '../../../components/editor/integerField';
import { removeBlankItems } from '../../../components/editor/TextListField';
import {
  AvailabilityValues,
  buildAvailabilityValues,
  toAvailability,
} from './availabilityValues';

const DEFAULT_TRIP_DAYS = 4;

export type DayValues = Required<Omit<ItineraryDay, 'day'>>;

export interface PackageValues {
  title: string;
  summary: string;
  category: Category;
  days: number;
  price: string;
  destinationIds: string[];
  pictures: StoredImage[];
  /** Has MAX_TRIP_DAYS entries, so that shortening the trip loses no text before a save. */
  itinerary: DayValues[];
  inclusions: string[];
  exclusions: string[];
  highestAltitudeMetres: string;
  minAge: string;
  maxAge: string;
  checklist: string[];
  meals: Meals | null;
  transport: Transport | null;
  availability: AvailabilityValues;
  featured: boolean;
  active: boolean;
}

export function buildPackageValues(stored?: EditablePackage): PackageValues {
  return {
    title: stored?.title ?? '',
    summary: stored?.summary ?? '',
    category: stored?.category ?? 'honeymoon',
    days: stored?.days ?? DEFAULT_TRIP_DAYS,
    price: stored ? formatAmount(stored.pricePerPersonPaise) : '',
    destinationIds: stored?.destinationIds ?? [],
    pictures: stored?.pictures ?? [],
    itinerary: Array.from({ length: MAX_TRIP_DAYS }, (_entry, index) => {
      const {
        title = '',
        text = '',
        picture = null,
        destinationIds = [],
      } = stored?.itinerary.find(({ day }) => day === index + 1) ?? {};
      return { title, text, picture, destinationIds };
    }),
    inclusions: stored?.inclusions ?? [],
    exclusions: stored?.exclusions ?? [],
    highestAltitudeMetres: String(stored?.highestAltitudeMetres ?? ''),
    minAge: String(stored?.minAge ?? ''),
    maxAge: String(stored?.maxAge ?? ''),
    checklist: stored?.checklist ?? [],
    meals: stored?.meals ?? null,
    transport: stored?.transport ?? null,
    availability: buildAvailabilityValues(stored?.availability ?? null),
    featured: stored?.featured ?? false,
    active: stored?.active ?? true,
  };
}

/** The days of the trip that have a description, with their numbers. */
export function listDescribedDays({
  itinerary,
  days,
}: PackageValues): ItineraryDay[] {
  return itinerary
    .slice(0, days)
    .map((entry, index) => ({ ...entry, day: index + 1 }))
    .filter(({ text }) => !isBlank(text));
}

/** Expects values that have passed their fields' rules. */
export function toPackageInput(
  values: PackageValues,
): Required<Omit<PackageInput, 'tiers' | 'addOns' | 'freeUnderAge'>> {
  const { price, pictures, ...sameNamedValues } = values;
  return {
    ...sameNamedValues,
    pricePerPersonPaise: parseRupees(price) ?? 0,
    availability: toAvailability(values.availability),
    images: pictures.map(({ id }) => id),
    itinerary: listDescribedDays(values).map(({ picture, ...entry }) => ({
      ...entry,
      imageId: picture?.id ?? null,
    })),
    inclusions: removeBlankItems(values.inclusions),
    exclusions: removeBlankItems(values.exclusions),
    checklist: removeBlankItems(values.checklist),
    highestAltitudeMetres: parseOptionalInteger(values.highestAltitudeMetres),
    minAge: parseOptionalInteger(values.minAge),
    maxAge: parseOptionalInteger(values.maxAge),
  };
}

/** The cover that the server will give the package. */
export function findDraftCover(
  { pictures, destinationIds }: PackageValues,
  destinations: Destination[],
): StoredImage | undefined {
  const artworkId =
    destinationIds.find((id) => id !== GATEWAY_DESTINATION_ID) ??
    GATEWAY_DESTINATION_ID;
  return (
    pictures[0] ?? destinations.find(({ id }) => id === artworkId)?.artwork
  );
}
