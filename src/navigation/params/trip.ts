export type TripParams = {
  TripPass: { bookingId: string };
  Checklist: { bookingId: string };
  Advisories: undefined;
  DepartureVoucherEditor: { departureId: string };
  BookingVoucherEditor: { bookingId: string };
};
