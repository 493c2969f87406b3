import type { PaymentRequest } from '../services/api/generatedApi';

export type BookingParams = {
  BookingForm: {
    packageId: string;
    departureId?: string;
    travellers?: number;
    /** The price per person when Book was tapped, which can be before a sign-in. */
    shownPricePaise?: number;
  };
  PaymentOptions: { bookingId: string };
  Checkout: PaymentRequest;
  Split: { bookingId: string };
  Tracker: { bookingId: string };
};
