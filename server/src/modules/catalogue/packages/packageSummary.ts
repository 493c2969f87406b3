import type { Config } from '../../../config.ts';
import { buildOptionalImage } from '../../media/images.ts';
import type { PackageSummaryRow } from './packageQueries.ts';
import { calculateCurrentPrice } from '../pricing.ts';
import type { PackageSummary } from '../schemas.ts';

function buildActiveDeal(row: PackageSummaryRow): PackageSummary['deal'] {
  if (row.discountPct === null || row.dealEndsAt === null) return null;
  return {
    discountPct: row.discountPct,
    endsAt: row.dealEndsAt,
    pricePerPersonPaise: calculateCurrentPrice(row),
  };
}

export function buildPackageSummary(
  config: Config,
  row: PackageSummaryRow,
): PackageSummary {
  // Spreading `row` is slower, and would copy its other columns too.
  return {
    id: row.id,
    title: row.title,
    category: row.category,
    days: row.days,
    pricePerPersonPaise: row.pricePerPersonPaise,
    destinationIds: row.destinationIds,
    destinationNames: row.destinationNames,
    seatsLeft: row.seatsLeft,
    nextDepartureDate: row.nextDepartureDate,
    availability: row.availability,
    firstOpenDate: row.firstOpenDate,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    featured: row.featured,
    active: row.active,
    deal: buildActiveDeal(row),
    cover: buildOptionalImage(config, row.coverImageId),
    shareUrl: `${config.publicBaseUrl}/trips/${row.id}`,
  };
}
