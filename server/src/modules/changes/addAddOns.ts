import type { Context, Session } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { formatLineLabel } from '../../shared/bookingLines.ts';
import type { AddOnChoice } from '../../shared/rateCard.ts';
import { assertBookingOwner } from '../bookings/access.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { assertBeforeTrip } from '../bookings/status/changeRules.ts';
import { notifyStaff } from '../notifications/sendPush.ts';
import { applyChange } from './applyChange.ts';
import { assertExpectedTotal } from './assertions.ts';
import { buildChangeSource, getChangeRowForUpdate } from './changeSource.ts';
import { type ChangePlan, planChange } from './planChange.ts';
import type { ChangeRow } from './queries.ts';
import type { AddOnRequest } from './schemas.ts';

const ADD_ON_REASON = 'Added in the app';

/** Merges `choices` into the booking's add-ons. Staff have often paid for those, so none can shrink. */
export function planAddedAddOns(
  row: ChangeRow,
  choices: AddOnChoice[],
  now: Date,
): ChangePlan {
  assertBeforeTrip(row, now);
  for (const { addOnId, quantity } of choices) {
    const bookedQuantity =
      row.addOns.find((choice) => choice.addOnId === addOnId)?.quantity ?? 0;
    if (quantity < bookedQuantity)
      throw new ConflictError('add_on_booked', (t) =>
        t('changes.addOnRemoval'),
      );
    if (quantity > bookedQuantity && row.withdrawnIds.includes(addOnId))
      throw new ConflictError('add_on_withdrawn', (t) =>
        t('changes.addOnWithdrawn'),
      );
  }
  const otherChoices = row.addOns.filter((booked) =>
    choices.every(({ addOnId }) => addOnId !== booked.addOnId),
  );
  return planChange(buildChangeSource(row, now), {
    addOns: [...choices, ...otherChoices],
  });
}

export async function addAddOns(
  context: Context,
  session: Session,
  bookingId: string,
  { addOns, expectedTotalPaise }: AddOnRequest,
): Promise<Booking> {
  await createOnce(context, async (transaction) => {
    const now = context.clock.now();
    const row = await getChangeRowForUpdate(transaction, session, bookingId);
    assertBookingOwner(row, session);
    const plan = planAddedAddOns(row, addOns, now);
    if (plan.lines.length === 0)
      throw new ConflictError('nothing_changed', (t) =>
        t('changes.addOnsUnchanged'),
      );
    assertExpectedTotal(plan.totalPaise, expectedTotalPaise);

    await applyChange(transaction, { session, now }, row, {
      action: 'addAddOns',
      reason: ADD_ON_REASON,
      plan,
    });
    await notifyStaff(transaction, {
      title: 'Extra added',
      body: `${row.code}, ${row.packageTitle}: ${plan.lines.map((line) => formatLineLabel(line)).join(', ')}`,
      path: `staff/bookings/${bookingId}`,
    });
  });
  return getBooking(context, session, bookingId);
}
