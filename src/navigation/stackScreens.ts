import type { ScreenDefinition, StackParams } from '../routes/screenProps';
import { accountScreens } from './screens/account';
import { bookingScreens } from './screens/booking';
import { communityScreens } from './screens/community';
import { discoveryScreens } from './screens/discovery';
import { quotationScreens } from './screens/quotations';
import { enquiryScreens } from './screens/enquiries';
import { staffBookingScreens } from './screens/staffBooking';
import { staffCatalogueScreens } from './screens/staffCatalogue';
import { tripScreens } from './screens/trip';

// Each area's file checks its components against their own route's props.
export const stackScreens = Object.entries({
  ...accountScreens,
  ...bookingScreens,
  ...communityScreens,
  ...discoveryScreens,
  ...enquiryScreens,
  ...staffBookingScreens,
  ...staffCatalogueScreens,
  ...quotationScreens,
  ...tripScreens,
}) as [keyof StackParams, ScreenDefinition<object>][];
