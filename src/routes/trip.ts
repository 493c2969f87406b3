export type TripParams = {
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
