import { getEndpointDefinition } from '../../services/api/endpointDefinitions';
import type { api } from '../../services/api/generatedApi';

/**
 * Each scope is one AsyncStorage entry with its own limit, so browsing cannot evict a
 * booking. Android cannot read an entry over 2 MB, and stores 6 MB in all.
 * A private scope is cleared when the session ends.
 */
export const CACHED_SCOPES = {
  savedCatalogue: { maxBytes: 800_000, isPrivate: false },
  savedPackages: { maxBytes: 1_500_000, isPrivate: false },
  // Reviews carry the user's own votes and bookings.
  savedReviews: { maxBytes: 300_000, isPrivate: true },
  savedAccount: { maxBytes: 1_500_000, isPrivate: true },
  savedDaySheets: { maxBytes: 800_000, isPrivate: true },
};

export type CachedScope = keyof typeof CACHED_SCOPES;

interface OfflineRule {
  scope: CachedScope;
  /** A query with any other argument, such as a search text, is not cached. */
  argumentNames?: string[];
}

const OFFLINE_RULES: Record<string, OfflineRule> = {
  getOperator: { scope: 'savedCatalogue' },
  listCategories: { scope: 'savedCatalogue' },
  listDestinations: { scope: 'savedCatalogue' },
  listWeather: { scope: 'savedCatalogue' },
  listAdvisories: { scope: 'savedCatalogue' },
  listReels: { scope: 'savedCatalogue' },
  listPackages: {
    scope: 'savedCatalogue',
    argumentNames: [
      'category',
      'destinationId',
      'featured',
      'dealOnly',
      'cursor',
    ],
  },
  getPackage: { scope: 'savedPackages', argumentNames: ['id'] },
  getReviewSummary: { scope: 'savedReviews', argumentNames: ['id'] },
  listReviews: { scope: 'savedReviews', argumentNames: ['id'] },
  getMe: { scope: 'savedAccount' },
  getChatSummary: { scope: 'savedAccount' },
  listBookings: { scope: 'savedAccount', argumentNames: ['cursor'] },
  getBooking: { scope: 'savedAccount', argumentNames: ['id'] },
  getBookingAdvisories: { scope: 'savedAccount', argumentNames: ['id'] },
  getBookingReview: { scope: 'savedAccount', argumentNames: ['id'] },
  listVouchers: { scope: 'savedAccount' },
  listChecklists: { scope: 'savedAccount' },
  listWaitlistEntries: { scope: 'savedAccount' },
  listWishlist: { scope: 'savedAccount' },
  getRewards: { scope: 'savedAccount' },
  listWalletEntries: { scope: 'savedAccount' },
  listCheckIns: { scope: 'savedAccount', argumentNames: ['dateInMonth'] },
  getDaySheet: { scope: 'savedDaySheets', argumentNames: ['date'] },
} satisfies Partial<Record<keyof typeof api.endpoints, OfflineRule>>;

/** Returns the scope and key of a query's cached response; undefined outside the offline set. */
export function getCachedLocation(
  endpointName: string,
  args: unknown,
): { scope: CachedScope; key: string } | undefined {
  const rule = OFFLINE_RULES[endpointName];
  const entries = Object.entries(args ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  if (!rule || entries.some(([name]) => !rule.argumentNames?.includes(name)))
    return undefined;
  return {
    scope: rule.scope,
    key: `${endpointName}${JSON.stringify(entries.sort())}`,
  };
}

// The generator has no option for this. With a `location`, the base query sends the
// cached response's ETag and saves the new response.
for (const endpointName of Object.keys(OFFLINE_RULES)) {
  const definition = getEndpointDefinition(endpointName);
  const buildRequest = definition.query;
  definition.query = (args) => ({
    ...buildRequest(args),
    location: getCachedLocation(endpointName, args),
  });
}
