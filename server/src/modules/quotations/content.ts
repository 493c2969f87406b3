import type { BookingLine } from '../../shared/bookingLines.ts';
import type { RateCard, Selection, Stay } from '../../shared/rateCard.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { QuotedTrip } from '../bookings/creation/insertBooking.ts';
import type { PackageRow } from '../catalogue/packages/packageQueries.ts';
import type { AgreedTerms } from '../catalogue/pricing.ts';
import type { QuotationOption } from './schemas.ts';

export interface PricedOption extends Pick<
  QuotationOption,
  | 'tierId'
  | 'tierName'
  | 'hasOwnStays'
  | 'addOns'
  | 'adjustments'
  | 'totalPaise'
> {
  stays: Stay[];
  lines: BookingLine[];
}

/** The column `quotations.content`: the offer as sent, which no package edit changes. */
export interface QuotationContent
  extends
    AgreedTerms,
    Omit<QuotedTrip, 'enquiryId' | 'stays'>,
    Pick<Selection, 'roomCount' | 'children'>,
    Pick<
      PackageRow,
      | 'coverImageId'
      | 'meals'
      | 'transport'
      | 'minAge'
      | 'maxAge'
      | 'refundPolicy'
    > {
  travellers: number;
  rateCard: RateCard;
  options: PricedOption[];
  hasOwnInclusions: boolean;
  note: string;
}

/** The columns that a revision replaces. */
export interface QuotationValues {
  packageId: string;
  /** Null for a private trip, whose departure is stored on acceptance. */
  departureId: string | null;
  startDate: CalendarDate;
  validUntil: CalendarDate;
  content: QuotationContent;
}
