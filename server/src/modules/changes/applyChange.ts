import { isEqual, pick } from 'es-toolkit';
import type { Session } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatLineLabel } from '../../shared/bookingLines.ts';
import { formatRupees } from '../../shared/rupees.ts';
import { getTier } from '../../shared/selection.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import {
  type DayEdits,
  editBookingDays,
} from '../bookings/itinerary/editBookingDays.ts';
import { appendBookingLines } from '../bookings/money/lines.ts';
import { updatePaymentTerms } from '../bookings/paymentTerms/queries.ts';
import {
  type PlannedTraveller,
  replaceTravellers,
} from '../bookings/travellers.ts';
import { findDepartureForUpdate } from '../catalogue/departures/departureQueries.ts';
import { reserveSeats, releaseSeats } from '../catalogue/departures/seats.ts';
import { requestOverpaymentRefund } from '../payments/refunds/overpayments.ts';
import { applyNewTerms } from '../payments/settlement/applyNewTerms.ts';
import { getChangeRow } from './changeSource.ts';
import type { ChangePlan } from './planChange.ts';
import { listChildren } from './planTravellers.ts';
import { updateSelection, type ChangeRow } from './queries.ts';

export interface AppliedChange {
  /** The `operationId` of the route. */
  action: string;
  reason: string;
  plan: ChangePlan;
  travellers?: PlannedTraveller[];
  dayEdits?: DayEdits;
}

async function resizeSeats(
  transaction: Transaction,
  row: ChangeRow,
  travellerCount: number,
  now: Date,
): Promise<void> {
  const addedCount = travellerCount - row.travellers;
  if (addedCount === 0) return;
  const departure = await findDepartureForUpdate(
    transaction,
    row.departureId,
    now,
  );
  if (!departure)
    throw new Error(
      `resizeSeats: no departure (departureId=${row.departureId})`,
    );
  if (addedCount > 0) await reserveSeats(transaction, departure, addedCount);
  else await releaseSeats(transaction, departure.id, -addedCount);
}

/** Names the tier and the add-ons, which can have left the package when the log is read. */
function toAuditValues(row: ChangeRow): object {
  const { rateCard, party } = row;
  return {
    ...pick(row, [
      'travellerNames',
      'travellerAges',
      'totalPaise',
      'advancePaise',
      'balanceDueDate',
      'endDate',
      'itinerary',
    ]),
    children: listChildren(party),
    rooms: row.roomCount,
    hotels: getTier(rateCard, row.tierId).name,
    addOns: row.addOns.map(({ addOnId, quantity }) => ({
      name: rateCard.addOns.find(({ id }) => id === addOnId)?.name,
      quantity,
    })),
  };
}

function describeChange(before: ChangeRow, after: ChangeRow): string {
  if (after.totalPaise !== before.totalPaise)
    return `Total changed from ${formatRupees(before.totalPaise)} to ${formatRupees(after.totalPaise)}`;
  if (after.endDate !== before.endDate)
    return `Last day changed to ${formatCalendarDate(after.endDate)}`;
  return 'Booking changed, at the same price';
}

/** Writes a planned change of the locked `row`, and returns the row afterwards. */
export async function applyChange(
  transaction: Transaction,
  { session, now }: { session: Session; now: Date },
  row: ChangeRow,
  { action, reason, plan, travellers, dayEdits }: AppliedChange,
): Promise<ChangeRow> {
  const { id, userId } = row;
  await resizeSeats(transaction, row, plan.selection.travellers, now);
  if (travellers) await replaceTravellers(transaction, id, travellers);
  await updateSelection(transaction, row, plan.selection);
  if (dayEdits) await editBookingDays(transaction, row, dayEdits);
  await appendBookingLines(
    transaction,
    id,
    plan.lines.map((line) => ({ ...line, reason })),
    now,
  );
  await updatePaymentTerms(transaction, id, { ...row, ...plan });
  const booking = await applyNewTerms(transaction, row, {
    changedBy: session.userId,
    changedAt: now,
    reason,
  });
  await requestOverpaymentRefund(transaction, booking, now);

  const changedRow = await getChangeRow(transaction, session, id);
  const [before, after] = [toAuditValues(row), toAuditValues(changedRow)];
  if (plan.lines.length === 0 && isEqual(before, after))
    throw new ConflictError(
      'nothing_changed',
      'The booking is already like this, so there is nothing to save.',
    );

  await recordAuditEvent(transaction, toActor(session, now), {
    action,
    description: describeChange(row, changedRow),
    recordType: 'booking',
    recordId: id,
    bookingId: id,
    before,
    after: {
      ...after,
      reason,
      lines: plan.lines.map((line) => ({
        name: formatLineLabel(line),
        amountPaise: line.amountPaise,
      })),
    },
  });
  await publishInvalidation(transaction, { userId, staff: true }, [
    'Bookings',
    'Checklists',
    'Vouchers',
  ]);
  return changedRow;
}
