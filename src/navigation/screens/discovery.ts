import { MapScreen } from '../../screens/map/MapScreen';
import { TravelPackageScreen } from '../../screens/package/TravelPackageScreen';
import { ReelsScreen } from '../../screens/reels/ReelsScreen';
import { WishlistScreen } from '../../screens/wishlist/WishlistScreen';
import type { DiscoveryParams } from '../params/discovery';
import type { ScreenDefinitions } from '../routes';

export const discoveryScreens: ScreenDefinitions<DiscoveryParams> = {
  Package: {
    component: TravelPackageScreen,
    access: 'public',
    path: 'packages/:packageId',
    webPath: 'trips/:packageId',
  },
  Map: { component: MapScreen, access: 'public' },
  Reels: { component: ReelsScreen, access: 'public' },
  Wishlist: { component: WishlistScreen, access: 'public' },
};
