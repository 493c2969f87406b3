import { TravelPackageScreen } from '../../screens/package/TravelPackageScreen';
import { WishlistScreen } from '../../screens/wishlist/WishlistScreen';
import type { DiscoveryParams } from '../params/discovery';
import type { ScreenDefinitions } from '../routes';

export const discoveryScreens: ScreenDefinitions<DiscoveryParams> = {
  Package: {
    component: TravelPackageScreen,
    access: 'public',
    path: 'packages/:packageId',
  },
  Wishlist: { component: WishlistScreen, access: 'public' },
};
