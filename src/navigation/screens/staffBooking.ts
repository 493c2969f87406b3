import { StaffBookingScreen } from '../../screens/staffBookings/StaffBookingScreen';
import { ManifestScreen } from '../../screens/staffManifest/ManifestScreen';
import { PhoneBookingScreen } from '../../screens/staffPhoneBooking/PhoneBookingScreen';
import { RefundQueueScreen } from '../../screens/staffRefunds/RefundQueueScreen';
import { AlertsScreen } from '../../screens/staffToday/AlertsScreen';
import { ScheduleScreen } from '../../screens/staffToday/ScheduleScreen';
import type { StaffBookingParams } from '../params/staffBooking';
import type { ScreenDefinitions } from '../routes';

export const staffBookingScreens: ScreenDefinitions<StaffBookingParams> = {
  StaffBooking: {
    component: StaffBookingScreen,
    access: 'staff',
    path: 'staff/bookings/:bookingId',
  },
  PhoneBooking: { component: PhoneBookingScreen, access: 'staff' },
  Schedule: { component: ScheduleScreen, access: 'staff' },
  Manifest: { component: ManifestScreen, access: 'staff' },
  Alerts: { component: AlertsScreen, access: 'staff', path: 'staff/alerts' },
  Refunds: {
    component: RefundQueueScreen,
    access: 'staff',
    path: 'staff/refunds',
  },
};
