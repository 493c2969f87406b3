import type { Context, Session } from '../../context.ts';
import { isConstraintViolation } from '../../database/pool.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { assertImageExists } from '../media/assertImageExists.ts';
import { writeVouchers } from '../vouchers/writeVouchers.ts';
import {
  deleteHotelRow,
  findHotelForUpdate,
  getHotelUsage,
  insertHotel,
  updateHotelRow,
  type HotelRow,
} from '../hotels/queries.ts';
import { getHotel } from '../hotels/readHotels.ts';
import type { Hotel, HotelChanges, HotelInput } from '../hotels/schemas.ts';

const UNIQUE_NAME_CONSTRAINT = 'hotels_name_location_key';

export async function createHotel(
  context: Context,
  session: Session,
  input: HotelInput,
): Promise<Hotel> {
  await assertImageExists(context.config, input.imageId, 'imageId');
  const hotelId = await createOnce(context, async (transaction) => {
    const after = await insertHotel(transaction, input).catch(
      rejectRepeatedName,
    );
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'createHotel',
      description: `Hotel added: ${after.name}`,
      recordType: 'hotel',
      recordId: after.id,
      after,
    });
    await publishHotelChange(transaction);
    return after.id;
  });
  return getHotel(context, hotelId);
}

export async function editHotel(
  context: Context,
  session: Session,
  hotelId: string,
  { expected, ...changes }: HotelChanges,
): Promise<Hotel> {
  await assertImageExists(context.config, changes.imageId, 'imageId');
  await runInTransaction(context.pool, async (transaction) => {
    const before = await getHotelForUpdate(transaction, hotelId);
    const after = { ...before, ...changes };
    await writeVouchers(transaction, { hotelId }, () =>
      updateHotelRow(transaction, after).catch(rejectRepeatedName),
    );
    assertNoEditConflict(before, after, expected, summarizeHotel);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'editHotel',
      description: `Hotel edited: ${after.name}`,
      recordType: 'hotel',
      recordId: hotelId,
      before,
      after,
    });
    await publishHotelChange(transaction);
    await publishInvalidation(transaction, { everyone: true }, ['Packages']);
  });
  return getHotel(context, hotelId);
}

export function deleteHotel(
  { pool, clock }: Context,
  session: Session,
  hotelId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const before = await getHotelForUpdate(transaction, hotelId);
    await assertHotelUnused(transaction, hotelId);
    await deleteHotelRow(transaction, hotelId);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'deleteHotel',
      description: `Hotel deleted: ${before.name}`,
      recordType: 'hotel',
      recordId: hotelId,
      before,
    });
    await publishHotelChange(transaction);
  });
}

async function getHotelForUpdate(
  transaction: Transaction,
  hotelId: string,
): Promise<HotelRow> {
  const row = await findHotelForUpdate(transaction, hotelId);
  if (!row) throw new NotFoundError('notFound.hotel');
  return row;
}

async function assertHotelUnused(
  transaction: Transaction,
  hotelId: string,
): Promise<void> {
  const { packageTitle, bookingCode, hasReservations } = await getHotelUsage(
    transaction,
    hotelId,
  );
  if (packageTitle) {
    throw new ConflictError(
      'hotel_in_use',
      `${packageTitle} uses this hotel. Choose another hotel there first.`,
    );
  }
  if (bookingCode) {
    throw new ConflictError(
      'hotel_in_use',
      `Booking ${bookingCode} stays at this hotel, so it can't be deleted yet.`,
    );
  }
  if (hasReservations) {
    throw new ConflictError(
      'hotel_in_use',
      "This hotel has reservations, so it can't be deleted.",
    );
  }
}

/** Maps the unique violation, which also covers a concurrent request, to a field error. */
function rejectRepeatedName(error: unknown): never {
  if (isConstraintViolation(error, UNIQUE_NAME_CONSTRAINT)) {
    const message = 'This hotel is already saved.';
    throw new ConflictError('hotel_exists', message, { name: message });
  }
  throw error;
}

function publishHotelChange(transaction: Transaction): Promise<void> {
  return publishInvalidation(transaction, { staff: true }, ['Hotels']);
}

function summarizeHotel(stored: HotelRow): FieldSummaries<HotelChanges> {
  return {
    name: ['Name', stored.name],
    location: ['Place', stored.location],
    address: ['Address', stored.address],
    phone: ['Phone', stored.phone && formatPhone(stored.phone)],
    imageId: ['Photo'],
  };
}
