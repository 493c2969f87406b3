import { range, sumBy } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { addCalendarDays, toIndiaDate } from '../../utils/calendarDates.ts';
import { listUpcomingDepartures } from './departureQueries.ts';
import { buildScheduledDeparture } from './listSchedule.ts';
import type { TodaySummary } from './schemas.ts';
import { getOpenTotals, sumPaymentsByDay } from './todayQueries.ts';
import { listUnmatchedCaptures } from '../payments/settlement/unmatchedCaptures.ts';
import { sumSupplierBalances } from '../margins/balanceQueries.ts';
import { countUnreadyTrips } from './daySheet/queries.ts';
import { listFailingServices } from './alerts.ts';

const CHART_DAYS = 7;

export async function getTodaySummary(
  { pool, config, clock }: Context,
  { isManager }: Session,
): Promise<TodaySummary> {
  const today = toIndiaDate(clock.now());
  const chartDates = range(CHART_DAYS).map((daysAgo) =>
    addCalendarDays(today, -daysAgo),
  );
  const [
    collectedByDay,
    openTotals,
    departures,
    noDriverCount,
    unconfirmedStayCount,
    outdatedTripCount,
    supplierOwedPaise,
    failingServices,
    unmatchedCaptures,
  ] = await Promise.all([
    sumPaymentsByDay(pool, chartDates),
    getOpenTotals(pool, today),
    listUpcomingDepartures(pool, today),
    countUnreadyTrips(pool, 'driver', today),
    countUnreadyTrips(pool, 'stay', today),
    countUnreadyTrips(pool, 'review', today),
    isManager ? sumSupplierBalances(pool) : undefined,
    listFailingServices(pool),
    listUnmatchedCaptures(pool),
  ]);
  return {
    ...openTotals,
    noDriverCount,
    unconfirmedStayCount,
    outdatedTripCount,
    supplierOwedPaise,
    failingServices,
    unmatchedCaptures,
    date: today,
    collectedByDay,
    collectedPaise: sumBy(collectedByDay, (day) => day.amountPaise),
    leavingSoon: departures.map((row) => buildScheduledDeparture(config, row)),
  };
}
