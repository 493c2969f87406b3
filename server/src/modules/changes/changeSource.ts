import { hash } from 'node:crypto';
import { pick } from 'es-toolkit';
import type { Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import {
  assertBookingAccess,
  getBookingForUpdate,
} from '../bookings/access.ts';
import { isTravellerHold } from '../bookings/creation/holds.ts';
import { hasStartDatePassed } from '../bookings/status/statusRules.ts';
import { getCurrentRefundWindow } from '../operator/refundWindows.ts';
import type { PartySelection, ChangeSource } from './planChange.ts';
import { listChildren } from './planTravellers.ts';
import { findChangeRow, type ChangeRow } from './queries.ts';

const VERSION_LENGTH = 16;

export async function getChangeRow(
  database: Database,
  session: Session,
  bookingId: string,
): Promise<ChangeRow> {
  const row = await findChangeRow(database, bookingId);
  assertBookingAccess(row, session);
  return row;
}

export async function getChangeRowForUpdate(
  transaction: Transaction,
  session: Session,
  bookingId: string,
): Promise<ChangeRow> {
  await getBookingForUpdate(transaction, bookingId);
  return getChangeRow(transaction, session, bookingId);
}

/** Returns 0 when cancelling the whole booking today would have no fee. */
function getFeePercent(row: ChangeRow, now: Date): number {
  const isUnderClosure =
    row.isAwaitingClosureChoice && !hasStartDatePassed(row, now);
  if (isUnderClosure || isTravellerHold(row) || row.paidPaise === 0) return 0;
  return getCurrentRefundWindow(row, now).feePct;
}

export function buildSelection(row: ChangeRow): PartySelection {
  return {
    ...pick(row, ['travellers', 'tierId', 'roomCount', 'addOns']),
    children: listChildren(row.party),
  };
}

export function buildChangeSource(row: ChangeRow, now: Date): ChangeSource {
  return {
    booking: row,
    rateCard: row.rateCard,
    pricedStartDate: row.pricedStartDate,
    selection: buildSelection(row),
    feePercent: getFeePercent(row, now),
    today: toIndiaDate(now),
  };
}

/**
 * Hashes the fields that a change overwrites, to detect a concurrent change that leaves
 * the total equal.
 */
export function calculateVersion(row: ChangeRow): string {
  const content = pick(row, [
    'party',
    'tierId',
    'roomCount',
    'addOns',
    'startDate',
    'dayCount',
    'itinerary',
  ]);
  return hash('sha256', JSON.stringify(content), 'base64url').slice(
    0,
    VERSION_LENGTH,
  );
}
