import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatRupees } from '../../shared/rupees.ts';
import { formatCalendarDate, toIndiaDate } from '../../utils/calendarDates.ts';
import { toActor, type Actor } from '../audit/recordAuditEvent.ts';
import { lockTrip, writeVouchers } from '../vouchers/writeVouchers.ts';
import { getTripReservations } from './getTripReservations.ts';
import type { CostChanges, ReservationChanges } from './inputSchemas.ts';
import {
  getReservationRow,
  updateReservationCost,
  updateReservation,
  type ReservationFields,
  type ReservationRow,
} from './queries.ts';
import {
  recordReservationEvent,
  STATUS_LABELS,
} from './recordReservationEvent.ts';
import {
  assertCost,
  assertNoDuplicate,
  assertSchedule,
  assertTripNotCancelled,
  assertTripVersion,
} from './reservationRules.ts';
import type {
  ReservationCost,
  ReservationStatus,
  TripReservations,
} from './schemas.ts';
import { getTripRow } from './tripQueries.ts';

/** A reservation never changes its trip, so the first read gives the rows to lock. */
async function getReservationForUpdate(
  transaction: Transaction,
  reservationId: string,
  now: Date,
): Promise<ReservationRow> {
  const today = toIndiaDate(now);
  const row = await getReservationRow(transaction, reservationId, today);
  await lockTrip(transaction, row, now);
  return getReservationRow(transaction, reservationId, today);
}

function applyChanges(
  before: ReservationRow,
  changes: Partial<ReservationFields>,
): ReservationRow {
  const after = { ...before, ...changes };
  if (before.kind === 'stay') return { ...after, vehicle: null };
  if (!after.driver && !after.vehicle)
    throw new InvalidInputError({ vehicle: 'Enter the vehicle.' });
  return { ...after, roomCount: null };
}

export async function editReservation(
  context: Context,
  session: Session,
  reservationId: string,
  { expected, reviewedVersion, ...changes }: ReservationChanges,
): Promise<TripReservations> {
  const actor = toActor(session, context.clock.now());
  const key = await runInTransaction(context.pool, async (transaction) => {
    const before = await getReservationForUpdate(
      transaction,
      reservationId,
      actor.now,
    );
    const trip = await getTripRow(transaction, before);
    const fields = applyChanges(before, changes);
    const isReviewed = reviewedVersion !== undefined;
    assertTripVersion(trip, reviewedVersion);
    assertNoEditConflict(before, fields, expected, summarizeReservation);
    if (fields.status !== 'cancelled') assertTripNotCancelled(trip);
    if (isReviewed || changes.startDate || changes.endDate)
      assertSchedule(before.kind, fields, trip);

    await writeVouchers(transaction, before, () =>
      updateReservation(transaction, reservationId, fields, isReviewed),
    );
    await assertNoDuplicate(transaction, reservationId);
    await recordReservationUpdate(
      transaction,
      actor,
      'editReservation',
      before,
    );
    return before;
  });
  return getTripReservations(context, session, key);
}

/** Call inside `writeVouchers`, with the trip locked. */
export async function changeReservationStatus(
  transaction: Transaction,
  actor: Actor,
  before: ReservationRow,
  { action, status }: { action: string; status: ReservationStatus },
): Promise<void> {
  await updateReservation(transaction, before.id, { ...before, status }, false);
  await recordReservationUpdate(transaction, actor, action, before);
}

/** All of `reservationIds` belong to one trip, whose travellers get one push. */
export async function confirmReservations(
  context: Context,
  session: Session,
  [firstId = '', ...otherIds]: string[],
): Promise<TripReservations> {
  const actor = toActor(session, context.clock.now());
  const today = toIndiaDate(actor.now);
  const key = await runInTransaction(context.pool, async (transaction) => {
    const first = await getReservationForUpdate(
      transaction,
      firstId,
      actor.now,
    );
    assertTripNotCancelled(await getTripRow(transaction, first));
    await writeVouchers(transaction, first, async () => {
      for (const id of [firstId, ...otherIds]) {
        const row = await getReservationRow(transaction, id, today);
        assertConfirmable(row, first);
        await changeReservationStatus(transaction, actor, row, {
          action: 'confirmReservations',
          status: 'confirmed',
        });
      }
    });
    return first;
  });
  return getTripReservations(context, session, key);
}

function assertConfirmable(row: ReservationRow, first: ReservationRow): void {
  if (
    row.bookingId !== first.bookingId ||
    row.departureId !== first.departureId
  )
    throw new NotFoundError('notFound.reservation');
  if (row.status !== 'cancelled' && row.outdatedReasons.length === 0) return;
  throw new ConflictError(
    'reservation_changed',
    'A reservation has been cancelled, or no longer matches the trip. Check it first.',
  );
}

export async function editReservationCost(
  context: Context,
  session: Session,
  reservationId: string,
  { expected, ...changes }: CostChanges,
): Promise<TripReservations> {
  const actor = toActor(session, context.clock.now());
  const key = await runInTransaction(context.pool, async (transaction) => {
    const before = await getReservationForUpdate(
      transaction,
      reservationId,
      actor.now,
    );
    const cost = { ...before.cost, ...changes };
    assertNoEditConflict(before.cost, cost, expected, summarizeCost);
    assertCost(before.status, cost);

    await updateReservationCost(transaction, reservationId, cost);
    await recordReservationEvent(transaction, actor, {
      action: 'editReservationCost',
      summary: 'Cost edited',
      before,
      after: { ...before, cost },
    });
    await publishInvalidation(transaction, { staff: true }, ['Reservations']);
    return before;
  });
  return getTripReservations(context, session, key);
}

async function recordReservationUpdate(
  transaction: Transaction,
  actor: Actor,
  action: string,
  before: ReservationRow,
): Promise<void> {
  const today = toIndiaDate(actor.now);
  const after = await getReservationRow(transaction, before.id, today);
  const isNewStatus =
    after.status !== before.status && after.status !== 'to_request';
  await recordReservationEvent(transaction, actor, {
    action,
    summary: `Reservation ${isNewStatus ? after.status : 'edited'}`,
    before,
    after,
  });
}

function summarizeReservation(
  stored: ReservationFields,
): FieldSummaries<ReservationFields> {
  const { startDate, endDate } = stored;
  return {
    startDate: ['From', startDate && formatCalendarDate(startDate)],
    endDate: ['To', endDate && formatCalendarDate(endDate)],
    roomCount: ['Rooms', stored.roomCount],
    vehicle: ['Vehicle', stored.vehicle],
    status: ['Status', STATUS_LABELS[stored.status]],
  };
}

function formatOptionalRupees(amountPaise: number | null): string | null {
  return amountPaise === null ? null : formatRupees(amountPaise);
}

function summarizeCost(stored: ReservationCost): FieldSummaries<CostChanges> {
  return {
    costPaise: ['Cost', formatOptionalRupees(stored.costPaise)],
    paidPaise: ['Paid', formatRupees(stored.paidPaise)],
    cancellationFeePaise: [
      'Cancellation fee',
      formatOptionalRupees(stored.cancellationFeePaise),
    ],
  };
}
