import type { StaffBookingParams } from '../params/staffBooking';
import type { ScreenDefinitions } from '../routes';

export const staffBookingScreens: Partial<
  ScreenDefinitions<StaffBookingParams>
> = {};
