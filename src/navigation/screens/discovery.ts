import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MapScreen } from '../../screens/map/MapScreen';
import { TravelPackageScreen } from '../../screens/package/TravelPackageScreen';
import { ReelsScreen } from '../../screens/reels/ReelsScreen';
import { WishlistScreen } from '../../screens/wishlist/WishlistScreen';
import type { DiscoveryParams } from '../../routes/discovery';
import type { ScreenDefinitions } from '../../routes/screenProps';
import { MAX_TRAVELLERS } from '../../../server/src/shared/bookingRules';
import { CalendarDate } from '../../utils/dates';

function parseTravellerCount(text: string): number | undefined {
  const count = Number(text);
  const isInRange =
    Number.isInteger(count) && count >= 1 && count <= MAX_TRAVELLERS;
  return isInRange ? count : undefined;
}

function parseDate(text: string): CalendarDate | undefined {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text))
    ? text
    : undefined;
}

export const discoveryScreens: ScreenDefinitions<DiscoveryParams> = {
  Package: {
    component: TravelPackageScreen,
    access: 'public',
    path: 'packages/:packageId',
    webPath: 'trips/:packageId',
    parse: {
      travellerCount: parseTravellerCount,
      startDate: parseDate,
      minStartDate: parseDate,
    },
  },
  Map: { component: MapScreen, access: 'public' },
  Reels: { component: ReelsScreen, access: 'public' },
  Wishlist: { component: WishlistScreen, access: 'public' },
};
