import { isEqual } from 'es-toolkit';
import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { findDepartureForUpdate } from '../catalogue/departureQueries.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import {
  listDepartureVoucherRows,
  upsertDepartureDetails,
  upsertVoucherOverride,
  VOUCHER_STATUSES,
  type VoucherRow,
} from './queries.ts';
import { getDepartureDetails, getVoucherRow } from './readVouchers.ts';
import type { VoucherDetails, VoucherOverride } from './schemas.ts';
import type { VoucherInput } from './staffSchemas.ts';
import { buildVoucherDetails, mergeVoucherDetails } from './voucherDetails.ts';

// Both saves lock the departure, so each compares with the other's committed result.

export function saveDepartureVoucher(
  { pool, clock }: Context,
  departureId: string,
  input: VoucherInput,
): Promise<VoucherDetails> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    await findDepartureForUpdate(transaction, departureId, now);
    const previousDetails = await getDepartureDetails(transaction, departureId);
    const previousRows = await listDepartureVoucherRows(
      transaction,
      departureId,
    );

    const departureDetails = buildVoucherDetails(input, previousDetails, now);
    await upsertDepartureDetails(transaction, departureId, departureDetails);
    for (const previousRow of previousRows) {
      await notifyIfChanged(transaction, previousRow, { departureDetails });
    }
    await publishInvalidation(transaction, { staff: true }, ['Vouchers']);
    return departureDetails;
  });
}

export function saveVoucherOverride(
  { pool, clock }: Context,
  bookingId: string,
  input: VoucherInput,
): Promise<VoucherOverride> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const { departureId } = await getBookingForUpdate(transaction, bookingId);
    await findDepartureForUpdate(transaction, departureId, now);
    const previousRow = await getVoucherRow(transaction, bookingId);

    const overrideDetails = buildVoucherDetails(
      input,
      previousRow.overrideDetails,
      now,
    );
    await upsertVoucherOverride(transaction, bookingId, overrideDetails);
    if (VOUCHER_STATUSES.includes(previousRow.status))
      await notifyIfChanged(transaction, previousRow, { overrideDetails });
    await publishInvalidation(transaction, { staff: true }, ['Vouchers']);
    return { departureDetails: previousRow.departureDetails, overrideDetails };
  });
}

async function notifyIfChanged(
  transaction: Transaction,
  previousRow: VoucherRow,
  change: Partial<VoucherOverride>,
): Promise<void> {
  const previousDetails = mergeVoucherDetails(previousRow);
  const details = mergeVoucherDetails({ ...previousRow, ...change });
  if (isEqual(details, previousDetails)) return;

  const { id, userId, packageTitle } = previousRow;
  const newNote = isEqual(details.note, previousDetails.note)
    ? null
    : details.note;
  await notifyUser(transaction, userId, {
    title: 'Your trip pass has been updated',
    body:
      newNote?.text ??
      `Open it to save the latest details for ${packageTitle}.`,
    path: `bookings/${id}/pass`,
  });
  await publishInvalidation(transaction, { userId }, ['Vouchers']);
}
