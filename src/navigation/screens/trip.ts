import { ChecklistScreen } from '../../screens/checklist/ChecklistScreen';
import { AdvisoriesScreen } from '../../screens/staffAdvisories/AdvisoriesScreen';
import { AdvisoryEditorScreen } from '../../screens/staffAdvisories/AdvisoryEditorScreen';
import { AdvisoryScreen } from '../../screens/staffAdvisories/AdvisoryScreen';
import { BookingVoucherEditorScreen } from '../../screens/staffVouchers/BookingVoucherEditorScreen';
import { DepartureVoucherEditorScreen } from '../../screens/staffVouchers/DepartureVoucherEditorScreen';
import { TripPassScreen } from '../../screens/tripPass/TripPassScreen';
import type { TripParams } from '../params/trip';
import type { ScreenDefinitions } from '../routes';

export const tripScreens: ScreenDefinitions<TripParams> = {
  TripPass: {
    component: TripPassScreen,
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
