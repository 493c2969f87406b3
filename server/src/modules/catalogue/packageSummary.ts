import type { Config } from '../../config.ts';
import { buildOptionalPicture } from '../media/pictures.ts';
import type { PackageSummaryRow } from './packageQueries.ts';
import { calculatePrice } from './pricing.ts';
import type { PackageSummary } from './schemas.ts';

function buildActiveDeal(row: PackageSummaryRow): PackageSummary['deal'] {
  if (row.discountPct === null || row.dealEndsAt === null) return null;
  return {
    discountPct: row.discountPct,
    endsAt: row.dealEndsAt,
    pricePerPersonPaise: calculatePrice(row, 1).totalPaise,
  };
}

export function buildPackageSummary(
  config: Config,
  row: PackageSummaryRow,
): PackageSummary {
  return {
    deal: buildActiveDeal(row),
    cover: buildOptionalPicture(config, row.coverImageId),
    shareUrl: `${config.publicBaseUrl}/trips/${row.id}`,
    // Last, because V8 is several times slower to add properties after a spread.
    ...row,
  };
}
