import { MAX_TRAVELLERS } from '../../components/booking/TravellerFields';
import { MapScreen } from '../../screens/map/MapScreen';
import { TravelPackageScreen } from '../../screens/package/TravelPackageScreen';
import { ReelsScreen } from '../../screens/reels/ReelsScreen';
import { WishlistScreen } from '../../screens/wishlist/WishlistScreen';
import type { DiscoveryParams } from '../../routes/discovery';
import type { ScreenDefinitions } from '../../routes/screenProps';

function parseTravellerCount(text: string): number | undefined {
  const count = Number(text);
  const isValid =
    Number.isInteger(count) && count >= 1 && count <= MAX_TRAVELLERS;
  return isValid ? count : undefined;
}

export const discoveryScreens: ScreenDefinitions<DiscoveryParams> = {
  Package: {
    component: TravelPackageScreen,
    access: 'public',
    path: 'packages/:packageId',
    webPath: 'trips/:packageId',
    parse: { travellerCount: parseTravellerCount },
  },
  Map: { component: MapScreen, access: 'public' },
  Reels: { component: ReelsScreen, access: 'public' },
  Wishlist: { component: WishlistScreen, access: 'public' },
};
