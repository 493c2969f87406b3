import { StaffBookingScreen } from '../../screens/staff/bookings/StaffBookingScreen';
import { ChangeBookingScreen } from '../../screens/staff/changes/ChangeBookingScreen';
import { ManifestScreen } from '../../screens/staff/manifest/ManifestScreen';
import { NewStaffBookingScreen } from '../../screens/staff/newBooking/NewStaffBookingScreen';
import { RefundQueueScreen } from '../../screens/staff/refunds/RefundQueueScreen';
import { AlertsScreen } from '../../screens/staff/today/AlertsScreen';
import { ScheduleScreen } from '../../screens/staff/today/ScheduleScreen';
import type { StaffBookingParams } from '../../routes/staffBooking';
import type { ScreenDefinitions } from '../../routes/screenProps';

export const staffBookingScreens: ScreenDefinitions<StaffBookingParams> = {
  StaffBooking: {
    component: StaffBookingScreen,
    access: 'staff',
    path: 'staff/bookings/:bookingId',
  },
  ChangeBooking: { component: ChangeBookingScreen, access: 'staff' },
  NewStaffBooking: { component: NewStaffBookingScreen, access: 'staff' },
  Schedule: { component: ScheduleScreen, access: 'staff' },
  Manifest: { component: ManifestScreen, access: 'staff' },
  Alerts: { component: AlertsScreen, access: 'staff', path: 'staff/alerts' },
  Refunds: {
    component: RefundQueueScreen,
    access: 'staff',
    path: 'staff/refunds',
  },
};
