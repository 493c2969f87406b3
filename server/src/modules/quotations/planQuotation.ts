import { difference, isEqual, mapKeys, pick, sortBy } from 'es-toolkit';
import type { Database } from '../../database/query.ts';
import { InvalidInputError, NotFoundError } from '../../http/errors.ts';
import { MAX_AMOUNT_PAISE } from '../../http/inputSchemas.ts';
import { buildLine } from '../../shared/bookingLines.ts';
import {
  DEFAULT_VALID_DAYS,
  MAX_VALID_DAYS,
} from '../../shared/enquiryRules.ts';
import { limitStays } from '../../shared/limitStays.ts';
import type { Stay } from '../../shared/rateCard.ts';
import { PAISE_PER_RUPEE, sumAmounts } from '../../shared/rupees.ts';
import { getTier, resolveSelection } from '../../shared/selection.ts';
import {
  addCalendarDays,
  type CalendarDate,
  formatCalendarDate,
  toIndiaDate,
} from '../../utils/calendarDates.ts';
import { assertEligibleChildren } from '../bookings/creation/eligibility.ts';
import { priceSelection } from '../bookings/creation/priceSelection.ts';
import { listNamedDestinationIds } from '../bookings/itinerary/editBookingDays.ts';
import { parseAgreedTerms } from '../bookings/paymentTerms/planPaymentTerms.ts';
import {
  assertTripOnSale,
  getChosenTerms,
} from '../catalogue/departures/chosenDeparture.ts';
import type { DepartureTerms } from '../catalogue/departures/departureQueries.ts';
import { assertSeatsAvailable } from '../catalogue/departures/seats.ts';
import {
  findPackage,
  type PackageRow,
} from '../catalogue/packages/packageQueries.ts';
import { type HotelRow, listHotelRows } from '../hotels/queries.ts';
import type {
  PricedOption,
  QuotationContent,
  QuotationValues,
} from './content.ts';
import type { OptionInput, QuotationInput } from './schemas.ts';
import { findSelectionErrors } from '../bookings/creation/findSelectionErrors.ts';

const OPTION_FIELD_PATTERN = /^(tierId|addOns)/;

function resolveStays(
  stays: NonNullable<OptionInput['stays']>,
  hotels: HotelRow[],
  optionIndex: number,
): Stay[] {
  return stays.map(({ hotelId, nightCount }, index) => {
    const hotel = hotels.find(({ id }) => id === hotelId);
    if (!hotel) {
      throw new InvalidInputError({
        [`options.${optionIndex}.stays.${index}.hotelId`]:
          'Choose a hotel from the list.',
      });
    }
    return {
      hotelId,
      nightCount,
      ...pick(hotel, ['name', 'location', 'imageId']),
    };
  });
}

function priceOption(
  { rateCard, startDate }: DepartureTerms,
  hotels: HotelRow[],
  { travellers, roomCount, children, dayCount = rateCard.days }: QuotationInput,
  { adjustments = [], stays, ...choice }: OptionInput,
  index: number,
): PricedOption {
  const request = { ...choice, travellers, roomCount, children, startDate };
  const errors = mapKeys(findSelectionErrors(rateCard, request), (_, path) =>
    OPTION_FIELD_PATTERN.test(path) ? `options.${index}.${path}` : path,
  );
  if (Object.keys(errors).length > 0) throw new InvalidInputError(errors);

  const priced = priceSelection({ rateCard }, request);
  const lines = [
    ...priced.lines,
    ...adjustments.map(({ description, amountPaise }) =>
      buildLine(
        amountPaise > 0 ? 'charge' : 'discount',
        description,
        amountPaise,
      ),
    ),
  ];
  const totalPaise = sumAmounts(lines);
  if (totalPaise < PAISE_PER_RUPEE || totalPaise > MAX_AMOUNT_PAISE) {
    throw new InvalidInputError({
      [`options.${index}.adjustments`]:
        'The total must be from ₹1 to ₹1,00,00,000.',
    });
  }
  return {
    ...pick(priced, ['tierId', 'tierName', 'addOns']),
    stays: limitStays(
      stays
        ? resolveStays(stays, hotels, index)
        : getTier(rateCard, priced.tierId).stays,
      dayCount - 1,
    ),
    hasOwnStays: stays !== undefined,
    adjustments,
    lines,
    totalPaise,
  };
}

function planDays(
  travelPackage: PackageRow,
  { days = [], dayCount = travelPackage.days }: QuotationInput,
): Pick<
  QuotationContent,
  'days' | 'itinerary' | 'editedDays' | 'destinationIds'
> {
  const { destinationIds } = travelPackage;
  if (difference(listNamedDestinationIds(days), destinationIds).length > 0) {
    throw new InvalidInputError({
      days: "A day can visit only the package's destinations.",
    });
  }
  if (days.some(({ day }) => day > dayCount)) {
    throw new InvalidInputError({
      days: 'The itinerary has more days than the trip.',
    });
  }
  const originalByDay = new Map(
    travelPackage.itinerary.map((item) => [
      item.day,
      { imageId: null, ...item },
    ]),
  );
  const editedItems = days.map((edit) => ({
    imageId: null,
    ...originalByDay.get(edit.day),
    ...edit,
  }));
  const itemByDay = new Map([
    ...originalByDay,
    ...editedItems.map((item) => [item.day, item] as const),
  ]);
  const itinerary = sortBy([...itemByDay.values()], ['day']).filter(
    ({ day }) => day <= dayCount,
  );
  // Otherwise a destination that loses its last day would count on every day.
  const skippedIds = difference(
    listNamedDestinationIds(travelPackage.itinerary),
    listNamedDestinationIds(itinerary),
  );
  return {
    days: dayCount,
    destinationIds: difference(destinationIds, skippedIds),
    itinerary,
    editedDays: itinerary
      .filter((item) => !isEqual(item, originalByDay.get(item.day)))
      .map(({ day }) => day),
  };
}

function planInclusions(
  travelPackage: PackageRow,
  {
    inclusions = travelPackage.inclusions,
    exclusions = travelPackage.exclusions,
  }: QuotationInput,
): Pick<QuotationContent, 'inclusions' | 'exclusions' | 'hasOwnInclusions'> {
  return {
    inclusions,
    exclusions,
    hasOwnInclusions:
      !isEqual(inclusions, travelPackage.inclusions) ||
      !isEqual(exclusions, travelPackage.exclusions),
  };
}

/** The default is `DEFAULT_VALID_DAYS` ahead, and before `startDate` unless that is today. */
function resolveValidUntil(
  validUntil: CalendarDate | undefined,
  startDate: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  if (!validUntil) {
    const defaultDate = addCalendarDays(today, DEFAULT_VALID_DAYS);
    if (defaultDate < startDate) return defaultDate;
    return startDate > today ? addCalendarDays(startDate, -1) : today;
  }
  const horizonDate = addCalendarDays(today, MAX_VALID_DAYS);
  const lastDate = horizonDate < startDate ? horizonDate : startDate;
  if (validUntil >= today && validUntil <= lastDate) return validUntil;
  throw new InvalidInputError({
    validUntil: `Choose a day from today to ${formatCalendarDate(lastDate)}.`,
  });
}

/** Validates `input` and prices it on the package's current rate card. Stores nothing. */
export async function planQuotation(
  database: Database,
  input: QuotationInput,
  now: Date,
): Promise<QuotationValues> {
  const today = toIndiaDate(now);
  const departure = await getChosenTerms(database, input, now);
  const { packageId, startDate, rateCard } = departure;
  const travelPackage = await findPackage(database, packageId, now);
  if (!travelPackage) throw new NotFoundError('notFound.trip');
  const tripDays = planDays(travelPackage, input);
  await assertTripOnSale(database, departure, { isStaff: true, now, tripDays });

  const hasOwnStays = input.options.some(({ stays }) => stays);
  const hotels = hasOwnStays ? await listHotelRows(database) : [];
  const options = input.options.map((option, index) =>
    priceOption(departure, hotels, input, option, index),
  );
  const { roomCount, children } = resolveSelection(rateCard, input);
  assertEligibleChildren(departure, children);
  assertSeatsAvailable(departure, input.travellers);
  const lowestTotalPaise = Math.min(
    ...options.map(({ totalPaise }) => totalPaise),
  );

  return {
    packageId,
    departureId: departure.isUnlisted ? null : departure.id,
    startDate,
    validUntil: resolveValidUntil(input.validUntil, startDate, today),
    content: {
      ...pick(travelPackage, [
        'title',
        'coverImageId',
        'meals',
        'transport',
        'minAge',
        'maxAge',
        'refundPolicy',
      ]),
      ...tripDays,
      ...planInclusions(travelPackage, input),
      ...parseAgreedTerms(
        { totalPaise: lowestTotalPaise, startDate },
        input,
        today,
      ),
      travellers: input.travellers,
      roomCount,
      children,
      rateCard,
      options,
      note: input.note ?? '',
    },
  };
}
