import { writeRows, sql, writeOneRow } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Child } from '../../shared/rateCard.ts';
import type { BookingRow } from './queries.ts';

export interface Traveller {
  name: string;
  age: number | null;
  hasBed: boolean;
  isChild: boolean;
}

/** The last of `names` belong to `children`. */
export function buildTravellers(
  names: string[],
  adultAges: number[] | null,
  children: Child[],
): Traveller[] {
  const adultCount = names.length - children.length;
  return names.map((name, index) => {
    const child = children[index - adultCount];
    if (child) return { ...child, name, isChild: true };
    return {
      name,
      age: adultAges?.[index] ?? null,
      hasBed: true,
      isChild: false,
    };
  });
}

/** The lead traveller is first. */
export async function insertTravellers(
  transaction: Transaction,
  bookingId: string,
  travellers: Traveller[],
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      INSERT INTO booking_travellers (booking_id, position, name, age, has_bed, is_child)
      SELECT ${bookingId}, ordinal - 1, name, age, has_bed, is_child
      FROM unnest(
        ${travellers.map(({ name }) => name)}::text[],
        ${travellers.map(({ age }) => age)}::integer[],
        ${travellers.map(({ hasBed }) => hasBed)}::boolean[],
        ${travellers.map(({ isChild }) => isChild)}::boolean[]
      ) WITH ORDINALITY AS travellers (name, age, has_bed, is_child, ordinal)`,
  );
}

export type BookingContact = Pick<BookingRow, 'travellerNames' | 'leadPhone'>;

/** `travellerNames` has one name for each traveller, in order. */
export function updateBookingContact(
  transaction: Transaction,
  bookingId: string,
  { travellerNames, leadPhone }: BookingContact,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH renamed AS (
        UPDATE booking_travellers SET name = (${travellerNames}::text[])[position + 1]
        WHERE booking_id = ${bookingId}
      )
      UPDATE bookings
      SET lead_phone = ${leadPhone},
        search_text = build_booking_search_text(code, ${leadPhone}, ${travellerNames})
      WHERE id = ${bookingId}`,
  );
}
