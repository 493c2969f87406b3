import {
  queryOneRow,
  queryOptionalRow,
  sql,
  type Database,
} from '../../database/query.ts';
import { generateSecretToken } from '../../utils/randomCodes.ts';

export interface BookingPageRow {
  bookingId: string;
  token: string;
  isReplaced: boolean;
}

/** Returns the booking's page, which the first call creates. */
export function upsertBookingPage(
  database: Database,
  bookingId: string,
): Promise<BookingPageRow> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO booking_pages (booking_id, token, is_replaced)
      VALUES (${bookingId}, ${generateSecretToken()}, false)
      ON CONFLICT (booking_id) DO UPDATE SET token = booking_pages.token
      RETURNING booking_id, token, is_replaced`,
  );
}

export function findBookingPage(
  database: Database,
  bookingId: string,
): Promise<BookingPageRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT booking_id, token, is_replaced FROM booking_pages WHERE booking_id = ${bookingId}`,
  );
}
