import { range } from 'es-toolkit';
import {
  empty,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import { packageCoverId } from '../../media/artwork.ts';
import type { RefundPolicy } from '../../operator/schemas.ts';
import {
  buildFirstOpenDate,
  offerAvailability,
  offerJoin,
} from '../departures/availabilityQueries.ts';
import {
  buildActiveDealJoin,
  buildIsBookable,
  buildOnSaleCondition,
} from '../departures/departureQueries.ts';
import {
  type CategorySummary,
  type PackageSummary,
  type TravelPackage,
} from '../schemas.ts';
import type { ItineraryDayInput, PackageInput } from '../staffSchemas.ts';
import { calculateListTotal } from '../../../shared/calculateBookingLines.ts';
import type { StoredRateCard } from '../rateCards/mergeRateCard.ts';
import {
  type RateCardRow,
  buildRateCardColumns,
} from '../rateCards/rateCardQueries.ts';
import type { RateCardFields } from '../rateCards/rateCardSchemas.ts';
import { MAX_TRAVELLERS } from '../../../shared/bookingRules.ts';

export interface PackageSummaryRow extends Omit<
  PackageSummary,
  'deal' | 'cover' | 'shareUrl'
> {
  coverImageId: string | null;
  discountPct: number | null;
  dealEndsAt: Date | null;
}

/**
 * Selects a PackageSummaryRow from `packages` with buildPackageSummaryJoins. The arrays are
 * JSON, which pg parses faster.
 */
export const packageSummaryColumns = sql`
  packages.id, packages.title, packages.category, packages.days,
  packages.price_per_person_paise, ${packageCoverId} AS cover_image_id,
  to_json(packages.destination_ids) AS destination_ids,
  packages.featured, packages.active, packages.rating_count,
  round(packages.rating_sum::numeric / greatest(packages.rating_count, 1), 2)::float
    AS rating_avg,
  to_json(ARRAY(
    SELECT name FROM destinations WHERE id = ANY (packages.destination_ids)
    ORDER BY array_position(packages.destination_ids, id)
  )) AS destination_names,
  flash_deals.discount_pct, flash_deals.ends_at AS deal_ends_at,
  next_departure.start_date AS next_departure_date,
  coalesce(next_departure.seats_left, 0) AS seats_left,
  any_date.first_open_date, ${offerAvailability} AS availability`;

/** The next departure with free seats, and the first open date, count from `minStartDate` on. */
export function buildPackageSummaryJoins(
  now: Date,
  minStartDate?: CalendarDate,
): Sql {
  return sql`
    ${buildActiveDealJoin(now)} ${offerJoin}
    LEFT JOIN LATERAL (
      SELECT start_date, seats_total - seats_booked AS seats_left
      FROM departures
      WHERE departures.package_id = packages.id AND seats_booked < seats_total
        AND ${buildOnSaleCondition(now)}
        ${minStartDate ? sql`AND start_date >= ${minStartDate}` : empty}
      ORDER BY start_date LIMIT 1
    ) AS next_departure ON true
    CROSS JOIN LATERAL (SELECT ${buildFirstOpenDate(now, minStartDate)} AS first_open_date) AS any_date`;
}

export function listPackageSummaries(
  database: Database,
  packageIds: string[],
  now: Date,
): Promise<PackageSummaryRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${packageSummaryColumns}
      FROM packages ${buildPackageSummaryJoins(now)}
      WHERE packages.id = ANY (${packageIds})`,
  );
}

export interface PackageRow
  extends
    PackageSummaryRow,
    RateCardRow,
    Pick<TravelPackage, 'meals' | 'transport'> {
  summary: string;
  itinerary: ItineraryDayInput[];
  inclusions: string[];
  exclusions: string[];
  imageIds: string[];
  highestAltitudeMetres: number | null;
  minAge: number | null;
  maxAge: number | null;
  checklist: string[];
  refundPolicy: RefundPolicy;
}

export function findPackage(
  database: Database,
  packageId: string,
  now: Date,
): Promise<PackageRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${packageSummaryColumns}, summary, itinerary, inclusions, exclusions,
        image_ids, min_age, max_age, checklist, meals, transport, ${buildRateCardColumns(now)},
        greatest(highest_altitude_metres, (
          SELECT max(altitude_metres) FROM destinations
          WHERE id = ANY (packages.destination_ids)
        )) AS highest_altitude_metres,
        (SELECT refund_policy FROM operator_settings)
      FROM packages ${buildPackageSummaryJoins(now)}
      WHERE packages.id = ${packageId}`,
  );
}

export function listCategorySummaries(
  database: Database,
  now: Date,
): Promise<CategorySummary[]> {
  return queryRows(
    database,
    sql`
      SELECT category, package_count, cheapest_bookable.price_paise IS NOT NULL AS is_bookable,
        coalesce(cheapest_bookable.price_paise, min_price_paise) AS from_price_paise
      FROM (
        SELECT category, count(*) AS package_count, min(price_per_person_paise) AS min_price_paise
        FROM packages WHERE active GROUP BY category
      ) AS categories
      LEFT JOIN LATERAL (
        SELECT price_per_person_paise AS price_paise FROM packages
        WHERE active AND packages.category = categories.category AND ${buildIsBookable(1, now)}
        ORDER BY price_per_person_paise LIMIT 1
      ) AS cheapest_bookable ON true
      ORDER BY array_position('{honeymoon,yatra,solo,group}', category)`,
  );
}

/** Lock a package after its departures. */
export function findPackageForUpdate(
  transaction: Transaction,
  packageId: string,
): Promise<{ days: number } | undefined> {
  return queryOptionalRow(
    transaction,
    sql`SELECT days FROM packages WHERE id = ${packageId} FOR NO KEY UPDATE`,
  );
}

/** A valid PackageInput, with its rate card merged. */
export type PackageValues = Omit<PackageInput, keyof RateCardFields> &
  StoredRateCard;

const inputColumns = sql`
  title, summary, category, days, price_per_person_paise, itinerary,
  inclusions, exclusions, destination_ids, image_ids, highest_altitude_metres,
  min_age, max_age, checklist, featured, active, meals, transport,
  tiers, add_ons, free_under_age, withdrawn_ids, adult_totals_paise`;

/** In the order of `inputColumns`. */
function buildInputValues(input: PackageValues): Sql {
  const adultTotalsPaise = range(1, MAX_TRAVELLERS + 1).map((travellers) =>
    calculateListTotal(input, { travellers }),
  );
  return sql`
    ${input.title}, ${input.summary}, ${input.category}, ${input.days},
    ${input.tiers[0]?.pricePerPersonPaise}, ${JSON.stringify(input.itinerary)},
    ${input.inclusions}, ${input.exclusions}, ${input.destinationIds},
    ${input.images}, ${input.highestAltitudeMetres}, ${input.minAge},
    ${input.maxAge}, ${input.checklist}, ${input.featured}, ${input.active},
    ${input.meals}, ${input.transport}, ${JSON.stringify(input.tiers)},
    ${JSON.stringify(input.addOns)}, ${input.freeUnderAge}, ${input.withdrawnIds},
    ${adultTotalsPaise}`;
}

export function insertPackage(
  database: Database,
  input: PackageValues,
  now: Date,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO packages (${inputColumns}, created_at)
      VALUES (${buildInputValues(input)}, ${now})
      RETURNING id`,
  );
}

export function updatePackageRow(
  database: Database,
  packageId: string,
  input: PackageValues,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      UPDATE packages SET (${inputColumns}) = (${buildInputValues(input)})
      WHERE id = ${packageId}`,
  );
}

/** Cascades to the departures, so a booking causes a foreign key violation. */
export function deletePackageRow(
  database: Database,
  packageId: string,
): Promise<number> {
  return writeRows(database, sql`DELETE FROM packages WHERE id = ${packageId}`);
}
