import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  sql,
  empty,
  queryRows,
  queryOneRow,
  queryOptionalRow,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { type CreationKey, getCreationKey } from '../../http/pagination.ts';
import { toIndiaDate, type CalendarDate } from '../../utils/calendarDates.ts';
import {
  parsePhoneDigits,
  buildNameCondition,
  buildSubstringPattern,
} from '../users/nameSearch.ts';
import type { Enquiry, EnquiryListQuery, EnquiryCounts } from './schemas.ts';

/** The QuotationStatus of the row `quotations`. An ended hold counts as expired before the sweep. */
export function buildQuotationStatus(now: Date): Sql {
  return sql`coalesce(
    (
      SELECT CASE WHEN hold_expires_at IS NULL THEN 'booked' WHEN hold_expires_at > ${now} THEN 'held' END
      FROM bookings WHERE id = quotations.booking_id AND progress NOT IN ('cancelled', 'expired')
    ),
    CASE
      WHEN quotations.withdrawn_at IS NOT NULL THEN 'withdrawn'
      WHEN quotations.valid_until < ${toIndiaDate(now)} THEN 'expired'
      ELSE 'open'
    END
  )`;
}

function buildEnquiryQuery(
  condition: Sql,
  now: Date,
  cursor?: CreationKey,
): Sql {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`created_at`, id: sql`id` },
    cursor,
  );
  return sql`
    SELECT id, source, user_id, name, phone, package_id, start_date, travellers, children,
      message, notes, assignee_id, follow_up_date, status, lost_reason, created_at,
      erased_at IS NOT NULL AS is_erased,
      (SELECT title FROM packages WHERE id = enquiries.package_id) AS package_title,
      (SELECT name FROM users WHERE id = enquiries.assignee_id) AS assignee_name,
      (
        SELECT count(*) FROM enquiries AS earlier
        WHERE phone = nullif(enquiries.phone, '') AND (created_at, id) < (enquiries.created_at, enquiries.id)
      ) AS earlier_count,
      (
        SELECT json_build_object(
          'id', id, 'status', ${buildQuotationStatus(now)}, 'validUntil', valid_until,
          'optionCount', jsonb_array_length(content -> 'options'),
          'lowestTotalPaise', (
            SELECT min(total::bigint) FROM jsonb_path_query(content, '$.options[*].totalPaise') AS total
          )
        )
        FROM quotations WHERE enquiry_id = enquiries.id ORDER BY created_at DESC, id DESC LIMIT 1
      ) AS latest_quotation
    FROM (
      SELECT * FROM enquiries WHERE ${condition} AND ${isAfterCursor} ${orderAndLimit}
    ) AS enquiries
    ORDER BY created_at DESC, id DESC`;
}

export function findEnquiry(
  database: Database,
  enquiryId: string,
  now: Date,
): Promise<Enquiry | undefined> {
  return queryOptionalRow(
    database,
    buildEnquiryQuery(sql`id = ${enquiryId}`, now),
  );
}

export async function findEnquiryForUpdate(
  transaction: Transaction,
  enquiryId: string,
  now: Date,
): Promise<Enquiry | undefined> {
  await queryRows(
    transaction,
    sql`SELECT FROM enquiries WHERE id = ${enquiryId} FOR NO KEY UPDATE`,
  );
  return findEnquiry(transaction, enquiryId, now);
}

function buildFilterCondition(
  filter: EnquiryListQuery['filter'],
  today: CalendarDate,
): Sql {
  if (filter === 'all') return sql`true`;
  if (filter !== 'to_follow_up') return sql`status = ${filter}`;
  return sql`(status = 'new' OR status = 'quoted' AND follow_up_date <= ${today})`;
}

/** Needs the row `enquiries`. */
export function buildEnquirySearchCondition(search: string | undefined): Sql {
  if (!search) return empty;
  const terms = (parsePhoneDigits(search) ?? search).split(' ');
  return sql`AND ${buildNameCondition(sql`enquiries.search_text`, terms.map(buildSubstringPattern))}`;
}

/** Reads one page, newest first. */
export function listEnquiryRows(
  database: Database,
  { filter, search, cursor }: EnquiryListQuery,
  now: Date,
): Promise<Enquiry[]> {
  const condition = sql`${buildFilterCondition(filter, toIndiaDate(now))} ${buildEnquirySearchCondition(search)}`;
  // The best index depends on how rare the status or the name is.
  return queryRows(database, buildEnquiryQuery(condition, now, cursor), {
    forceCustomPlan: true,
  });
}

export function listEarlierEnquiries(
  database: Database,
  enquiry: Enquiry,
  now: Date,
): Promise<Enquiry[]> {
  return queryRows(
    database,
    buildEnquiryQuery(
      sql`phone = nullif(${enquiry.phone}, '')`,
      now,
      getCreationKey(enquiry),
    ),
  );
}

export function countOpenEnquiries(
  database: Database,
  today: CalendarDate,
): Promise<EnquiryCounts> {
  return queryOneRow(
    database,
    sql`
      SELECT count(*) FILTER (WHERE status = 'new' AND follow_up_date IS NULL) AS new_count,
        count(*) FILTER (WHERE follow_up_date <= ${today}) AS due_count
      FROM enquiries WHERE status IN ('new', 'quoted')`,
  );
}
