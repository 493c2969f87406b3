import type { Config } from '../../config.ts';
import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  type CreationKey,
  getCreationKey,
  type Page,
  toPage,
} from '../../http/pagination.ts';
import { addCalendarDays, toIndiaDate } from '../../utils/calendarDates.ts';
import { calculatePaymentSchedule } from '../catalogue/pricing.ts';
import { attachImages, buildOptionalImage } from '../media/images.ts';
import type { QuotationValues } from './content.ts';
import { planQuotation } from './planQuotation.ts';
import {
  findQuotation,
  listOpenQuotationRows,
  listQuotationRows,
  type QuotationRow,
} from './queries.ts';
import type {
  Quotation,
  QuotationInput,
  QuotationListQuery,
  QuotationOption,
  QuotationPreview,
  QuotationSummary,
} from './schemas.ts';

export function buildQuotationPath(token: string): string {
  return `/quote/${token}`;
}

export function hasLiveBooking({ status }: QuotationRow): boolean {
  return status === 'held' || status === 'booked';
}

function buildOptions(
  config: Config,
  { content, startDate }: QuotationValues,
  now: Date,
): QuotationOption[] {
  return content.options.map((option) => ({
    ...option,
    ...calculatePaymentSchedule(
      option.totalPaise,
      startDate,
      toIndiaDate(now),
      content,
    ),
    stays: attachImages(config, option.stays),
  }));
}

export function buildQuotation(
  config: Config,
  row: QuotationRow,
  now: Date,
): Quotation {
  const { content } = row;
  return {
    ...row,
    ...content,
    url: config.publicBaseUrl + buildQuotationPath(row.token),
    cover: buildOptionalImage(config, content.coverImageId),
    endDate: addCalendarDays(row.startDate, content.days - 1),
    dayCount: content.days,
    itinerary: content.itinerary.map((day) => ({
      ...day,
      picture: buildOptionalImage(config, day.imageId),
    })),
    options: buildOptions(config, row, now),
    optionCount: content.options.length,
    lowestTotalPaise: Math.min(
      ...content.options.map(({ totalPaise }) => totalPaise),
    ),
    bookingId: hasLiveBooking(row) ? row.bookingId : null,
    bookedOptionIndex: hasLiveBooking(row) ? row.bookedOptionIndex : null,
  };
}

/** Changes with `revision`, and when a passed due date raises an option's advance. */
export function buildOfferVersion({ revision, options }: Quotation): string {
  return [revision, ...options.map(({ advancePaise }) => advancePaise)].join(
    '-',
  );
}

export async function getQuotationRow(
  database: Database,
  quotationId: string,
  now: Date,
): Promise<QuotationRow> {
  const row = await findQuotation(database, quotationId, now);
  if (!row) throw new NotFoundError('notFound.quotation');
  return row;
}

export async function getQuotation(
  { pool, clock, config }: Context,
  quotationId: string,
): Promise<Quotation> {
  const now = clock.now();
  const row = await getQuotationRow(pool, quotationId, now);
  return buildQuotation(config, row, now);
}

export async function listQuotations(
  { pool, clock, config }: Context,
  query: QuotationListQuery,
): Promise<Page<Quotation>> {
  const now = clock.now();
  const rows = await listQuotationRows(pool, query, now);
  return toPage(
    rows.map((row) => buildQuotation(config, row, now)),
    getCreationKey,
  );
}

export async function listMyQuotations(
  { pool, clock, config }: Context,
  { userId }: Session,
  cursor: CreationKey | undefined,
): Promise<Page<QuotationSummary>> {
  const now = clock.now();
  const rows = await listOpenQuotationRows(pool, userId, now, cursor);
  return toPage(
    rows.map((row) => buildQuotation(config, row, now)),
    getCreationKey,
  );
}

export async function previewQuotation(
  { pool, clock, config }: Context,
  input: QuotationInput,
): Promise<QuotationPreview> {
  const now = clock.now();
  const values = await planQuotation(pool, input, now);
  return {
    ...values,
    roomCount: values.content.roomCount,
    options: buildOptions(config, values, now),
  };
}
