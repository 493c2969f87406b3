import { addMinutes } from 'date-fns/addMinutes';
import type { Context, Session } from '../../../context.ts';
import { ConflictError } from '../../../http/errors.ts';
import { createOnce } from '../../../http/idempotency.ts';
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
import { assertExpectedPrice } from './priceSelection.ts';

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

    const amounts = calculateBookingAmounts(departure, input, now);
    assertNoDeletionRequest(user);
    const travellerAges = parseEligibleAges(departure, input);
    assertExpectedPrice(input.expectedTotalPaise, amounts);
    assertWithinHoldLimits(
      await countUnpaidHolds(transaction, user.id, departure, now),
      input.travellers,
    );

    return createHold(transaction, departure, {
      ...amounts,
      userId: user.id,
      travellers: buildTravellers(
        input.travellerNames,
        travellerAges,
        amounts.children,
      ),
      leadPhone: input.leadPhone,
      billing: input.billing,
      refundPolicy: departure.refundPolicy,
      holdExpiresAt: addMinutes(now, HOLD_MINUTES),
      source: 'app',
      createdBy: user.id,
      createdAt: now,
    });
  });

  return getBooking(context, session, bookingId);
}

export function assertNoDeletionRequest(user: User): void {
  if (!user.deletedRequestedAt) return;
  throw new ConflictError('deletion_requested', (t) =>
    t('accounts.deletionPending'),
  );
}
