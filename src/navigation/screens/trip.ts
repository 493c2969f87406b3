import { ChecklistScreen } from '../../screens/checklist/ChecklistScreen';
import { AdvisoriesScreen } from '../../screens/staff/advisories/AdvisoriesScreen';
import { AdvisoryEditorScreen } from '../../screens/staff/advisories/AdvisoryEditorScreen';
import { AdvisoryScreen } from '../../screens/staff/advisories/AdvisoryScreen';
import { DaySubstitutionScreen } from '../../screens/staff/advisories/DaySubstitutionScreen';
import { StaffChecklistScreen } from '../../screens/staff/checklist/StaffChecklistScreen';
import { ReservationsScreen } from '../../screens/staff/reservations/ReservationsScreen';
import { DriverEditorScreen } from '../../screens/staff/suppliers/DriverEditorScreen';
import { SuppliersScreen } from '../../screens/staff/suppliers/SuppliersScreen';
import { BookingVoucherEditorScreen } from '../../screens/staff/vouchers/BookingVoucherEditorScreen';
import { DepartureVoucherEditorScreen } from '../../screens/staff/vouchers/DepartureVoucherEditorScreen';
import { VoucherScreen } from '../../screens/voucher/VoucherScreen';
import type { TripParams } from '../../routes/trip';
import type { ScreenDefinitions } from '../../routes/screenProps';

export const tripScreens: ScreenDefinitions<TripParams> = {
  Voucher: {
    component: VoucherScreen,
    access: 'user',
    path: 'bookings/:bookingId/pass',
  },
  Checklist: { component: ChecklistScreen, access: 'user' },
  Advisories: {
    component: AdvisoriesScreen,
    access: 'staff',
    path: 'staff/advisories',
  },
  Advisory: { component: AdvisoryScreen, access: 'staff' },
  AdvisoryEditor: { component: AdvisoryEditorScreen, access: 'staff' },
  DaySubstitution: { component: DaySubstitutionScreen, access: 'staff' },
  StaffChecklist: { component: StaffChecklistScreen, access: 'staff' },
  Reservations: {
    component: ReservationsScreen,
    access: 'staff',
    path: 'staff/reservations',
  },
  Suppliers: {
    component: SuppliersScreen,
    access: 'staff',
    path: 'staff/suppliers',
  },
  DriverEditor: { component: DriverEditorScreen, access: 'staff' },
  DepartureVoucherEditor: {
    component: DepartureVoucherEditorScreen,
    access: 'staff',
    path: 'staff/departures/:departureId/pass',
  },
  BookingVoucherEditor: {
    component: BookingVoucherEditorScreen,
    access: 'staff',
    path: 'staff/bookings/:bookingId/pass',
  },
};
