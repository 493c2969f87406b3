import type { Category } from '../../services/api/generatedApi';

export type TravellerTabParams = {
  Home: undefined;
  Explore: { category?: Category } | undefined;
  Trips: undefined;
  Profile: undefined;
};

export type DiscoveryParams = {
  Package: { packageId: string };
  Wishlist: undefined;
};
