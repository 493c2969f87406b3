import { queryOptionalRow, sql } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { RateCard, Stay } from '../../../shared/rateCard.ts';
import { getTier } from '../../../shared/selection.ts';
import { generateReadableCode } from '../../../utils/randomCodes.ts';
import type { AgreedTerms } from '../../catalogue/pricing.ts';
import type { Departure } from '../../catalogue/schemas.ts';
import type { ItineraryDayInput } from '../../catalogue/staffSchemas.ts';
import { upsertBilling } from '../invoicing/billingQueries.ts';
import type { BillingInput } from '../invoicing/billingSchemas.ts';
import { appendBookingLines } from '../money/lines.ts';
import type { BookingRow } from '../queries.ts';
import type { BookingAmounts } from '../schemas.ts';
import { upsertTravellers, type Traveller } from '../travellers.ts';

const BOOKING_CODE_LENGTH = 6;

/** The quoted values that `insertBooking` stores in place of the package's current ones. */
export interface QuotedTrip {
  enquiryId: string;
  title: string;
  days: number;
  itinerary: ItineraryDayInput[];
  editedDays: number[];
  inclusions: string[];
  exclusions: string[];
  destinationIds: string[];
  stays: Stay[];
}

export interface NewBooking
  extends
    Partial<AgreedTerms>,
    Pick<
      BookingAmounts,
      | 'lines'
      | 'totalPaise'
      | 'advancePaise'
      | 'balanceDueDate'
      | 'tierId'
      | 'roomCount'
      | 'addOns'
    >,
    Pick<
      BookingRow,
      | 'userId'
      | 'leadPhone'
      | 'refundPolicy'
      | 'source'
      | 'createdBy'
      | 'createdAt'
    > {
  travellers: Traveller[];
  billing?: BillingInput;
  rateCard: RateCard;
  holdExpiresAt: Date;
  quotedTrip?: QuotedTrip;
}

/** Resolves to undefined when `code` is taken. */
function insertBookingRow(
  transaction: Transaction,
  departure: Departure,
  booking: NewBooking,
  code: string,
): Promise<{ id: string } | undefined> {
  const names = booking.travellers.map(({ name }) => name);
  const { quotedTrip } = booking;
  const { stays = [] } =
    quotedTrip ?? getTier(booking.rateCard, booking.tierId);
  return queryOptionalRow(
    transaction,
    sql`
      WITH package AS (
        SELECT coalesce(${quotedTrip?.title}, title) AS title,
          coalesce(${quotedTrip?.days}, days) AS days,
          coalesce(${JSON.stringify(quotedTrip?.itinerary)}, itinerary) AS itinerary,
          coalesce(${quotedTrip?.inclusions}, inclusions) AS inclusions,
          coalesce(${quotedTrip?.exclusions}, exclusions) AS exclusions,
          coalesce(${quotedTrip?.destinationIds}, destination_ids) AS destination_ids
        FROM packages WHERE id = ${departure.packageId}
      ), inserted AS (
        INSERT INTO bookings (
          code, user_id, departure_id, package_title, day_count, travellers, lead_phone,
          search_text, total_paise, advance_paise, balance_due_date, refund_policy,
          progress, hold_expires_at, source, created_by, created_at,
          agreed_advance_paise, agreed_due_days, enquiry_id
        )
        SELECT ${code}, ${booking.userId}, ${departure.id}, title, days, ${names.length},
          ${booking.leadPhone}, build_booking_search_text(${code}, ${booking.leadPhone}, ${names}),
          ${booking.totalPaise}, ${booking.advancePaise}, ${booking.balanceDueDate},
          ${JSON.stringify(booking.refundPolicy)}, 'booked', ${booking.holdExpiresAt},
          ${booking.source}, ${booking.createdBy}, ${booking.createdAt},
          ${booking.agreedAdvancePaise}, ${booking.agreedDueDays}, ${quotedTrip?.enquiryId}
        FROM package
        ON CONFLICT (code) DO NOTHING
        RETURNING id, status, created_by, created_at
      ), terms AS (
        INSERT INTO booking_terms (
          booking_id, itinerary, inclusions, exclusions, destination_ids, rate_card,
          priced_start_date, tier_id, room_count, add_ons, stays, edited_days
        )
        SELECT inserted.id, itinerary, inclusions, exclusions, destination_ids,
          ${JSON.stringify(booking.rateCard)}, ${departure.startDate}, ${booking.tierId},
          ${booking.roomCount}, ${JSON.stringify(booking.addOns)}, ${JSON.stringify(stays)},
          ${quotedTrip?.editedDays ?? []}
        FROM inserted, package
      )
      INSERT INTO booking_status_changes (booking_id, status, changed_by, changed_at)
      SELECT id, status, created_by, created_at FROM inserted
      RETURNING booking_id AS id`,
  );
}

/** Stores a booking with its terms, travellers and lines, and returns its id. */
export async function insertBooking(
  transaction: Transaction,
  departure: Departure,
  booking: NewBooking,
): Promise<string> {
  const code = `PM-${generateReadableCode(BOOKING_CODE_LENGTH)}`;
  const row = await insertBookingRow(transaction, departure, booking, code);
  if (!row) return insertBooking(transaction, departure, booking);

  await upsertTravellers(transaction, row.id, booking.travellers);
  if (booking.billing)
    await upsertBilling(transaction, row.id, booking.billing);
  await appendBookingLines(
    transaction,
    row.id,
    booking.lines,
    booking.createdAt,
  );
  return row.id;
}
