import { addMinutes } from 'date-fns/addMinutes';
import type { Context, Session } from '../../../context.ts';
import { ConflictError } from '../../../http/errors.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { formatRupees } from '../../../utils/money.ts';
import { getUserForUpdate } from '../../users/queries.ts';
import type { User } from '../../users/schemas.ts';
import { parseEligibleAges } from './eligibility.ts';
import { assertWithinHoldLimits, createHold } from './holds.ts';
import { calculateBookingAmounts } from './quoteBooking.ts';
import { getBooking } from '../reading/readBookings.ts';
import type { Booking, BookingRequest } from '../schemas.ts';
import { HOLD_MINUTES } from '../../../shared/bookingRules.ts';
import { countUnpaidHolds } from './holdQueries.ts';
import { buildTravellers } from '../travellers.ts';
import { getChosenDepartureForUpdate } from '../../catalogue/departures/chosenDeparture.ts';

export async function createBooking(
  context: Context,
  session: Session,
  input: BookingRequest,
): Promise<Booking> {
  const now = context.clock.now();

  const bookingId = await createOnce(context, async (transaction) => {
    const departure = await getChosenDepartureForUpdate(transaction, input, {
      isStaff: false,
      now,
    });
    const user = await getUserForUpdate(transaction, session.userId);

    const amounts = calculateBookingAmounts(departure, input.travellers, now);
    assertNoDeletionRequest(user);
    const travellerAges = parseEligibleAges(departure, input);
    assertExpectedTotal(input.expectedTotalPaise, amounts.totalPaise);
    assertWithinHoldLimits(
      await countUnpaidHolds(transaction, user.id, departure, now),
      input.travellers,
    );

    return createHold(transaction, departure, {
      ...amounts,
      userId: user.id,
      travellers: buildTravellers(input.travellerNames, travellerAges),
      leadPhone: input.leadPhone,
      refundPolicy: departure.refundPolicy,
      holdExpiresAt: addMinutes(now, HOLD_MINUTES),
      source: 'app',
      createdBy: user.id,
      createdAt: now,
    });
  });

  return getBooking(context, session, bookingId);
}

function assertNoDeletionRequest(user: User): void {
  if (!user.deletedRequestedAt) return;
  throw new ConflictError(
    'deletion_requested',
    'Your account is due to be deleted. Keep it, from your profile, to book again.',
  );
}

export function assertExpectedTotal(
  expectedTotalPaise: number | undefined,
  totalPaise: number,
): void {
  if (expectedTotalPaise === undefined || expectedTotalPaise === totalPaise)
    return;
  throw new ConflictError(
    'price_changed',
    `The price has changed. The total is now ${formatRupees(totalPaise)}.`,
  );
}
