import { isEqual } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { findDepartureForUpdate } from '../catalogue/departures/departureQueries.ts';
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
import type { VoucherChanges } from './staffSchemas.ts';
import {
  applyVoucherChanges,
  mergeVoucherDetails,
  summarizeVoucher,
} from './voucherDetails.ts';
import { assertNoEditConflict } from '../../http/editConflicts.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { describeDeparture } from '../catalogue/departures/describeDeparture.ts';

// Both saves lock the departure, so each compares with the other's committed result.

export function saveDepartureVoucher(
  { pool, clock }: Context,
  session: Session,
  departureId: string,
  { expected, ...changes }: VoucherChanges,
): Promise<VoucherDetails> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    await findDepartureForUpdate(transaction, departureId, now);
    const before = await getDepartureDetails(transaction, departureId);
    const previousRows = await listDepartureVoucherRows(
      transaction,
      departureId,
    );

    const after = applyVoucherChanges(before, changes, now);
    await upsertDepartureDetails(transaction, departureId, after);
    assertNoEditConflict(before, after, expected, summarizeVoucher);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'editDepartureVoucher',
      description: `Trip pass edited: ${await describeDeparture(transaction, departureId)}`,
      recordType: 'departureVoucher',
      recordId: departureId,
      before,
      after,
    });
    for (const previousRow of previousRows) {
      await notifyIfChanged(transaction, previousRow, {
        departureDetails: after,
      });
    }
    await publishInvalidation(transaction, { staff: true }, ['Vouchers']);
    return after;
  });
}

export function saveVoucherOverride(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  { expected, ...changes }: VoucherChanges,
): Promise<VoucherOverride> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const { departureId } = await getBookingForUpdate(transaction, bookingId);
    await findDepartureForUpdate(transaction, departureId, now);
    const previousRow = await getVoucherRow(transaction, bookingId);

    const before = previousRow.overrideDetails;
    const after = applyVoucherChanges(before, changes, now);
    await upsertVoucherOverride(transaction, bookingId, after);
    assertNoEditConflict(before, after, expected, summarizeVoucher);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'editVoucherOverride',
      description: 'Trip pass edited',
      recordType: 'bookingVoucher',
      recordId: bookingId,
      bookingId,
      before,
      after,
    });
    if (VOUCHER_STATUSES.includes(previousRow.status))
      await notifyIfChanged(transaction, previousRow, {
        overrideDetails: after,
      });
    await publishInvalidation(transaction, { staff: true }, ['Vouchers']);
    return {
      departureDetails: previousRow.departureDetails,
      overrideDetails: after,
    };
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
  const previousTexts = [
    previousDetails.note?.text,
    previousDetails.earlierNote?.text,
  ];
  const newNote = [details.note, details.earlierNote].find(
    (note) => note && !previousTexts.includes(note.text),
  );
  await notifyUser(transaction, userId, {
    title: 'Your trip pass has been updated',
    body:
      newNote?.text ??
      `Open it to save the latest details for ${packageTitle}.`,
    path: `bookings/${id}/pass`,
  });
  await publishInvalidation(transaction, { userId }, ['Vouchers']);
}
