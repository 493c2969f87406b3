export type TripKey =
  | { bookingId: string; departureId?: undefined }
  | { departureId: string; bookingId?: undefined };

export type TripParams = {
  Reservations: TripKey;
  Suppliers: undefined;
  DriverEditor: { driverId?: string };
  Voucher: { bookingId: string };
  Checklist: { bookingId: string };
  Advisories: undefined;
  Advisory: { advisoryId: string };
  DaySubstitution: { advisoryId: string };
  StaffChecklist: { bookingId: string };
  AdvisoryEditor: { advisoryId: string } | undefined;
  DepartureVoucherEditor: { departureId: string };
  BookingVoucherEditor: { bookingId: string };
};
