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
import type { Arrival, VoucherContent, VoucherOverride } from './schemas.ts';
import {
  buildVoucherDetails,
  type StoredDetails,
  type TypedDetails,
} from './voucherDetails.ts';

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

/** Exactly one is set. */
export interface TripKey {
  bookingId?: string | null;
  departureId?: string | null;
}

/** The vouchers of a booking, of a departure, or that name a driver or a hotel. */
export type VoucherScope = TripKey & { driverId?: string; hotelId?: string };

export interface VoucherRow
  extends
    BookingRow,
    VoucherOverride,
    Pick<VoucherContent, 'itinerary' | 'operatorName' | 'helplinePhone'> {
  arrival: Arrival | null;
  acknowledgements: Acknowledgement[];
}

type StoredVoucherRow = Omit<VoucherRow, keyof VoucherOverride> &
  Record<keyof VoucherOverride, StoredDetails>;

/**
 * Selects StoredDetails, and needs `departures`. A reservation that was made for another start
 * date is left out until staff review it.
 */
function buildStoredDetails(typedDetails: Sql, ownerCondition: Sql): Sql {
  return sql`json_build_object(
    'pickup', ${typedDetails} -> 'pickup',
    'note', ${typedDetails} -> 'note',
    'reservations', ARRAY(
      SELECT json_build_object(
        'id', reservations.id, 'vehicle', reservations.vehicle,
        'startDate', reservations.start_date, 'endDate', reservations.end_date,
        'hotel', (
          SELECT json_build_object('name', name, 'address', coalesce(address, location), 'phone', phone)
          FROM hotels WHERE id = hotel_id
        ),
        'driver', (
          SELECT json_build_object('name', name, 'phone', phone) FROM drivers WHERE id = driver_id
        )
      )
      FROM reservations
      WHERE ${ownerCondition} AND reservations.status = 'confirmed'
        AND (trip_state ->> 'startDate')::date = departures.start_date
      ORDER BY reservations.start_date, sequence_number
    )
  )`;
}

const departureDetails = buildStoredDetails(
  sql`departure_vouchers.details`,
  sql`reservations.departure_id = departures.id`,
);
const overrideDetails = buildStoredDetails(
  sql`voucher_overrides.details`,
  sql`reservations.booking_id = bookings.id`,
);
const hasVoucher = sql`bookings.status = ANY (${VOUCHER_STATUSES})`;

/** Selects an Arrival or null, and needs `bookings`. */
export const bookingArrival = sql`(
  SELECT json_build_object('flight', flight, 'time', time)
  FROM booking_arrivals WHERE booking_id = bookings.id
)`;

async function queryVoucherRows(
  database: Database,
  condition: Sql,
): Promise<VoucherRow[]> {
  const rows = await queryRows<StoredVoucherRow>(
    database,
    sql`
      SELECT ${bookingColumns}, booking_terms.itinerary,
        (SELECT name FROM operator_settings) AS operator_name,
        (SELECT helpline_phone FROM operator_settings),
        ${departureDetails} AS departure_details, ${overrideDetails} AS override_details,
        ${bookingArrival} AS arrival,
        to_json(ARRAY(
          SELECT json_build_object('sessionId', session_id, 'version', version)
          FROM voucher_acknowledgements WHERE booking_id = bookings.id
        )) AS acknowledgements
      FROM ${bookingTables}
      JOIN booking_terms ON booking_terms.booking_id = bookings.id
      LEFT JOIN departure_vouchers ON departure_vouchers.departure_id = departures.id
      LEFT JOIN voucher_overrides ON voucher_overrides.booking_id = bookings.id
      WHERE ${condition}
      ORDER BY departures.start_date, bookings.created_at, bookings.id`,
  );
  return rows.map((row) => ({
    ...row,
    departureDetails: buildVoucherDetails(row.departureDetails),
    overrideDetails: buildVoucherDetails(row.overrideDetails),
  }));
}

/** Unlike the lists, ignores `VOUCHER_STATUSES`. */
export async function findVoucherRow(
  database: Database,
  bookingId: string,
): Promise<VoucherRow | undefined> {
  const [row] = await queryVoucherRows(
    database,
    sql`bookings.id = ${bookingId}`,
  );
  return row;
}

export function listUserVoucherRows(
  database: Database,
  userId: string,
): Promise<VoucherRow[]> {
  return queryVoucherRows(
    database,
    sql`bookings.user_id = ${userId} AND ${hasVoucher}`,
  );
}

export function listDepartureVoucherRows(
  database: Database,
  departureId: string,
): Promise<VoucherRow[]> {
  return listScopeVoucherRows(database, { departureId });
}

function buildScopeCondition({
  bookingId,
  departureId,
  driverId,
  hotelId,
}: VoucherScope): Sql {
  if (bookingId) return sql`bookings.id = ${bookingId}`;
  if (departureId) return sql`departures.id = ${departureId}`;
  const isSupplier = hotelId
    ? sql`hotel_id = ${hotelId}`
    : sql`driver_id = ${driverId}`;
  return sql`bookings.id IN (
    SELECT coalesce(booking_id, members.id) FROM reservations
    LEFT JOIN bookings AS members USING (departure_id) WHERE ${isSupplier}
  )`;
}

export function listScopeVoucherRows(
  database: Database,
  scope: VoucherScope,
): Promise<VoucherRow[]> {
  return queryVoucherRows(
    database,
    sql`${buildScopeCondition(scope)} AND ${hasVoucher}`,
  );
}

/** Resolves to undefined only when the booking or the departure does not exist. */
export async function findStoredDetails(
  database: Database,
  { bookingId, departureId }: TripKey,
): Promise<StoredDetails | undefined> {
  const statement = bookingId
    ? sql`
      SELECT ${overrideDetails} AS details
      FROM ${bookingTables} LEFT JOIN voucher_overrides ON booking_id = bookings.id
      WHERE bookings.id = ${bookingId}`
    : sql`
      SELECT ${departureDetails} AS details
      FROM departures LEFT JOIN departure_vouchers ON departure_id = departures.id
      WHERE departures.id = ${departureId}`;
  const row = await queryOptionalRow<{ details: StoredDetails }>(
    database,
    statement,
  );
  return row?.details;
}

export function upsertTypedDetails(
  transaction: Transaction,
  { bookingId, departureId }: TripKey,
  details: TypedDetails,
): Promise<void> {
  const statement = bookingId
    ? sql`
      INSERT INTO voucher_overrides (booking_id, details) VALUES (${bookingId}, ${details})
      ON CONFLICT (booking_id) DO UPDATE SET details = excluded.details`
    : sql`
      INSERT INTO departure_vouchers (departure_id, details) VALUES (${departureId}, ${details})
      ON CONFLICT (departure_id) DO UPDATE SET details = excluded.details`;
  return writeOneRow(transaction, statement);
}

/** Null deletes the stored arrival. */
export async function replaceArrival(
  transaction: Transaction,
  bookingId: string,
  arrival: Arrival | null,
  { isFromClaimant }: { isFromClaimant: boolean },
): Promise<void> {
  await writeRows(
    transaction,
    sql`DELETE FROM booking_arrivals WHERE booking_id = ${bookingId}`,
  );
  if (!arrival) return;
  await writeOneRow(
    transaction,
    sql`
      INSERT INTO booking_arrivals (booking_id, flight, time, is_from_claimant)
      VALUES (${bookingId}, ${arrival.flight}, ${arrival.time}, ${isFromClaimant})`,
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
