import { GATEWAY_DESTINATION_ID } from '../../../server/src/shared/artwork';
import type {
  Category,
  Destination,
  EditablePackage,
  ItineraryDay,
  PackageInput,
  Picture,
} from '../../services/api/generatedApi';
import { formatAmount, parseRupees } from '../../utils/money';
import { isBlank } from '../../utils/text';
import { parseOptionalInteger } from '../staffCatalogue/integerField';
import { removeBlankItems } from '../staffCatalogue/TextListField';

export const MAX_TRIP_DAYS = 30;
const DEFAULT_TRIP_DAYS = 4;

export type DayValues = Omit<ItineraryDay, 'day'>;

export interface PackageValues {
  title: string;
  summary: string;
  category: Category;
  days: number;
  price: string;
  destinationIds: string[];
  pictures: Picture[];
  /** Has MAX_TRIP_DAYS entries, so that shortening the trip loses no text before a save. */
  itinerary: DayValues[];
  inclusions: string[];
  exclusions: string[];
  highestAltitudeMetres: string;
  minAge: string;
  maxAge: string;
  checklist: string[];
  featured: boolean;
  active: boolean;
}

export function buildPackageValues(saved?: EditablePackage): PackageValues {
  return {
    title: saved?.title ?? '',
    summary: saved?.summary ?? '',
    category: saved?.category ?? 'honeymoon',
    days: saved?.days ?? DEFAULT_TRIP_DAYS,
    price: saved ? formatAmount(saved.pricePerPersonPaise) : '',
    destinationIds: saved?.destinationIds ?? [],
    pictures: saved?.pictures ?? [],
    itinerary: Array.from({ length: MAX_TRIP_DAYS }, (_entry, index) => {
      const {
        title = '',
        text = '',
        picture = null,
      } = saved?.itinerary.find(({ day }) => day === index + 1) ?? {};
      return { title, text, picture };
    }),
    inclusions: saved?.inclusions ?? [],
    exclusions: saved?.exclusions ?? [],
    highestAltitudeMetres: String(saved?.highestAltitudeMetres ?? ''),
    minAge: String(saved?.minAge ?? ''),
    maxAge: String(saved?.maxAge ?? ''),
    checklist: saved?.checklist ?? [],
    featured: saved?.featured ?? false,
    active: saved?.active ?? true,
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
export function toPackageInput(values: PackageValues): Required<PackageInput> {
  const { price, pictures, ...sameNamedValues } = values;
  return {
    ...sameNamedValues,
    pricePerPersonPaise: parseRupees(price) ?? 0,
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
): Picture | undefined {
  const artworkId =
    destinationIds.find((id) => id !== GATEWAY_DESTINATION_ID) ??
    GATEWAY_DESTINATION_ID;
  return (
    pictures[0] ?? destinations.find(({ id }) => id === artworkId)?.artwork
  );
}
