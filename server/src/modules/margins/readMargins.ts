import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { DateRange } from '../../http/inputSchemas.ts';
import { toPage } from '../../http/pagination.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import {
  findMarginRow,
  listCostLines,
  listMarginRows,
  sumMonthMargins,
} from './marginQueries.ts';
import type {
  BookingMargin,
  MonthMargin,
  MonthMarginRequest,
} from './schemas.ts';

function addMargin<Row extends { revenuePaise: number; costPaise: number }>(
  row: Row,
): Row & { marginPaise: number } {
  return { ...row, marginPaise: row.revenuePaise - row.costPaise };
}

function getMonthRange(dateInMonth: CalendarDate): DateRange {
  const date = parseISO(dateInMonth);
  return {
    startDate: format(date, 'yyyy-MM-01'),
    endDate: format(endOfMonth(date), 'yyyy-MM-dd'),
  };
}

export async function getBookingMargin(
  { pool }: Context,
  bookingId: string,
): Promise<BookingMargin> {
  const row = await findMarginRow(pool, bookingId);
  if (!row) throw new NotFoundError('notFound.booking');
  return { ...addMargin(row), costLines: await listCostLines(pool, bookingId) };
}

export async function getMonthMargin(
  { pool }: Context,
  { dateInMonth, cursor }: MonthMarginRequest,
): Promise<MonthMargin> {
  const month = getMonthRange(dateInMonth);
  const [rows, totals] = await Promise.all([
    listMarginRows(pool, month, cursor),
    sumMonthMargins(pool, month),
  ]);
  return {
    ...toPage(rows.map(addMargin), ({ startDate, id }) => ({ startDate, id })),
    totals: addMargin(totals),
  };
}
