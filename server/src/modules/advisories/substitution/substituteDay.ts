import { union } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../../database/transaction.ts';
import { ConflictError, InvalidInputError } from '../../../http/errors.ts';
import { translateDestinationText } from '../../../shared/destinationText.ts';
import {
  formatCalendarDate,
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { editBookingDays } from '../../bookings/itinerary/editBookingDays.ts';
import { listDestinationRows } from '../../catalogue/destinations/destinationQueries.ts';
import { notifyUser } from '../../notifications/sendPush.ts';
import { getAdvisoryForUpdate } from '../applyAdvisories.ts';
import { listCurrentAdvisories, type AdvisoryRow } from '../queries.ts';
import { getStaffAdvisory } from '../readAdvisories.ts';
import type { StaffAdvisory } from '../schemas.ts';
import {
  listClosedDays,
  lockBookings,
  markBookingSubstituted,
} from './queries.ts';
import type { DaySubstitution } from './schemas.ts';

function assertSubstitutable(
  advisory: AdvisoryRow,
  date: CalendarDate,
  now: Date,
): void {
  if (advisory.liftedAt || advisory.endDate < toIndiaDate(now)) {
    throw new ConflictError(
      'closure_over',
      'This closure is over, so there is no day to replace.',
    );
  }
  if (
    !advisory.isClosure ||
    advisory.startDate !== date ||
    advisory.endDate !== date
  ) {
    throw new ConflictError(
      'not_one_day_closure',
      `This is no longer a closure of ${formatCalendarDate(date)} alone. Go back to see its dates.`,
    );
  }
}

async function assertDestinationsOpen(
  transaction: Transaction,
  { destinationIds = [], date }: DaySubstitution,
): Promise<void> {
  const knownIds = (await listDestinationRows(transaction)).map(({ id }) => id);
  if (!destinationIds.every((id) => knownIds.includes(id))) {
    throw new InvalidInputError({
      destinationIds: 'Choose destinations from the list.',
    });
  }
  const closure = (await listCurrentAdvisories(transaction, date)).find(
    ({ isClosure, destinationId, startDate }) =>
      isClosure && startDate <= date && destinationIds.includes(destinationId),
  );
  if (closure) {
    throw new InvalidInputError({
      destinationIds: `${closure.destinationName} is closed on that day.`,
    });
  }
}

/**
 * Replaces the closed day of each booking in `bookingIds`, and tells its traveller. A booking
 * that the closure no longer affects is left alone, so a repeated request changes nothing.
 */
export async function substituteDay(
  context: Context,
  session: Session,
  advisoryId: string,
  substitution: DaySubstitution,
): Promise<StaffAdvisory> {
  const { date, bookingIds, title, text, destinationIds = [] } = substitution;
  const actor = toActor(session, context.clock.now());
  await runInTransaction(context.pool, async (transaction) => {
    const advisory = await getAdvisoryForUpdate(transaction, advisoryId);
    assertSubstitutable(advisory, date, actor.now);
    await assertDestinationsOpen(transaction, substitution);
    await lockBookings(transaction, bookingIds);

    const closedDays = await listClosedDays(transaction, advisoryId);
    for (const booking of closedDays.filter(({ id }) =>
      bookingIds.includes(id),
    )) {
      const { id, day, otherDestinationIds } = booking;
      const changedValues = await editBookingDays(transaction, booking, {
        days: [
          {
            day,
            title,
            text,
            imageId: null,
            destinationIds: union(otherDestinationIds, destinationIds),
          },
        ],
        skippedDestinationId: advisory.destinationId,
      });
      await markBookingSubstituted(transaction, advisoryId, id);
      await recordAuditEvent(transaction, actor, {
        action: 'substituteDay',
        description: `Day ${day} replaced, because ${advisory.destinationName} is closed`,
        recordType: 'booking',
        recordId: id,
        bookingId: id,
        ...changedValues,
      });
      await notifyUser(transaction, booking.userId, {
        title: (t) => t('advisories.substitutionTitle', { day }),
        body: (t, locale) =>
          t('advisories.substitutionBody', {
            destination: translateDestinationText(
              advisory.destinationName,
              locale,
            ),
            plan: title || text,
          }),
        path: `bookings/${id}`,
      });
    }
  });
  return getStaffAdvisory(context, advisoryId);
}
