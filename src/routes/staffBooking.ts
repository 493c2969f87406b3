import type { BookingFilter } from '../services/api/generatedApi';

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
  Alerts: undefined;
  Refunds: undefined;
};
