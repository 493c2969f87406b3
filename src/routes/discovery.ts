import type { ListPackagesApiArg } from '../services/api/generatedApi';
import type { CalendarDate } from '../utils/dates';

export type TravellerTabParams = {
  Home: undefined;
  /** The params are the whole search, so navigating with new ones replaces it. */
  Explore: (ListPackagesApiArg & { shouldFocusSearch?: boolean }) | undefined;
  Budget: undefined;
  Trips: undefined;
  Profile: undefined;
};

export type DiscoveryParams = {
  Package: {
    packageId: string;
    minStartDate?: CalendarDate;
    departureId?: string;
    startDate?: CalendarDate;
    travellerCount?: number;
  };
  Map: { destinationId?: string } | undefined;
  Reels: { reelId?: string } | undefined;
  Wishlist: undefined;
};
