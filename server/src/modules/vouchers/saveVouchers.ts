import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { assertNoEditConflict } from '../../http/editConflicts.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { describeDeparture } from '../catalogue/departures/describeDeparture.ts';
import { upsertTypedDetails, type TripKey } from './queries.ts';
import {
  getStoredDetails,
  getVoucherDetails,
  getVoucherRow,
} from './readVouchers.ts';
import { reserveTypedSections } from './reserveTypedSections.ts';
import type { VoucherDetails, VoucherOverride } from './schemas.ts';
import type { VoucherChanges } from './staffSchemas.ts';
import {
  applyTypedChanges,
  buildVoucherDetails,
  summarizeVoucher,
} from './voucherDetails.ts';
import { lockTrip, writeVouchers } from './writeVouchers.ts';

async function saveDetails(
  transaction: Transaction,
  key: TripKey,
  { expected, ...changes }: VoucherChanges,
  now: Date,
): Promise<{ before: VoucherDetails; after: VoucherDetails }> {
  await lockTrip(transaction, key, now);
  const stored = await getStoredDetails(transaction, key);
  await writeVouchers(transaction, key, async () => {
    const typedDetails = applyTypedChanges(stored, changes, now);
    await upsertTypedDetails(transaction, key, typedDetails);
    await reserveTypedSections(transaction, key, stored, changes);
  });
  const before = buildVoucherDetails(stored);
  const after = await getVoucherDetails(transaction, key);
  assertNoEditConflict(before, after, expected, summarizeVoucher);
  return { before, after };
}

export function saveDepartureVoucher(
  { pool, clock }: Context,
  session: Session,
  departureId: string,
  changes: VoucherChanges,
): Promise<VoucherDetails> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const values = await saveDetails(
      transaction,
      { departureId },
      changes,
      now,
    );
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'editDepartureVoucher',
      description: `Trip pass edited: ${await describeDeparture(transaction, departureId)}`,
      recordType: 'departureVoucher',
      recordId: departureId,
      ...values,
    });
    return values.after;
  });
}

export function saveVoucherOverride(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  changes: VoucherChanges,
): Promise<VoucherOverride> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const values = await saveDetails(transaction, { bookingId }, changes, now);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'editVoucherOverride',
      description: 'Trip pass edited',
      recordType: 'bookingVoucher',
      recordId: bookingId,
      bookingId,
      ...values,
    });
    return getVoucherRow(transaction, bookingId);
  });
}
