import type { PaymentRequest } from '../../services/api/generatedApi';

export type BookingParams = {
  BookingForm: { packageId: string; departureId?: string; travellers?: number };
  PaymentOptions: { bookingId: string };
  Checkout: PaymentRequest;
  Split: { bookingId: string };
  Tracker: { bookingId: string };
};
