import { TravelPackageScreen } from '../../screens/package/TravelPackageScreen';
import type { DiscoveryParams } from '../params/discovery';
import type { ScreenDefinitions } from '../routes';

export const discoveryScreens: ScreenDefinitions<DiscoveryParams> = {
  Package: {
    component: TravelPackageScreen,
    access: 'public',
    path: 'packages/:packageId',
  },
};
