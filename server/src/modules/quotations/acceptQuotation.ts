import { addMinutes } from 'date-fns/addMinutes';
import { pick } from 'es-toolkit';
import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { HOLD_MINUTES } from '../../shared/bookingRules.ts';
import { fillTravellerNames } from '../../shared/travellerNames.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { upsertBookingPage } from '../bookingPages/queries.ts';
import { startPageCheckout } from '../bookingPages/startPageCheckout.ts';
import { assertNoDeletionRequest } from '../bookings/creation/createBooking.ts';
import { parseEligibleAges } from '../bookings/creation/eligibility.ts';
import { updateHoldEnd } from '../bookings/creation/holdQueries.ts';
import { createHold, limitHoldEnd } from '../bookings/creation/holds.ts';
import { getBookingRow } from '../bookings/queries.ts';
import { buildTravellers, type Traveller } from '../bookings/travellers.ts';
import { expireEndedHold } from '../cancellations/expireHolds.ts';
import { getChosenDepartureForUpdate } from '../catalogue/departures/chosenDeparture.ts';
import { calculatePaymentSchedule } from '../catalogue/pricing.ts';
import { publishEnquiryChange } from '../enquiries/enquiryEvents.ts';
import { getUserForUpdate } from '../users/queries.ts';
import { isTripAvailable, toDepartureChoice } from './availability.ts';
import { getQuotationForUpdate } from './lockQuotation.ts';
import { type QuotationRow, updateQuotationBooking } from './queries.ts';
import { buildQuotation, buildOfferVersion } from './readQuotations.ts';

export interface Acceptance {
  optionIndex: number;
  /** The `buildOfferVersion` of the page that was submitted. */
  version: string;
  /** The adults first. A blank one gets a placeholder. */
  travellerNames: string[];
  adultAges: number[];
}

function buildParty(
  { content, customerName }: QuotationRow,
  { travellerNames, adultAges }: Acceptance,
): Traveller[] {
  const { travellers, children } = content;
  const [leadName, ...otherNames] = travellerNames;
  const ages = parseEligibleAges(content, {
    travellers,
    children,
    travellerAges: adultAges,
  });
  return buildTravellers(
    fillTravellerNames([leadName || customerName, ...otherNames], travellers),
    ages,
    children,
  );
}

interface HoldRequest {
  optionIndex: number;
  travellers: Traveller[];
}

/** Returns the id of a new hold on the quoted prices, days and terms, and links it to the locked `quotation`. */
export async function createQuotedHold(
  transaction: Transaction,
  quotation: QuotationRow,
  { optionIndex, travellers }: HoldRequest,
  now: Date,
): Promise<string> {
  const { content, startDate, userId, enquiryId } = quotation;
  const option = content.options[optionIndex];
  if (!option) throw new NotFoundError('notFound.quotation');

  // Staff chose the date, so the travellers' notice period does not apply.
  const departure = await getChosenDepartureForUpdate(
    transaction,
    toDepartureChoice(quotation),
    { isStaff: true, now, tripDays: content },
  );
  // Staff can move the departure after `isTripAvailable`, before the lock is granted.
  if (departure.startDate !== startDate)
    throw new ConflictError('sales_closed', (t) => t('departures.closed'));
  if (userId)
    assertNoDeletionRequest(await getUserForUpdate(transaction, userId));

  const bookingId = await createHold(transaction, departure, {
    ...pick(content, [
      'rateCard',
      'roomCount',
      'refundPolicy',
      'agreedAdvancePaise',
      'agreedDueDays',
    ]),
    ...pick(option, ['tierId', 'addOns', 'lines', 'totalPaise']),
    ...calculatePaymentSchedule(
      option.totalPaise,
      startDate,
      toIndiaDate(now),
      content,
    ),
    quotedTrip: {
      ...pick(content, [
        'title',
        'days',
        'itinerary',
        'editedDays',
        'inclusions',
        'exclusions',
        'destinationIds',
      ]),
      enquiryId,
      stays: option.stays,
    },
    userId,
    travellers,
    leadPhone: quotation.customerPhone,
    holdExpiresAt: limitHoldEnd(addMinutes(now, HOLD_MINUTES), startDate),
    source: 'quotation',
    // Also when staff accept: `createdBy` becomes the booking's `ownerId`.
    createdBy: userId,
    createdAt: now,
  });
  await updateQuotationBooking(transaction, quotation.id, {
    bookingId,
    optionIndex,
  });
  await publishEnquiryChange(transaction, quotation);
  return bookingId;
}

/** Returns the id of the option's hold, or undefined when the quotation cannot be accepted now. */
async function holdOption(
  { config }: Context,
  transaction: Transaction,
  quotation: QuotationRow,
  acceptance: Acceptance,
  now: Date,
): Promise<string | undefined> {
  const { status, bookingId, bookedOptionIndex } = quotation;
  const { optionIndex } = acceptance;
  if (status !== 'open' && status !== 'held') return undefined;
  const version = buildOfferVersion(buildQuotation(config, quotation, now));
  if (acceptance.version !== version) {
    throw new ConflictError('quotation_changed', (t) =>
      t('quotations.changed'),
    );
  }
  if (status === 'held')
    return bookingId && bookedOptionIndex === optionIndex
      ? bookingId
      : undefined;
  if (!(await isTripAvailable(transaction, quotation, now))) return undefined;

  return createQuotedHold(
    transaction,
    quotation,
    {
      optionIndex,
      travellers: buildParty(quotation, acceptance),
    },
    now,
  );
}

/**
 * Holds the seats and returns the checkout's URL. A repeat for the held option pays the same
 * booking. Returns undefined when the quotation's state, which its page shows, forbids it.
 */
export async function acceptQuotation(
  context: Context,
  quotationId: string,
  acceptance: Acceptance,
): Promise<string | undefined> {
  const { pool, clock } = context;
  const now = clock.now();
  const page = await runInTransaction(pool, async (transaction) => {
    const bookingId = await holdOption(
      context,
      transaction,
      await getQuotationForUpdate(transaction, quotationId, now),
      acceptance,
      now,
    );
    return bookingId ? upsertBookingPage(transaction, bookingId) : undefined;
  });
  if (!page || page.isReplaced) return undefined;

  const booking = await getBookingRow(pool, page.bookingId);
  return startPageCheckout(context, booking, {
    pageToken: page.token,
    expectedAmountPaise: booking.advancePaise,
  });
}

/** Ends a hold without any payment, so that the customer can choose another option. */
export async function releaseQuotedHold(
  { pool, clock }: Context,
  quotationId: string,
): Promise<void> {
  const now = clock.now();
  await runInTransaction(pool, async (transaction) => {
    const quotation = await getQuotationForUpdate(
      transaction,
      quotationId,
      now,
    );
    if (quotation.status !== 'held' || !quotation.bookingId) return;
    const booking = await getBookingRow(transaction, quotation.bookingId);
    const page = await upsertBookingPage(transaction, booking.id);
    if (booking.paidPaise > 0 || page.isReplaced) return;

    await updateHoldEnd(transaction, booking.id, now);
    await expireEndedHold(transaction, booking.id, now);
    await publishEnquiryChange(transaction, quotation);
  });
}
