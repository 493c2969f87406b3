import type { api } from '../../services/api/generatedApi';

/** `savedAccount` is cleared when the session ends; `savedCatalogue` is public. */
export type SavedScope = 'savedCatalogue' | 'savedAccount';

interface OfflineRule {
  scope: SavedScope;
  /** A query with any other argument, such as a search text, is not saved. */
  argumentNames?: string[];
}

const OFFLINE_RULES: Record<string, OfflineRule> = {
  getOperator: { scope: 'savedCatalogue' },
  listCategories: { scope: 'savedCatalogue' },
  listDestinations: { scope: 'savedCatalogue' },
  listPackages: { scope: 'savedCatalogue', argumentNames: ['category'] },
  getPackage: { scope: 'savedCatalogue', argumentNames: ['id'] },
  listBookings: { scope: 'savedAccount' },
  getBooking: { scope: 'savedAccount', argumentNames: ['id'] },
  getRewards: { scope: 'savedAccount' },
} satisfies Partial<Record<keyof typeof api.endpoints, OfflineRule>>;

export interface SavedLocation {
  scope: SavedScope;
  key: string;
}

/** Where a query's response is saved; undefined outside the offline set. */
export function getSavedLocation(
  endpointName: string,
  args: unknown,
): SavedLocation | undefined {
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
