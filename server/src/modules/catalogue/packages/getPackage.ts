import type { Context } from '../../../context.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { NotFoundError } from '../../../http/errors.ts';
import {
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import { buildOptionalImage, buildStoredImage } from '../../media/images.ts';
import { listRefundWindows } from '../../operator/refundWindows.ts';
import { listDeparturesOnSale } from '../departures/departureQueries.ts';
import {
  findPackage,
  findPackageForUpdate,
  type PackageRow,
} from './packageQueries.ts';
import { buildPackageSummary } from './packageSummary.ts';
import { calculateCurrentPrice, calculatePaymentSchedule } from '../pricing.ts';
import type { Departure, TravelPackage } from '../schemas.ts';

export async function getPackage(
  { pool, clock, config }: Context,
  packageId: string,
): Promise<TravelPackage> {
  const now = clock.now();
  const [row, departures] = await Promise.all([
    findPackage(pool, packageId, now),
    listDeparturesOnSale(pool, packageId, now),
  ]);
  if (!row) throw new NotFoundError('trip');

  const today = toIndiaDate(now);
  const pictures = row.imageIds.map((imageId) =>
    buildStoredImage(config, imageId),
  );
  return {
    ...row,
    ...buildPackageSummary(config, row),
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
  if (!travelPackage.active) throw new NotFoundError('trip');
  return travelPackage;
}

export async function getPackageForUpdate(
  transaction: Transaction,
  packageId: string,
): Promise<{ days: number }> {
  const row = await findPackageForUpdate(transaction, packageId);
  if (!row) throw new NotFoundError('package');
  return row;
}

function buildDepartureOffer(
  row: PackageRow,
  departure: Departure,
  today: CalendarDate,
): TravelPackage['departures'][number] {
  const { startDate } = departure;
  const totalPaise = calculateCurrentPrice(row);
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
