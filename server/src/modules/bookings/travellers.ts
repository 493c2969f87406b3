import {
  queryOneRow,
  writeRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Child } from '../../shared/rateCard.ts';
import type { AgeTerms } from './creation/eligibility.ts';
import { bookingTables, type BookingRow } from './queries.ts';

export interface Traveller {
  name: string;
  age: number | null;
  hasBed: boolean;
  isChild: boolean;
}

export interface StoredTraveller extends Traveller {
  id: string;
}

/** One without an `id` is new. */
export type PlannedTraveller = Traveller & { id?: string };

/** The StoredTravellers of the row of `bookings`, in order. */
export const partyJson = sql`to_json(ARRAY(
  SELECT json_build_object(
    'id', id, 'name', name, 'age', age, 'hasBed', has_bed, 'isChild', is_child
  )
  FROM booking_travellers WHERE booking_id = bookings.id ORDER BY position
))`;

export function getPartyWithAgeTerms(
  database: Database,
  bookingId: string,
): Promise<AgeTerms & { party: StoredTraveller[] }> {
  return queryOneRow(
    database,
    sql`
      SELECT ${partyJson} AS party, terms.rate_card, packages.min_age, packages.max_age
      FROM ${bookingTables} JOIN booking_terms AS terms ON terms.booking_id = bookings.id
      WHERE bookings.id = ${bookingId}`,
  );
}

/** The last of `names` belong to `children`. */
export function buildTravellers(
  names: string[],
  adultAges: (number | null)[] | null,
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
export async function upsertTravellers(
  transaction: Transaction,
  bookingId: string,
  travellers: PlannedTraveller[],
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      INSERT INTO booking_travellers (id, booking_id, position, name, age, has_bed, is_child)
      SELECT coalesce(id, gen_random_uuid()), ${bookingId}, ordinal - 1, name, age, has_bed, is_child
      FROM unnest(
        ${travellers.map(({ id }) => id)}::uuid[],
        ${travellers.map(({ name }) => name)}::text[],
        ${travellers.map(({ age }) => age)}::integer[],
        ${travellers.map(({ hasBed }) => hasBed)}::boolean[],
        ${travellers.map(({ isChild }) => isChild)}::boolean[]
      ) WITH ORDINALITY AS travellers (id, name, age, has_bed, is_child, ordinal)
      ON CONFLICT (id) DO UPDATE
      SET (position, name, age, has_bed, is_child)
        = (excluded.position, excluded.name, excluded.age, excluded.has_bed, excluded.is_child)`,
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

/** Makes `travellers` the party. A row whose id is among them is updated, and any other deleted. */
export async function replaceTravellers(
  transaction: Transaction,
  bookingId: string,
  travellers: PlannedTraveller[],
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      DELETE FROM booking_travellers
      WHERE booking_id = ${bookingId} AND id <> ALL (${travellers.flatMap(({ id }) => id ?? [])})`,
  );
  await upsertTravellers(transaction, bookingId, travellers);
  await writeOneRow(
    transaction,
    sql`
      UPDATE bookings SET travellers = ${travellers.length},
        search_text = build_booking_search_text(code, lead_phone, ${travellers.map(({ name }) => name)})
      WHERE id = ${bookingId}`,
  );
}
