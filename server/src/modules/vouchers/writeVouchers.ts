import { isEqual } from 'es-toolkit';
import type { Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { findDepartureForUpdate } from '../catalogue/departures/departureQueries.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import {
  listScopeVoucherRows,
  type TripKey,
  type VoucherRow,
  type VoucherScope,
} from './queries.ts';
import { mergeVoucherDetails } from './voucherDetails.ts';

/**
 * Guards the voucher details and the reservations of `key`. A booking's departure is locked
 * too, so that a write to either one compares with the other's committed result.
 */
export async function lockTrip(
  transaction: Transaction,
  { bookingId, departureId }: TripKey,
  now: Date,
): Promise<void> {
  const booking = bookingId
    ? await getBookingForUpdate(transaction, bookingId)
    : undefined;
  const id = booking?.departureId ?? departureId;
  if (!id || !(await findDepartureForUpdate(transaction, id, now)))
    throw new NotFoundError('notFound.departure');
}

/** Runs `write`, and notifies each traveller in `scope` whose voucher it changed. */
export async function writeVouchers<Result>(
  transaction: Transaction,
  scope: VoucherScope,
  write: () => Promise<Result>,
): Promise<Result> {
  const previousRows = await listScopeVoucherRows(transaction, scope);
  const result = await write();
  for (const row of await listScopeVoucherRows(transaction, scope)) {
    const previousRow = previousRows.find(({ id }) => id === row.id);
    if (previousRow) await notifyIfChanged(transaction, previousRow, row);
  }
  await publishInvalidation(transaction, { staff: true }, [
    'Vouchers',
    'Reservations',
  ]);
  return result;
}

async function notifyIfChanged(
  transaction: Transaction,
  previousRow: VoucherRow,
  row: VoucherRow,
): Promise<void> {
  const previousDetails = mergeVoucherDetails(previousRow);
  const details = mergeVoucherDetails(row);
  if (isEqual(details, previousDetails)) return;

  const { id, userId, packageTitle } = row;
  const previousTexts = [
    previousDetails.note?.text,
    previousDetails.earlierNote?.text,
  ];
  const newNote = [details.note, details.earlierNote].find(
    (note) => note && !previousTexts.includes(note.text),
  );
  await notifyUser(transaction, userId, {
    title: (t) => t('vouchers.updatedPushTitle'),
    body: (t) =>
      newNote?.text ?? t('vouchers.updatedPushBody', { title: packageTitle }),
    path: `bookings/${id}/pass`,
  });
  await publishInvalidation(transaction, { userId }, ['Vouchers']);
}
