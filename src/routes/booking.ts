import type {
  AddOnChoice,
  Child,
  PaymentRequest,
} from '../services/api/generatedApi';
import { CalendarDate } from '../utils/dates';

export type BookingParams = {
  BookingForm: {
    packageId: string;
    departureId?: string;
    /** For a private trip, in place of `departureId`. */
    startDate?: CalendarDate;
    /** Without a date, the calendar opens at the month of this one. */
    minStartDate?: CalendarDate;
    tierId?: string;
    roomCount?: number;
    children?: Child[];
    addOns?: AddOnChoice[];
    travellers?: number;
    /** The price per person when Book was tapped, which can be before a sign-in. */
    shownPricePaise?: number;
  };
  PaymentOptions: { bookingId: string; partPaise?: number };
  Checkout: PaymentRequest;
  Split: { bookingId: string };
  Tracker: { bookingId: string };
};
