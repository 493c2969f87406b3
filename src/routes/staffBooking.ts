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
  NewStaffBooking: { departureId?: string } | undefined;
  Schedule: undefined;
  Manifest: { departureId: string };
  Alerts: undefined;
  Refunds: undefined;
};
