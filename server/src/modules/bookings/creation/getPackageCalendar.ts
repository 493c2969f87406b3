import { uniq } from 'es-toolkit';
import {
  queryOptionalRow,
  sql,
  type Database,
} from '../../../database/query.ts';
import type { Context } from '../../../context.ts';
import { NotFoundError, ConflictError } from '../../../http/errors.ts';
import type { BookingLine } from '../../../shared/bookingLines.ts';
import { sumAmounts } from '../../../shared/rupees.ts';
import { packageAvailability } from '../../catalogue/departures/availabilityQueries.ts';
import type { PackageAvailability } from '../../catalogue/departures/availabilitySchemas.ts';
import { getCalendarMonth } from '../../catalogue/departures/calendarMonth.ts';
import { buildActiveDealJoin } from '../../catalogue/departures/departureQueries.ts';
import {
  type SaleContext,
  getSaleWindow,
} from '../../catalogue/departures/saleWindow.ts';
import {
  type RateCardRow,
  buildRateCardColumns,
} from '../../catalogue/rateCards/rateCardQueries.ts';
import type { CalendarRequest, PackageCalendar } from './calendarSchemas.ts';
import { priceSelection } from './priceSelection.ts';

interface CalendarTerms extends RateCardRow {
  availability: PackageAvailability | null;
}

function findCalendarTerms(
  database: Database,
  packageId: string,
  now: Date,
): Promise<CalendarTerms | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${buildRateCardColumns(now)}, ${packageAvailability} AS availability
      FROM packages ${buildActiveDealJoin(now)}
      WHERE packages.id = ${packageId} AND packages.active`,
  );
}

function listSeasonNames(lines: BookingLine[]): string[] {
  return lines
    .filter(({ kind }) => kind === 'season')
    .map(({ description }) => description);
}

export async function getPackageCalendar(
  { pool, clock }: Context,
  packageId: string,
  { month, ...request }: CalendarRequest,
  { isStaff }: Pick<SaleContext, 'isStaff'>,
): Promise<PackageCalendar> {
  const now = clock.now();
  const terms = await findCalendarTerms(pool, packageId, now);
  if (!terms) throw new NotFoundError('notFound.trip');
  const saleWindow = getSaleWindow(terms.availability, { isStaff, now });
  if (!saleWindow)
    throw new ConflictError('sales_closed', (t) => t('bookings.noDates'));

  const calendar = await getCalendarMonth(pool, packageId, saleWindow, month);
  const days = calendar.days.map((day) => {
    const { lines } = priceSelection(terms, {
      ...request,
      startDate: day.date,
    });
    return {
      ...day,
      totalPaise: sumAmounts(lines),
      seasonNames: listSeasonNames(lines),
    };
  });
  return {
    ...calendar,
    seasonNames: uniq(days.flatMap(({ seasonNames }) => seasonNames)),
    days: days.map((day) => ({
      ...day,
      hasSurcharge: day.seasonNames.length > 0,
    })),
  };
}
