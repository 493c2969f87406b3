import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Hotel, HotelInput } from './schemas.ts';

export type HotelRow = Omit<Hotel, 'image'>;

const hotelColumns = sql`id, name, location, address, phone, image_id`;

export function listHotelRows(database: Database): Promise<HotelRow[]> {
  return queryRows(
    database,
    sql`SELECT ${hotelColumns} FROM hotels ORDER BY lower(location), lower(name)`,
  );
}

export function findHotel(
  database: Database,
  hotelId: string,
): Promise<HotelRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${hotelColumns} FROM hotels WHERE id = ${hotelId}`,
  );
}

/** Waits for a package that is being saved with the hotel. */
export function findHotelForUpdate(
  transaction: Transaction,
  hotelId: string,
): Promise<HotelRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`SELECT ${hotelColumns} FROM hotels WHERE id = ${hotelId} FOR UPDATE`,
  );
}

export async function listHotelIdsForKeyShare(
  transaction: Transaction,
  hotelIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    sql`SELECT id FROM hotels WHERE id = ANY (${hotelIds}) FOR KEY SHARE`,
  );
  return rows.map(({ id }) => id);
}

export function insertHotel(
  database: Database,
  { name, location, address, phone, imageId }: HotelInput,
): Promise<HotelRow> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO hotels (name, location, address, phone, image_id)
      VALUES (${name}, ${location}, ${address}, ${phone}, ${imageId})
      RETURNING ${hotelColumns}`,
  );
}

export function updateHotelRow(
  database: Database,
  { id, name, location, address, phone, imageId }: HotelRow,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      UPDATE hotels SET (name, location, address, phone, image_id) = (${name}, ${location}, ${address}, ${phone}, ${imageId})
      WHERE id = ${id}`,
  );
}

export interface HotelUsage {
  /** The title of one package that has the hotel in a tier. */
  packageTitle: string | null;
  /** The code of one live booking that has a stay at the hotel. */
  bookingCode: string | null;
  hasReservations: boolean;
}

export function getHotelUsage(
  database: Database,
  hotelId: string,
): Promise<HotelUsage> {
  const stays = [{ hotelId }];
  return queryOneRow(
    database,
    sql`
      SELECT
        (SELECT min(title) FROM packages WHERE tiers @> ${JSON.stringify([{ stays }])}) AS package_title,
        (
          SELECT min(code) FROM bookings JOIN booking_terms ON booking_id = bookings.id
          WHERE progress IN ('booked', 'confirmed', 'on_trip') AND stays @> ${JSON.stringify(stays)}
        ) AS booking_code,
        EXISTS (SELECT FROM reservations WHERE hotel_id = ${hotelId}) AS has_reservations`,
  );
}

export function deleteHotelRow(
  database: Database,
  hotelId: string,
): Promise<void> {
  return writeOneRow(database, sql`DELETE FROM hotels WHERE id = ${hotelId}`);
}
