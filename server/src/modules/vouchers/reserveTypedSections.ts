import { isEqual } from 'es-toolkit';
import {
  queryOneRow,
  sql,
  writeOneRow,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { TripKey } from './queries.ts';
import type { VoucherDetails } from './schemas.ts';
import type { VoucherInput } from './staffSchemas.ts';
import type {
  ReservedStay,
  ReservedTransport,
  StoredDetails,
} from './voucherDetails.ts';

type Transport = Pick<VoucherDetails, 'driver' | 'vehicle'>;

/**
 * Version 1 of the app sends `driver`, `vehicle` and `stays` as text. They become confirmed
 * reservations, and a reservation that they replace is cancelled.
 */
export async function reserveTypedSections(
  transaction: Transaction,
  key: TripKey,
  { reservations }: StoredDetails,
  changes: Partial<VoucherInput>,
): Promise<void> {
  const transport = reservations.find((row) => row.hotel === null);
  const { driver = transport?.driver, vehicle = transport?.vehicle } = changes;
  await replaceTransport(transaction, key, transport, {
    driver: driver ?? null,
    vehicle: vehicle || null,
  });
  if (!changes.stays) return;
  const stays = reservations.filter((row) => row.hotel !== null);
  await replaceStays(transaction, key, stays, changes.stays);
}

async function replaceTransport(
  transaction: Transaction,
  key: TripKey,
  stored: ReservedTransport | undefined,
  { driver, vehicle }: Transport,
): Promise<void> {
  const isEmpty = !driver && !vehicle;
  if (stored && !isEmpty && isEqual(stored.driver, driver)) {
    await writeOneRow(
      transaction,
      sql`UPDATE reservations SET vehicle = ${vehicle} WHERE id = ${stored.id}`,
    );
    return;
  }
  if (stored) await cancelReservation(transaction, stored.id);
  if (isEmpty) return;

  const driverId = driver && (await upsertDriver(transaction, driver, vehicle));
  await writeOneRow(
    transaction,
    sql`
      INSERT INTO reservations (
        booking_id, departure_id, kind, driver_id, vehicle, start_date, end_date, status, trip_state
      )
      SELECT ${key.bookingId}, ${key.departureId}, 'transport', ${driverId}, ${vehicle},
        (state ->> 'startDate')::date, (state ->> 'endDate')::date, 'confirmed', state
      FROM ${buildTripState(key)} AS state`,
  );
}

async function replaceStays(
  transaction: Transaction,
  key: TripKey,
  storedStays: ReservedStay[],
  typedStays: VoucherInput['stays'],
): Promise<void> {
  const unmatchedStays = [...storedStays];
  for (const stay of typedStays) {
    const index = unmatchedStays.findIndex(({ hotel }) => isEqual(hotel, stay));
    if (index >= 0) unmatchedStays.splice(index, 1);
    else await insertStay(transaction, key, stay);
  }
  for (const { id } of unmatchedStays) await cancelReservation(transaction, id);
}

function buildTripState({ bookingId, departureId }: TripKey): Sql {
  return sql`get_trip_state(${bookingId}, ${departureId})`;
}

function insertStay(
  transaction: Transaction,
  key: TripKey,
  { name, address, phone }: ReservedStay['hotel'],
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO reservations (booking_id, departure_id, kind, hotel_id, status, trip_state)
      VALUES (
        ${key.bookingId}, ${key.departureId}, 'stay', save_typed_hotel(${name}, ${address}, ${phone}),
        'confirmed', ${buildTripState(key)}
      )`,
  );
}

function cancelReservation(
  transaction: Transaction,
  id: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE reservations SET status = 'cancelled' WHERE id = ${id}`,
  );
}

async function upsertDriver(
  transaction: Transaction,
  { name, phone }: NonNullable<Transport['driver']>,
  vehicle: string | null,
): Promise<string> {
  const { id } = await queryOneRow<{ id: string }>(
    transaction,
    sql`
      INSERT INTO drivers (name, phone, vehicle) VALUES (${name}, ${phone}, ${vehicle})
      ON CONFLICT (name, phone) WHERE NOT is_removed
      DO UPDATE SET vehicle = coalesce(drivers.vehicle, excluded.vehicle)
      RETURNING id`,
  );
  return id;
}
