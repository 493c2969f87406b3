import type { Context, Session } from '../../context.ts';
import type { AddOnChoice } from '../../shared/rateCard.ts';
import { assertChangeable } from '../bookings/status/changeRules.ts';
import { findDeparture } from '../catalogue/departures/departureQueries.ts';
import { assertSeatsAvailable } from '../catalogue/departures/seats.ts';
import { attachImages } from '../media/images.ts';
import { planAddedAddOns } from './addAddOns.ts';
import { assertCanGrantCredit } from './assertions.ts';
import {
  getChangeRow,
  calculateVersion,
  buildSelection,
  buildChangeSource,
} from './changeSource.ts';
import { planChange } from './planChange.ts';
import type { ChangeOptions, PriceChange, ChangePreview } from './schemas.ts';

export async function getChangeOptions(
  { pool, config }: Context,
  session: Session,
  bookingId: string,
): Promise<ChangeOptions> {
  const row = await getChangeRow(pool, session, bookingId);
  const { rateCard } = row;
  return {
    ...row,
    version: calculateVersion(row),
    freeUnderAge: rateCard.freeUnderAge,
    discountPercent: rateCard.discountPercent,
    tiers: rateCard.tiers.map((tier) => ({
      partyPrices: [],
      extraBedPaise: null,
      childWithoutBedPaise: null,
      singleSupplementPaise: null,
      ...tier,
      stays: attachImages(config, tier.stays ?? []),
    })),
    addOns: attachImages(config, rateCard.addOns),
    selection: buildSelection(row),
  };
}

export async function previewChange(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  change: PriceChange,
): Promise<ChangePreview> {
  assertCanGrantCredit(session, change);
  const now = clock.now();
  const row = await getChangeRow(pool, session, bookingId);
  assertChangeable(row, now);
  const plan = planChange(buildChangeSource(row, now), change);

  const addedCount = plan.selection.travellers - row.travellers;
  const departure =
    addedCount > 0 && (await findDeparture(pool, row.departureId, now));
  if (departure) assertSeatsAvailable(departure, addedCount);
  return plan;
}

export async function previewAddOns(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  addOns: AddOnChoice[],
): Promise<ChangePreview> {
  return planAddedAddOns(
    await getChangeRow(pool, session, bookingId),
    addOns,
    clock.now(),
  );
}
