import { groupBy, sortBy } from 'es-toolkit';
import type { Context } from '../../../context.ts';
import {
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import { buildParty } from './buildParty.ts';
import { listDayReservationRows, listPartyRows } from './queries.ts';
import type { DaySheet, DaySheetParty } from './schemas.ts';

const PHASE_ORDER: DaySheetParty['phase'][] = [
  'arriving',
  'on_trip',
  'leaving',
];
const UNKNOWN_TIME = '24:00';

function sortParties(parties: DaySheetParty[]): DaySheetParty[] {
  return sortBy(parties, [
    ({ phase }) => PHASE_ORDER.indexOf(phase),
    ({ phase, arrivalTime }) =>
      phase === 'arriving' ? (arrivalTime ?? UNKNOWN_TIME) : '',
    ({ travellerNames }) => travellerNames.join().toLowerCase(),
    'code',
  ]);
}

export async function getDaySheet(
  { pool, clock }: Context,
  date: CalendarDate,
): Promise<DaySheet> {
  const rows = await listPartyRows(pool, date);
  const reservationsByOwnerId = groupBy(
    await listDayReservationRows(pool, rows, toIndiaDate(clock.now())),
    ({ bookingId, departureId }) => bookingId ?? departureId ?? '',
  );
  const parties = rows.map((row) =>
    buildParty(row, date, {
      own: reservationsByOwnerId[row.id] ?? [],
      shared: reservationsByOwnerId[row.departureId] ?? [],
    }),
  );
  return { date, parties: sortParties(parties) };
}
