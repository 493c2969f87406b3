import type { Context, Session } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { describeChangeOutcome } from '../../shared/changeMessages.ts';
import type { Selection } from '../../shared/rateCard.ts';
import {
  countDaysBetween,
  formatCalendarDate,
  addCalendarDays,
} from '../../utils/calendarDates.ts';
import type { DayEdits } from '../bookings/itinerary/editBookingDays.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { assertChangeable } from '../bookings/status/changeRules.ts';
import type { PlannedTraveller } from '../bookings/travellers.ts';
import { MAX_TRIP_DAYS } from '../catalogue/staffSchemas.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { assertExpectedPaidAmount } from '../payments/amountDue.ts';
import { applyChange } from './applyChange.ts';
import {
  assertCanGrantCredit,
  assertExpectedVersion,
  assertExpectedTotal,
} from './assertions.ts';
import { getChangeRowForUpdate, buildChangeSource } from './changeSource.ts';
import { planChange } from './planChange.ts';
import {
  parseEligibleTravellers,
  planTravellers,
  listChildren,
} from './planTravellers.ts';
import type { ChangeRow } from './queries.ts';
import type { BookingChange } from './schemas.ts';

function parseDayEdits(
  { startDate }: ChangeRow,
  { days, endDate }: BookingChange,
): DayEdits | undefined {
  if (!endDate) return days && { days };
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount >= 1 && dayCount <= MAX_TRIP_DAYS) return { days, dayCount };
  throw new InvalidInputError({
    endDate: `Choose a day from ${formatCalendarDate(startDate)} to ${formatCalendarDate(addCalendarDays(startDate, MAX_TRIP_DAYS - 1))}.`,
  });
}

/** Stores a free child without a bed, as the plan priced them. */
function applyPlannedBeds(
  travellers: PlannedTraveller[],
  { children }: Selection,
): PlannedTraveller[] {
  const adultCount = travellers.length - children.length;
  return travellers.map((traveller, index) => ({
    ...traveller,
    ...children[index - adultCount],
  }));
}

export async function changeBooking(
  context: Context,
  session: Session,
  bookingId: string,
  change: BookingChange,
): Promise<Booking> {
  assertCanGrantCredit(session, change);
  await createOnce(context, async (transaction) => {
    const now = context.clock.now();
    const row = await getChangeRowForUpdate(transaction, session, bookingId);
    assertChangeable(row, now);
    assertExpectedVersion(row, change.expectedVersion);

    const travellers = parseEligibleTravellers(
      row,
      row.party,
      planTravellers(row.party, change),
    );
    const plan = planChange(buildChangeSource(row, now), {
      ...change,
      travellers: travellers.length,
      children: listChildren(travellers),
    });
    assertExpectedTotal(plan.totalPaise, change.expectedTotalPaise);
    assertExpectedPaidAmount(row, change.expectedPaidPaise);

    const booking = await applyChange(transaction, { session, now }, row, {
      action: 'changeBooking',
      reason: change.reason,
      plan,
      travellers: applyPlannedBeds(travellers, plan.selection),
      dayEdits: parseDayEdits(row, change),
    });
    const isEndDateChanged = booking.endDate !== row.endDate;
    await notifyUser(transaction, booking.userId, {
      title: (t) => t('changes.pushTitle'),
      body: (_t, locale) =>
        describeChangeOutcome(
          change.reason,
          plan,
          isEndDateChanged
            ? formatCalendarDate(booking.endDate, locale)
            : undefined,
          locale,
        ),
      path: `bookings/${bookingId}`,
    });
  });
  return getBooking(context, session, bookingId);
}
