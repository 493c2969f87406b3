import { BookingFormScreen } from '../../screens/booking/BookingFormScreen';
import { CheckoutScreen } from '../../screens/payment/CheckoutScreen';
import { PaymentOptionsScreen } from '../../screens/payment/PaymentOptionsScreen';
import { SplitScreen } from '../../screens/split/SplitScreen';
import { TrackerScreen } from '../../screens/tracker/TrackerScreen';
import type { BookingParams } from '../../routes/booking';
import type { ScreenDefinitions } from '../../routes/screenProps';

export const bookingScreens: ScreenDefinitions<BookingParams> = {
  BookingForm: { component: BookingFormScreen, access: 'user' },
  PaymentOptions: { component: PaymentOptionsScreen, access: 'user' },
  Checkout: { component: CheckoutScreen, access: 'user' },
  Split: { component: SplitScreen, access: 'user' },
  Tracker: {
    component: TrackerScreen,
    access: 'user',
    path: 'bookings/:bookingId',
  },
};
