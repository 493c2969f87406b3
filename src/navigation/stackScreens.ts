import type { ScreenDefinition, StackParams } from './routes';
import { bookingScreens } from './screens/booking';
import { discoveryScreens } from './screens/discovery';

// Each area's file checks its components against their own route's props.
export const stackScreens = Object.entries({
  ...discoveryScreens,
  ...bookingScreens,
}) as [keyof StackParams, ScreenDefinition<object>][];
