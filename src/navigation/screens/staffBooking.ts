import { StaffBookingScreen } from '../../screens/staff/bookings/StaffBookingScreen';
import { ChangeBookingScreen } from '../../screens/staff/changes/ChangeBookingScreen';
import { DaySheetScreen } from '../../screens/staff/daySheet/DaySheetScreen';
import { UnreadyTripsScreen } from '../../screens/staff/daySheet/UnreadyTripsScreen';
import { ManifestScreen } from '../../screens/staff/manifest/ManifestScreen';
import { MarginsScreen } from '../../screens/staff/margins/MarginsScreen';
import { SupplierBalancesScreen } from '../../screens/staff/margins/SupplierBalancesScreen';
import { UnpaidReservationsScreen } from '../../screens/staff/margins/UnpaidReservationsScreen';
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
  DaySheet: { component: DaySheetScreen, access: 'staff' },
  UnreadyTrips: { component: UnreadyTripsScreen, access: 'staff' },
  Margins: { component: MarginsScreen, access: 'manager' },
  SupplierBalances: { component: SupplierBalancesScreen, access: 'manager' },
  UnpaidReservations: {
    component: UnpaidReservationsScreen,
    access: 'manager',
  },
  Alerts: { component: AlertsScreen, access: 'staff', path: 'staff/alerts' },
  Refunds: {
    component: RefundQueueScreen,
    access: 'staff',
    path: 'staff/refunds',
  },
};
