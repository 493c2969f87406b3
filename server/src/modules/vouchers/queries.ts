import {
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  bookingColumns,
  bookingTables,
  type BookingRow,
} from '../bookings/queries.ts';
import type { BookingStatus } from '../bookings/schemas.ts';
import type {
  VoucherContent,
  VoucherDetails,
  VoucherOverride,
} from './schemas.ts';
import { EMPTY_VOUCHER_DETAILS } from './voucherDetails.ts';

/** A booking has a voucher from its advance until its trip is completed. */
export const VOUCHER_STATUSES: BookingStatus[] = [
  'advance_paid',
  'fully_paid',
  'confirmed',
  'on_trip',
];

export interface Acknowledgement {
  sessionId: string;
  version: string;
}

export interface VoucherRow
  extends
    BookingRow,
    VoucherOverride,
    Pick<VoucherContent, 'itinerary' | 'operatorName' | 'helplinePhone'> {
  acknowledgements: Acknowledgement[];
}

const emptyDetails = sql`${JSON.stringify(EMPTY_VOUCHER_DETAILS)}::jsonb`;

function buildVoucherQuery(condition: Sql): Sql {
  return sql`
    SELECT ${bookingColumns}, booking_terms.itinerary,
      (SELECT name FROM operator_settings) AS operator_name,
      (SELECT helpline_phone FROM operator_settings),
      coalesce(departure_vouchers.details, ${emptyDetails}) AS departure_details,
      coalesce(voucher_overrides.details, ${emptyDetails}) AS override_details,
      to_json(ARRAY(
        SELECT json_build_object('sessionId', session_id, 'version', version)
        FROM voucher_acknowledgements WHERE booking_id = bookings.id
      )) AS acknowledgements
    FROM ${bookingTables}
    JOIN booking_terms ON booking_terms.booking_id = bookings.id
    LEFT JOIN departure_vouchers ON departure_vouchers.departure_id = departures.id
    LEFT JOIN voucher_overrides ON voucher_overrides.booking_id = bookings.id
    WHERE ${condition}
    ORDER BY departures.start_date, bookings.created_at, bookings.id`;
}

/** Finds the booking at any stage. */
export function findVoucherRow(
  database: Database,
  bookingId: string,
): Promise<VoucherRow | undefined> {
  return queryOptionalRow(
    database,
    buildVoucherQuery(sql`bookings.id = ${bookingId}`),
  );
}

export function listUserVoucherRows(
  database: Database,
  userId: string,
): Promise<VoucherRow[]> {
  return queryRows(
    database,
    buildVoucherQuery(
      sql`bookings.user_id = ${userId} AND bookings.status = ANY (${VOUCHER_STATUSES})`,
    ),
  );
}

export function listDepartureVoucherRows(
  database: Database,
  departureId: string,
): Promise<VoucherRow[]> {
  return queryRows(
    database,
    buildVoucherQuery(
      sql`departures.id = ${departureId} AND bookings.status = ANY (${VOUCHER_STATUSES})`,
    ),
  );
}

/** Resolves to undefined only when the departure does not exist. */
export async function findDepartureDetails(
  database: Database,
  departureId: string,
): Promise<VoucherDetails | undefined> {
  const row = await queryOptionalRow<{ details: VoucherDetails }>(
    database,
    sql`
      SELECT coalesce(details, ${emptyDetails}) AS details
      FROM departures LEFT JOIN departure_vouchers ON departure_id = departures.id
      WHERE departures.id = ${departureId}`,
  );
  return row?.details;
}

export function upsertDepartureDetails(
  transaction: Transaction,
  departureId: string,
  details: VoucherDetails,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO departure_vouchers (departure_id, details)
      VALUES (${departureId}, ${JSON.stringify(details)})
      ON CONFLICT (departure_id) DO UPDATE SET details = excluded.details`,
  );
}

export function upsertVoucherOverride(
  transaction: Transaction,
  bookingId: string,
  details: VoucherDetails,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO voucher_overrides (booking_id, details)
      VALUES (${bookingId}, ${JSON.stringify(details)})
      ON CONFLICT (booking_id) DO UPDATE SET details = excluded.details`,
  );
}

/** Stores nothing when the session has ended in the meantime. */
export async function upsertAcknowledgement(
  database: Database,
  bookingId: string,
  { sessionId, version }: Acknowledgement,
): Promise<void> {
  await writeRows(
    database,
    sql`
      INSERT INTO voucher_acknowledgements (booking_id, session_id, version)
      SELECT ${bookingId}, id, ${version} FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
      ON CONFLICT (booking_id, session_id) DO UPDATE SET version = excluded.version`,
  );
}
