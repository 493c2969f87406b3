import type { Context } from '../../../context.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { NotFoundError } from '../../../http/errors.ts';
import {
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import {
  attachImages,
  buildOptionalImage,
  buildStoredImage,
} from '../../media/images.ts';
import { listRefundWindows } from '../../operator/refundWindows.ts';
import { listDeparturesOnSale } from '../departures/departureQueries.ts';
import {
  findPackage,
  findPackageForUpdate,
  type PackageRow,
} from './packageQueries.ts';
import { buildPackageSummary } from './packageSummary.ts';
import { calculatePaymentSchedule } from '../pricing.ts';
import type { Departure, TravelPackage } from '../schemas.ts';
import { calculateBookingLines } from '../../../shared/calculateBookingLines.ts';
import { sumAmounts } from '../../../shared/rupees.ts';
import { BEDS_PER_ROOM } from '../../../shared/selection.ts';

export async function getPackage(
  { pool, clock, config }: Context,
  packageId: string,
): Promise<TravelPackage> {
  const now = clock.now();
  const [row, departures] = await Promise.all([
    findPackage(pool, packageId, now),
    listDeparturesOnSale(pool, packageId, now),
  ]);
  if (!row) throw new NotFoundError('notFound.trip');

  const today = toIndiaDate(now);
  const pictures = row.imageIds.map((imageId) =>
    buildStoredImage(config, imageId),
  );
  return {
    ...row,
    ...buildPackageSummary(config, row),
    ...row.rateCard,
    tiers: row.rateCard.tiers.map((tier) => ({
      ...tier,
      stays: attachImages(config, tier.stays),
    })),
    addOns: attachImages(config, row.rateCard.addOns),
    pictures,
    images: pictures.map((picture) => picture.fullUrl),
    itinerary: row.itinerary.map((day) => ({
      ...day,
      picture: buildOptionalImage(config, day.imageId),
    })),
    departures: departures.map((departure) =>
      buildDepartureOffer(row, departure, today),
    ),
  };
}

export async function getActivePackage(
  context: Context,
  packageId: string,
): Promise<TravelPackage> {
  const travelPackage = await getPackage(context, packageId);
  if (!travelPackage.active) throw new NotFoundError('notFound.trip');
  return travelPackage;
}

export async function getPackageForUpdate(
  transaction: Transaction,
  packageId: string,
): Promise<{ days: number }> {
  const row = await findPackageForUpdate(transaction, packageId);
  if (!row) throw new NotFoundError('notFound.package');
  return row;
}

function buildDepartureOffer(
  row: PackageRow,
  departure: Departure,
  today: CalendarDate,
): TravelPackage['departures'][number] {
  const { startDate } = departure;
  const lines = calculateBookingLines(row.rateCard, {
    startDate,
    travellers: BEDS_PER_ROOM,
  });
  const totalPaise = Math.round(sumAmounts(lines) / BEDS_PER_ROOM);
  const { advancePaise } = calculatePaymentSchedule(
    totalPaise,
    startDate,
    today,
  );
  const [currentWindow] = listRefundWindows(
    { refundPolicy: row.refundPolicy, startDate, totalPaise, advancePaise },
    today,
  );
  return {
    ...departure,
    advancePerPersonPaise: advancePaise,
    freeCancellationUntil:
      currentWindow?.feePct === 0
        ? (currentWindow.lastDate ?? startDate)
        : null,
  };
}
