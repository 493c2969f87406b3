export type StaffTabParams = {
  Bookings: undefined;
  More: undefined;
};

export type StaffBookingParams = {
  StaffBooking: { bookingId: string };
  Manifest: { departureId: string };
  Refunds: undefined;
};
