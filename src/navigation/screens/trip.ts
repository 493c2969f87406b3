import type { TripParams } from '../params/trip';
import type { ScreenDefinitions } from '../routes';

export const tripScreens: Partial<ScreenDefinitions<TripParams>> = {};
