import { DEFAULT_TIER_NAME } from '../../server/src/shared/rateCardRules';
import type {
  PackageSummary,
  TravelPackage,
} from '../services/api/generatedApi';

/** The rate card of a package with one price. Its tier has the package's id, as in the server's migration. */
export function buildPlainRateCard({
  id,
  pricePerPersonPaise,
}: Pick<PackageSummary, 'id' | 'pricePerPersonPaise'>): Pick<
  TravelPackage,
  'tiers' | 'addOns' | 'seasons' | 'freeUnderAge' | 'meals' | 'transport'
> {
  const tier = {
    id,
    name: DEFAULT_TIER_NAME,
    pricePerPersonPaise,
    partyPrices: [],
    extraBedPaise: null,
    childWithoutBedPaise: null,
    singleSupplementPaise: null,
    stays: [],
  };
  return {
    tiers: [tier],
    addOns: [],
    seasons: [],
    freeUnderAge: null,
    meals: null,
    transport: null,
  };
}
