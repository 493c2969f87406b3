import { sql, type Sql } from '../../../database/query.ts';
import type { RateCard, Stay } from '../../../shared/rateCard.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import type { StoredAddOn, StoredTier } from './rateCardSchemas.ts';

export interface PackageRateCard extends RateCard {
  tiers: (Omit<StoredTier, 'stays'> & { stays: Stay[] })[];
  addOns: StoredAddOn[];
}

export interface RateCardRow {
  rateCard: PackageRateCard;
  /** The ids of the tiers and add-ons that were removed from the package. */
  withdrawnIds: string[];
}

/** The stays of `tier`, an element of `packages.tiers`, as a JSON array of Stay. */
export const tierStaysJson = sql`
  to_jsonb(ARRAY(
    SELECT stay || jsonb_build_object(
      'name', hotels.name, 'location', hotels.location, 'imageId', hotels.image_id
    )
    FROM jsonb_array_elements(tier -> 'stays') WITH ORDINALITY AS stays (stay, stay_number)
    JOIN hotels ON hotels.id = (stay ->> 'hotelId')::uuid
    ORDER BY stay_number
  ))`;

/** Selects a RateCardRow from `packages` with buildActiveDealJoin. It omits ended seasons. */
export function buildRateCardColumns(now: Date): Sql {
  return sql`
    packages.withdrawn_ids,
    json_build_object(
      'days', packages.days,
      'tiers', ARRAY(
        SELECT tier || jsonb_build_object('stays', ${tierStaysJson})
        FROM jsonb_array_elements(packages.tiers) WITH ORDINALITY AS tiers (tier, tier_number)
        ORDER BY tier_number
      ),
      'addOns', packages.add_ons,
      'seasons', ARRAY(
        SELECT json_build_object(
          'name', seasons.name, 'startDate', seasons.start_date, 'endDate', seasons.end_date,
          'surchargePercent', seasons.surcharge_percent
        )
        FROM package_seasons JOIN seasons ON seasons.id = package_seasons.season_id
        WHERE package_seasons.package_id = packages.id AND seasons.end_date >= ${toIndiaDate(now)}
        ORDER BY seasons.start_date
      ),
      'freeUnderAge', packages.free_under_age,
      'discountPercent', flash_deals.discount_pct
    ) AS rate_card`;
}
