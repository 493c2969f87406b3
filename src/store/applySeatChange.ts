import { MAX_GROUP_TRAVELLERS } from '../../server/src/shared/bookingRules';
import {
  api,
  DayStatus,
  type PackagePage,
  type PackageSeats,
  type PackageSummary,
  type TravelPackage,
  type WaitlistEntry,
} from '../services/api/generatedApi';
import { pagedApi } from '../services/api/pagedApi';
import { patchCache } from './patchCache';
import type { AppStore } from './store';

const { selectCachedArgsForQuery, updateQueryData } = pagedApi.util;

const PACKAGE_LIST_NAMES: string[] = [
  api.endpoints.listPackages.name,
  api.endpoints.listStaffPackages.name,
];

function findDayStatus(
  { anyDate }: PackageSeats,
  date: string | null | undefined,
): DayStatus | undefined {
  return anyDate?.days.find((day) => day.date === date)?.status;
}

function patchFirstOpenDate(
  summary: PackageSummary,
  seats: PackageSeats,
): void {
  if (!seats.anyDate) return;
  const { firstOpenDate } = seats.anyDate;
  // An earlier date than the one shown is outside the dates that were searched for.
  if (firstOpenDate && firstOpenDate < (summary.firstOpenDate ?? '')) return;
  summary.firstOpenDate = firstOpenDate;
}

function patchSummary(summary: PackageSummary, seats: PackageSeats): void {
  if (summary.id !== seats.id) return;
  patchFirstOpenDate(summary, seats);
  const shownDate = summary.nextDepartureDate ?? '';
  const departure = seats.departures.find(
    ({ startDate }) => startDate === shownDate,
  );
  if (departure) summary.seatsLeft = departure.seatsLeft;

  // An earlier date than `shownDate` is outside the dates that were searched for.
  const isEarlierDate =
    seats.nextDepartureDate !== null && seats.nextDepartureDate < shownDate;
  if (summary.seatsLeft > 0 || isEarlierDate) return;
  summary.nextDepartureDate = seats.nextDepartureDate;
  summary.seatsLeft = seats.seatsLeft;
}

function patchDepartures(
  { departures }: TravelPackage,
  seats: PackageSeats,
): void {
  for (const departure of departures)
    Object.assign(
      departure,
      seats.departures.find(({ id }) => id === departure.id),
    );
}

function patchWaitlistEntry(entry: WaitlistEntry, seats: PackageSeats): void {
  if (entry.departureId === null && entry.packageId === seats.id) {
    const status = findDayStatus(seats, entry.startDate);
    if (status) entry.isBookable = entry.isOnSale && status === 'open';
  }
  const departure = seats.departures.find(({ id }) => id === entry.departureId);
  if (!departure) return;
  entry.seatsLeft = departure.seatsLeft;
  entry.isBookable = entry.isOnSale && entry.travellers <= entry.seatsLeft;
}

function patchCalendars(store: AppStore, seats: PackageSeats): void {
  for (const name of ['getCalendar', 'getStaffCalendar'] as const) {
    for (const args of selectCachedArgsForQuery(store.getState(), name)) {
      if (args.id !== seats.id) continue;
      store.dispatch(
        updateQueryData(name, args, ({ days }) => {
          for (const day of days)
            day.status = findDayStatus(seats, day.date) ?? day.status;
        }),
      );
    }
  }
}

function patchPrivateQuotes(store: AppStore, seats: PackageSeats): void {
  for (const name of ['getQuote', 'getStaffQuote'] as const) {
    for (const args of selectCachedArgsForQuery(store.getState(), name)) {
      const status = findDayStatus(seats, args.startDate);
      if (args.packageId !== seats.id || !status) continue;
      store.dispatch(
        updateQueryData(name, args, (quote) => {
          quote.seatsLeft = status === 'open' ? MAX_GROUP_TRAVELLERS : 0;
        }),
      );
    }
  }
}

function patchQueries(store: AppStore, seats: PackageSeats): void {
  function patchSummaries({ items }: { items: PackageSummary[] }): void {
    for (const summary of items) patchSummary(summary, seats);
  }

  for (const args of selectCachedArgsForQuery(store.getState(), 'listPackages'))
    store.dispatch(updateQueryData('listPackages', args, patchSummaries));
  for (const request of selectCachedArgsForQuery(
    store.getState(),
    'listPages',
  )) {
    if (!PACKAGE_LIST_NAMES.includes(request.endpointName)) continue;
    store.dispatch(
      updateQueryData('listPages', request, ({ pages }) =>
        (pages as PackagePage[]).forEach(patchSummaries),
      ),
    );
  }
  patchCalendars(store, seats);
  patchPrivateQuotes(store, seats);
  store.dispatch(updateQueryData('listWishlist', undefined, patchSummaries));
  store.dispatch(
    updateQueryData('getPackage', { id: seats.id }, (travelPackage) => {
      patchSummary(travelPackage, seats);
      patchDepartures(travelPackage, seats);
    }),
  );
  store.dispatch(
    updateQueryData('listWaitlistEntries', undefined, ({ items }) => {
      for (const entry of items) patchWaitlistEntry(entry, seats);
    }),
  );
}

/** Writes the counts of a `seats:changed` event into the cache, without a request. */
export function applySeatChange(store: AppStore, seats: PackageSeats): void {
  patchCache(store, () => patchQueries(store, seats));
}
