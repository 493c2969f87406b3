import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  type Database,
  empty,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  type Sql,
  writeOneRow,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CreationKey } from '../../http/pagination.ts';
import {
  buildEnquirySearchCondition,
  buildQuotationStatus,
} from '../enquiries/queries.ts';
import type { QuotationStatus } from '../enquiries/schemas.ts';
import type { QuotationValues } from './content.ts';
import type { QuotationListQuery } from './schemas.ts';

/** It has none of the enquiry's private fields, so a page can be built from it. */
export interface QuotationRow extends QuotationValues {
  id: string;
  enquiryId: string;
  token: string;
  revision: number;
  status: QuotationStatus;
  /** The latest booking, which can have expired or been cancelled. */
  bookingId: string | null;
  bookedOptionIndex: number | null;
  customerName: string;
  customerPhone: string;
  /** The account that sent the enquiry. */
  userId: string | null;
  createdAt: Date;
}

function buildQuotationQuery(condition: Sql, now: Date): Sql {
  return sql`
    SELECT quotations.id, enquiry_id, token, revision, quotations.package_id, departure_id,
      quotations.start_date, content, valid_until, booking_id, booked_option_index,
      quotations.created_at, ${buildQuotationStatus(now)} AS status,
      enquiries.name AS customer_name, enquiries.phone AS customer_phone, enquiries.user_id
    FROM quotations JOIN enquiries ON enquiries.id = enquiry_id
    WHERE ${condition}`;
}

function buildPageQuery(condition: Sql, now: Date, cursor?: CreationKey): Sql {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`quotations.created_at`, id: sql`quotations.id` },
    cursor,
  );
  return sql`${buildQuotationQuery(sql`${isAfterCursor} ${condition}`, now)} ${orderAndLimit}`;
}

export function findQuotation(
  database: Database,
  quotationId: string,
  now: Date,
): Promise<QuotationRow | undefined> {
  return queryOptionalRow(
    database,
    buildQuotationQuery(sql`quotations.id = ${quotationId}`, now),
  );
}

export function findQuotationByToken(
  database: Database,
  token: string,
  now: Date,
): Promise<QuotationRow | undefined> {
  return queryOptionalRow(
    database,
    buildQuotationQuery(sql`token = ${token}`, now),
  );
}

export async function findQuotationForUpdate(
  transaction: Transaction,
  quotationId: string,
  now: Date,
): Promise<QuotationRow | undefined> {
  await queryRows(
    transaction,
    sql`SELECT FROM quotations WHERE id = ${quotationId} FOR UPDATE`,
  );
  // A second statement sees the booking that committed during the lock wait.
  return findQuotation(transaction, quotationId, now);
}

/** Reads one page, newest first. */
export function listQuotationRows(
  database: Database,
  { enquiryId, search, cursor }: QuotationListQuery,
  now: Date,
): Promise<QuotationRow[]> {
  const condition = sql`
    ${enquiryId ? sql`AND enquiry_id = ${enquiryId}` : empty}
    ${buildEnquirySearchCondition(search)}`;
  // The best index depends on how rare the name is.
  return queryRows(database, buildPageQuery(condition, now, cursor), {
    forceCustomPlan: Boolean(search),
  });
}

/** Reads one page of the quotations that `userId` can accept, newest first. */
export function listOpenQuotationRows(
  database: Database,
  userId: string,
  now: Date,
  cursor?: CreationKey,
): Promise<QuotationRow[]> {
  const condition = sql`AND enquiries.user_id = ${userId} AND ${buildQuotationStatus(now)} = 'open'`;
  return queryRows(database, buildPageQuery(condition, now, cursor));
}

export function insertQuotation(
  transaction: Transaction,
  quotation: QuotationValues &
    Pick<QuotationRow, 'enquiryId' | 'token' | 'createdAt'>,
): Promise<{ id: string }> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO quotations (
        enquiry_id, token, revision, package_id, departure_id, start_date, content,
        valid_until, created_at
      ) VALUES (
        ${quotation.enquiryId}, ${quotation.token}, 1, ${quotation.packageId},
        ${quotation.departureId}, ${quotation.startDate}, ${JSON.stringify(quotation.content)},
        ${quotation.validUntil}, ${quotation.createdAt}
      )
      RETURNING id`,
  );
}

/**
 * Clears `withdrawn_at` and the link to the booking, so a late payment cannot reinstate an
 * earlier revision's hold.
 */
export function updateQuotation(
  transaction: Transaction,
  quotationId: string,
  values: QuotationValues,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE quotations
      SET revision = revision + 1, package_id = ${values.packageId},
        departure_id = ${values.departureId}, start_date = ${values.startDate},
        content = ${JSON.stringify(values.content)}, valid_until = ${values.validUntil},
        withdrawn_at = NULL, booking_id = NULL, booked_option_index = NULL
      WHERE id = ${quotationId}`,
  );
}

export function markQuotationWithdrawn(
  transaction: Transaction,
  quotationId: string,
  now: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE quotations SET withdrawn_at = ${now}, booking_id = NULL, booked_option_index = NULL
      WHERE id = ${quotationId}`,
  );
}

export function updateQuotationBooking(
  transaction: Transaction,
  quotationId: string,
  { bookingId, optionIndex }: { bookingId: string; optionIndex: number },
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE quotations SET booking_id = ${bookingId}, booked_option_index = ${optionIndex}
      WHERE id = ${quotationId}`,
  );
}
