import type { BookingFilter, TripNeed } from '../services/api/generatedApi';

export type StaffTabParams = {
  Today: undefined;
  Bookings: { filter?: BookingFilter } | undefined;
  Catalogue: undefined;
  Inbox: { section?: 'chats' | 'enquiries' } | undefined;
  More: undefined;
};

export type StaffBookingParams = {
  StaffBooking: { bookingId: string };
  /** `sheet` is open from the start. */
  ChangeBooking: { bookingId: string; sheet?: 'days' };
  NewStaffBooking: { departureId?: string } | undefined;
  Schedule: undefined;
  Manifest: { departureId: string };
  DaySheet: { date?: string } | undefined;
  UnreadyTrips: { need: TripNeed };
  Margins: undefined;
  SupplierBalances: undefined;
  UnpaidReservations: { supplierId: string; supplierName: string };
  Alerts: undefined;
  Refunds: undefined;
};
