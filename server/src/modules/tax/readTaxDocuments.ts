import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { FileDownload } from '../../http/fileDownload.ts';
import { formatTaxFileName } from '../../shared/taxDocuments.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { findBooking } from '../bookings/queries.ts';
import { pdfLimiter, renderPdf } from '../receipts/renderPdf.ts';
import { findBilling } from '../bookings/invoicing/billingQueries.ts';
import { buildTaxPdf } from './buildTaxPdf.ts';
import {
  findDocumentBooking,
  findTaxDocument,
  listTaxDocuments,
} from './documentQueries.ts';
import type { TaxOverview } from './schemas.ts';

/** The caller has checked access to the booking. */
export async function readTaxOverview(
  database: Database,
  bookingId: string,
): Promise<TaxOverview> {
  const items = await listTaxDocuments(database, bookingId);
  return {
    items,
    billing: (await findBilling(database, bookingId)) ?? null,
    invoiceId: items.findLast(({ kind }) => kind === 'invoice')?.id ?? null,
  };
}

/** The caller has checked access to the booking, and consumed `pdfLimiter`. */
export async function renderTaxDocument(
  database: Database,
  bookingId: string,
  documentId: string,
): Promise<FileDownload> {
  const document = await findTaxDocument(database, bookingId, documentId);
  if (!document) throw new NotFoundError('notFound.document');
  return {
    fileName: formatTaxFileName(document.number),
    content: await renderPdf(buildTaxPdf(document)),
  };
}

export async function getTaxOverview(
  { pool }: Context,
  session: Session,
  bookingId: string,
): Promise<TaxOverview> {
  assertBookingAccess(await findBooking(pool, bookingId), session);
  return readTaxOverview(pool, bookingId);
}

export async function getTaxDocumentPdf(
  { pool }: Context,
  session: Session,
  documentId: string,
): Promise<FileDownload> {
  await pdfLimiter.consume(session.userId);
  const booking = await findDocumentBooking(pool, documentId);
  assertBookingAccess(booking, session);
  return renderTaxDocument(pool, booking.id, documentId);
}
