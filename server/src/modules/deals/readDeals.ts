import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { toPage, type Page } from '../../http/pagination.ts';
import { calculateCurrentPrice } from '../catalogue/pricing.ts';
import { buildOptionalImage } from '../media/images.ts';
import { findDeal, listDealRows, type DealRow } from './queries.ts';
import type { DealListQuery, FlashDeal } from './schemas.ts';

function buildDeal(config: Config, row: DealRow): FlashDeal {
  return {
    ...row,
    cover: buildOptionalImage(config, row.coverImageId),
    dealPricePerPersonPaise: calculateCurrentPrice(row),
  };
}

export async function getDeal(
  { pool, clock, config }: Context,
  dealId: string,
): Promise<FlashDeal> {
  const row = await findDeal(pool, dealId, clock.now());
  if (!row) throw new NotFoundError('notFound.deal');
  return buildDeal(config, row);
}

export async function listDeals(
  { pool, clock, config }: Context,
  query: DealListQuery,
): Promise<Page<FlashDeal>> {
  const rows = await listDealRows(pool, query, clock.now());
  const deals = rows.map((row) => buildDeal(config, row));
  return toPage(deals, ({ endsAt, id }) => ({ endsAt, id }));
}
