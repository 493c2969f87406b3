import { isEqual } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { assertBookingAccess } from './access.ts';
import { findBookingForUpdate, type BookingRow } from './queries.ts';
import { getBooking } from './reading/readBookings.ts';
import type { Booking } from './schemas.ts';
import type { BookingCorrection } from './staffSchemas.ts';
import {
  type FieldSummaries,
  assertNoEditConflict,
} from '../../http/editConflicts.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import {
  getPartyWithAgeTerms,
  updateBookingContact,
  upsertTravellers,
  type BookingContact,
} from './travellers.ts';
import { isNewlyNamed } from '../../shared/travellerNames.ts';
import {
  assertNoFieldErrors,
  findAdultAgeError,
} from './creation/eligibility.ts';
import { notifyStaff } from '../notifications/sendPush.ts';
import { assertBeforeTrip } from './status/changeRules.ts';

function summarizeContact(
  stored: BookingContact,
): FieldSummaries<BookingContact> {
  return {
    travellerNames: ['Travellers', stored.travellerNames.join(', ')],
    leadPhone: ['Mobile number', formatPhone(stored.leadPhone)],
  };
}

/** Returns undefined when nothing differs. */
function describeCorrection(
  booking: BookingRow,
  { travellerNames, leadPhone }: BookingContact,
): string | undefined {
  const hasNewNames = !isEqual(travellerNames, booking.travellerNames);
  const hasNewPhone = leadPhone !== booking.leadPhone;
  if (hasNewNames && hasNewPhone) return 'Names and phone number corrected';
  if (hasNewNames) return 'Names corrected';
  return hasNewPhone ? 'Phone number corrected' : undefined;
}

/** Call before the names are written. A package with age limits needs each newly named adult's age. */
async function saveNewAges(
  transaction: Transaction,
  bookingId: string,
  { travellerNames = [], travellerAges = [] }: BookingCorrection,
): Promise<void> {
  const { party, ...terms } = await getPartyWithAgeTerms(
    transaction,
    bookingId,
  );
  if (terms.minAge === null && terms.maxAge === null) return;
  const needsAge = party.map(
    ({ name, age }, index) =>
      age === null && isNewlyNamed(name, travellerNames[index] ?? name),
  );
  assertNoFieldErrors(
    needsAge.map((isNeeded, index) => [
      `travellerAges.${index}`,
      isNeeded
        ? findAdultAgeError(terms, travellerAges[index] ?? undefined)
        : undefined,
    ]),
  );
  await upsertTravellers(
    transaction,
    bookingId,
    party.map((traveller, index) =>
      needsAge[index]
        ? { ...traveller, age: travellerAges[index] ?? null }
        : traveller,
    ),
  );
}

/** A traveller can correct their own booking until its trip starts. */
export async function correctBooking(
  context: Context,
  session: Session,
  bookingId: string,
  correction: BookingCorrection,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const now = context.clock.now();
    const booking = await findBookingForUpdate(transaction, bookingId);
    assertBookingAccess(booking, session);
    if (session.role !== 'staff') assertBeforeTrip(booking, now);
    const contact = {
      travellerNames: correction.travellerNames ?? booking.travellerNames,
      leadPhone: correction.leadPhone ?? booking.leadPhone,
    };
    if (contact.travellerNames.length !== booking.travellers) {
      throw new InvalidInputError({
        travellerNames: (t) => t('bookings.nameCount'),
      });
    }
    const description = describeCorrection(booking, contact);
    if (!description) return;

    assertNoEditConflict(
      booking,
      contact,
      correction.expected,
      summarizeContact,
    );
    await saveNewAges(transaction, bookingId, correction);
    await updateBookingContact(transaction, bookingId, contact);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'correctBooking',
      description,
      recordType: 'booking',
      recordId: bookingId,
      bookingId,
      before: booking,
      after: { ...booking, ...contact },
    });
    await publishInvalidation(
      transaction,
      { userId: booking.userId, staff: true },
      ['Bookings', 'Checklists', 'Vouchers'],
    );
    if (session.role === 'staff') return;
    // Staff may have bought permits and tickets under the previous names.
    await notifyStaff(transaction, {
      title: 'Names corrected',
      body: `The traveller corrected the names on ${booking.code}, ${booking.packageTitle}.`,
      path: `staff/bookings/${bookingId}`,
    });
  });
  return getBooking(context, session, bookingId);
}
