import { compact } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { toActor, type Actor } from '../audit/recordAuditEvent.ts';
import { getDriverForKeyShare } from '../drivers/queries.ts';
import { listHotelIdsForKeyShare } from '../hotels/queries.ts';
import type { TripKey } from '../vouchers/queries.ts';
import { lockTrip, writeVouchers } from '../vouchers/writeVouchers.ts';
import { changeReservationStatus } from './editReservations.ts';
import { getTripReservations } from './getTripReservations.ts';
import type { ReservationBatch, ReservationInput } from './inputSchemas.ts';
import {
  getReservationRow,
  insertReservation,
  type ReservationFields,
} from './queries.ts';
import { recordReservationEvent } from './recordReservationEvent.ts';
import {
  assertNoDuplicate,
  assertSchedule,
  assertTripNotCancelled,
  assertTripVersion,
} from './reservationRules.ts';
import type { TripReservations } from './schemas.ts';
import { getTripRow, type TripRow } from './tripQueries.ts';

export async function createReservations(
  context: Context,
  session: Session,
  { items, tripVersion, ...key }: ReservationBatch,
): Promise<TripReservations> {
  const actor = toActor(session, context.clock.now());
  await createOnce(context, async (transaction) => {
    await lockTrip(transaction, key, actor.now);
    const trip = await getTripRow(transaction, key);
    assertTripNotCancelled(trip);
    assertTripVersion(trip, tripVersion);
    return writeVouchers(transaction, key, async () => {
      const reservationIds = [];
      for (const input of items) {
        if (input.replacedId)
          await cancelReplacedReservation(
            transaction,
            actor,
            key,
            input.replacedId,
          );
        reservationIds.push(
          await createReservation(transaction, actor, { key, trip, input }),
        );
      }
      return reservationIds;
    });
  });
  return getTripReservations(context, session, key);
}

async function cancelReplacedReservation(
  transaction: Transaction,
  actor: Actor,
  { bookingId = null, departureId = null }: TripKey,
  reservationId: string,
): Promise<void> {
  const today = toIndiaDate(actor.now);
  const row = await getReservationRow(transaction, reservationId, today);
  if (row.bookingId !== bookingId || row.departureId !== departureId)
    throw new NotFoundError('notFound.reservation');
  await changeReservationStatus(transaction, actor, row, {
    action: 'createReservations',
    status: 'cancelled',
  });
}

/** Also locks the supplier against deletion. */
async function resolveFields(
  transaction: Transaction,
  trip: TripRow,
  input: ReservationInput,
): Promise<ReservationFields> {
  const {
    startDate = trip.startDate,
    endDate = trip.endDate,
    roomCount = Math.max(trip.roomCount, 1),
    status = 'to_request',
  } = input;
  if (input.driverId) {
    const driver = await getDriverForKeyShare(transaction, input.driverId);
    const { vehicle = driver.vehicle } = input;
    return { startDate, endDate, status, vehicle, roomCount: null };
  }
  const [hotelId] = await listHotelIdsForKeyShare(
    transaction,
    compact([input.hotelId]),
  );
  if (!hotelId) throw new NotFoundError('notFound.hotel');
  return { startDate, endDate, status, vehicle: null, roomCount };
}

async function createReservation(
  transaction: Transaction,
  actor: Actor,
  {
    key,
    trip,
    input,
  }: { key: TripKey; trip: TripRow; input: ReservationInput },
): Promise<string> {
  const fields = await resolveFields(transaction, trip, input);
  assertSchedule(input.hotelId ? 'stay' : 'transport', fields, trip);
  const id = await insertReservation(transaction, key, { ...input, ...fields });
  await assertNoDuplicate(transaction, id);
  await recordReservationEvent(transaction, actor, {
    action: 'createReservations',
    summary: 'Reservation added',
    after: await getReservationRow(transaction, id, toIndiaDate(actor.now)),
  });
  return id;
}
