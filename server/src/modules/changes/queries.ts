import {
  type Database,
  queryOptionalRow,
  sql,
  writeOneRow,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Selection, RateCard } from '../../shared/rateCard.ts';
import { getTier } from '../../shared/selection.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { BookingItinerary } from '../bookings/itinerary/queries.ts';
import {
  type BookingRow,
  bookingColumns,
  isAwaitingClosureChoice,
  bookingTables,
} from '../bookings/queries.ts';
import { partyJson, type StoredTraveller } from '../bookings/travellers.ts';
import type { StoredAddOn } from '../catalogue/rateCards/rateCardSchemas.ts';

export interface ChangeRow
  extends
    BookingRow,
    Omit<Selection, 'children'>,
    Pick<BookingItinerary, 'dayCount' | 'itinerary'> {
  party: StoredTraveller[];
  rateCard: SoldRateCard;
  pricedStartDate: CalendarDate;
  minAge: number | null;
  maxAge: number | null;
  /** The ids of the tiers and add-ons that were removed from the package. */
  withdrawnIds: string[];
  isAwaitingClosureChoice: boolean;
}

interface SoldRateCard extends RateCard {
  addOns: StoredAddOn[];
}

/** One statement, so the party, the selection and the amounts agree without a lock. */
export function findChangeRow(
  database: Database,
  bookingId: string,
): Promise<ChangeRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${bookingColumns}, bookings.day_count, terms.itinerary, terms.rate_card,
        terms.priced_start_date, terms.tier_id, terms.room_count, terms.add_ons,
        packages.min_age, packages.max_age, packages.withdrawn_ids,
        ${isAwaitingClosureChoice} AS is_awaiting_closure_choice,
        ${partyJson} AS party
      FROM ${bookingTables} JOIN booking_terms AS terms ON terms.booking_id = bookings.id
      WHERE bookings.id = ${bookingId}`,
  );
}

/**
 * A changed tier resets the stays to those of the sold rate card. An unchanged tier keeps
 * the stored stays.
 */
export function updateSelection(
  transaction: Transaction,
  { id, rateCard }: ChangeRow,
  { tierId, roomCount, addOns }: Selection,
): Promise<void> {
  const { stays = [] } = getTier(rateCard, tierId);
  return writeOneRow(
    transaction,
    sql`
      UPDATE booking_terms
      SET tier_id = ${tierId}, room_count = ${roomCount}, add_ons = ${JSON.stringify(addOns)},
        stays = CASE tier_id WHEN ${tierId} THEN stays ELSE ${JSON.stringify(stays)} END
      WHERE booking_id = ${id}`,
  );
}
