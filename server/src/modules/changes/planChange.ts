import { isEqual } from 'es-toolkit';
import { InvalidInputError, ConflictError } from '../../http/errors.ts';
import { MAX_AMOUNT_PAISE } from '../../http/inputSchemas.ts';
import { buildLine, type BookingLine } from '../../shared/bookingLines.ts';
import { calculateBookingLines } from '../../shared/calculateBookingLines.ts';
import type {
  Selection,
  RateCard,
  SelectionRequest,
} from '../../shared/rateCard.ts';
import { sumAmounts, formatRupees } from '../../shared/rupees.ts';
import { countGuests, resolveSelection } from '../../shared/selection.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import { ceilPercentToRupee } from '../../utils/money.ts';
import type { BookingRow } from '../bookings/queries.ts';
import {
  type PaymentSchedule,
  calculateStandardAdvance,
} from '../catalogue/pricing.ts';
import { MIN_CHARGE_PAISE } from '../payments/paymentRules.ts';
import { diffLines } from './diffLines.ts';
import type { ChangePreview, PriceChange } from './schemas.ts';
import { findSelectionErrors } from '../bookings/creation/findSelectionErrors.ts';

export interface PartySelection extends Selection {
  travellers: number;
}

export interface ChangeSource {
  booking: Pick<
    BookingRow,
    | 'status'
    | 'totalPaise'
    | 'advancePaise'
    | 'paidPaise'
    | 'duePaise'
    | 'balanceDueDate'
    | 'agreedAdvancePaise'
  >;
  rateCard: RateCard;
  /** The start date at the sale, which selects the seasons. Rescheduling does not change it. */
  pricedStartDate: CalendarDate;
  selection: PartySelection;
  /** Today's cancellation fee. */
  feePercent: number;
  today: CalendarDate;
}

export interface ChangePlan extends ChangePreview, PaymentSchedule {
  selection: PartySelection;
}

/** An absent field keeps its stored value, clamped to the limits of the new party. */
function mergeSelection(
  { rateCard, selection }: ChangeSource,
  change: PriceChange,
): SelectionRequest {
  const { travellers = selection.travellers, children = selection.children } =
    change;
  const hasSameBeds =
    countGuests(rateCard, { travellers, children }) ===
    countGuests(rateCard, selection);
  return {
    travellers,
    children,
    tierId: change.tierId ?? selection.tierId,
    roomCount:
      change.roomCount ?? (hasSameBeds ? selection.roomCount : undefined),
    addOns:
      change.addOns ??
      selection.addOns.map((choice) => ({
        ...choice,
        quantity: Math.min(choice.quantity, travellers),
      })),
  };
}

function priceRequest(
  { rateCard, pricedStartDate }: ChangeSource,
  request: SelectionRequest,
): BookingLine[] {
  return calculateBookingLines(rateCard, {
    ...request,
    startDate: pricedStartDate,
  });
}

function resolveNewSelection(
  source: ChangeSource,
  change: PriceChange,
): PartySelection {
  const request = mergeSelection(source, change);
  // Erasure clears the children's ages, after which the stored selection can be invalid.
  if (isEqual(request, source.selection)) return source.selection;

  const errors = findSelectionErrors(source.rateCard, request);
  if (Object.keys(errors).length > 0) throw new InvalidInputError(errors);
  return {
    ...resolveSelection(source.rateCard, request),
    travellers: request.travellers,
  };
}

/**
 * Applies `feePercent` to the reduction caused by the removed travellers only, ignoring
 * other changes.
 */
function calculateRemovalFee(
  source: ChangeSource,
  { travellers, children, roomCount }: PartySelection,
): number {
  if (travellers >= source.selection.travellers) return 0;
  const smallerParty = mergeSelection(source, {
    travellers,
    children,
    roomCount,
  });
  const reductionPaise = Math.max(
    0,
    sumAmounts(priceRequest(source, source.selection)) -
      sumAmounts(priceRequest(source, smallerParty)),
  );
  return Math.min(
    reductionPaise,
    ceilPercentToRupee(reductionPaise, source.feePercent),
  );
}

function assertTotalInRange(
  { status, totalPaise: oldTotalPaise }: ChangeSource['booking'],
  totalPaise: number,
): void {
  if (totalPaise > MAX_AMOUNT_PAISE && totalPaise > oldTotalPaise) {
    throw new ConflictError(
      'total_out_of_range',
      `A booking's total can be ${formatRupees(MAX_AMOUNT_PAISE)} at most.`,
    );
  }
  const hasStarted = status === 'on_trip' || status === 'completed';
  if (totalPaise >= Math.min(oldTotalPaise, hasStarted ? 0 : MIN_CHARGE_PAISE))
    return;
  throw new ConflictError(
    'total_out_of_range',
    hasStarted
      ? `This takes off more than the total of ${formatRupees(oldTotalPaise)}.`
      : `This would leave a total of ${formatRupees(totalPaise)}. To return everything, cancel the booking.`,
  );
}

/** Recalculates an unpaid advance from the new total. A paid advance does not rise. */
function planAdvance({ booking }: ChangeSource, totalPaise: number): number {
  const { status, advancePaise, agreedAdvancePaise, paidPaise } = booking;
  if (status !== 'pending_payment') {
    // When the advance was the whole total, a remainder under ₹1 can have been waived.
    return Math.min(
      advancePaise,
      totalPaise,
      booking.duePaise === 0 ? paidPaise : advancePaise,
    );
  }
  const isDueAtOnce = advancePaise === booking.totalPaise;
  const standardPaise = isDueAtOnce
    ? totalPaise
    : calculateStandardAdvance(totalPaise);
  return Math.min(agreedAdvancePaise ?? standardPaise, totalPaise);
}

/**
 * Prices a change as the difference between the old and the new selection on the booking's own
 * rate card, so earlier charges, credits and an agreed price stay. The preview and the write
 * both use this plan.
 */
export function planChange(
  source: ChangeSource,
  change: PriceChange,
): ChangePlan {
  const { booking, feePercent, today } = source;
  const { adjustments = [], waiveFee = false } = change;
  const selection = resolveNewSelection(source, change);
  const feePaise = calculateRemovalFee(source, selection);
  const lines = [
    ...diffLines(
      priceRequest(source, source.selection),
      priceRequest(source, selection),
    ),
    ...(feePaise > 0 && !waiveFee
      ? [
          buildLine(
            'cancellation_fee',
            `Cancellation fee, ${feePercent}%`,
            feePaise,
          ),
        ]
      : []),
    ...adjustments.map(({ description, amountPaise }) =>
      buildLine(
        amountPaise > 0 ? 'charge' : 'credit',
        description,
        amountPaise,
      ),
    ),
  ];
  const totalPaise = booking.totalPaise + sumAmounts(lines);
  assertTotalInRange(booking, totalPaise);

  const unpaidPaise = totalPaise - booking.paidPaise;
  const duePaise = unpaidPaise < MIN_CHARGE_PAISE ? 0 : unpaidPaise;
  // A charge on a fully paid booking gets a new due date; the stored one can be in the past.
  const isNewlyDue =
    booking.duePaise === 0 && duePaise > 0 && booking.balanceDueDate < today;
  return {
    selection,
    lines,
    previousTotalPaise: booking.totalPaise,
    totalPaise,
    paidPaise: booking.paidPaise,
    duePaise,
    refundPaise: Math.max(0, -unpaidPaise),
    feePercent,
    feePaise,
    advancePaise: planAdvance(source, totalPaise),
    balanceDueDate: isNewlyDue ? today : booking.balanceDueDate,
  };
}
