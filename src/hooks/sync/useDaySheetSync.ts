import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { api, type DaySheet } from '../../services/api/generatedApi';
import { cachedResponsesRemoved } from '../../store/offline/cachedResponses';
import {
  useAppDispatch,
  useAppSelector,
  type AppState,
} from '../../store/store';
import { addCalendarDays, type CalendarDate } from '../../utils/dates';
import { useToday } from '../device/useServerTime';
import { skipToken, useQuery } from '../queries/useQuery';
import { useCurrentUser } from '../session/useSession';

/** Includes today. */
const CACHED_DAY_COUNT = 4;
// A burst of booking events causes one download, after its last event.
const DOWNLOAD_DELAY_MS = 5_000;

function listCachedDates(today: CalendarDate): CalendarDate[] {
  return range(CACHED_DAY_COUNT).map((index) => addCalendarDays(today, index));
}

function selectKeysOutsideDates(
  { savedDaySheets }: AppState,
  dates: CalendarDate[],
): string[] {
  return Object.entries(savedDaySheets)
    .filter(([, { data }]) => !dates.includes((data as DaySheet).date))
    .map(([key]) => key);
}

/**
 * Keeps the day sheets of `CACHED_DAY_COUNT` days on a staff phone, and no other.
 * Today's follows every live event, and each of its responses downloads the rest again,
 * so no cached sheet keeps a name that the server has erased.
 */
export function useDaySheetSync(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isStaff = useCurrentUser()?.role === 'staff';
  const { fetchedAt } = useQuery(
    api.endpoints.getDaySheet,
    isStaff ? { date: today } : skipToken,
  );

  useEffect(() => {
    if (!isStaff || fetchedAt === undefined) return;
    const timeout = setTimeout(() => {
      for (const date of listCachedDates(today).slice(1))
        void dispatch(
          api.util.prefetch('getDaySheet', { date }, { force: true }),
        );
    }, DOWNLOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, fetchedAt, isStaff, today]);

  const staleKeys = useAppSelector(
    (state) =>
      selectKeysOutsideDates(state, isStaff ? listCachedDates(today) : []),
    shallowEqual,
  );
  useEffect(() => {
    if (staleKeys.length > 0) dispatch(cachedResponsesRemoved(staleKeys));
  }, [dispatch, staleKeys]);
}
