import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../database/query.ts';
import { type CreationKey } from '../../http/pagination.ts';
import { refundJson } from '../bookings/money/refundJson.ts';
import { bookingTables, leadName } from '../bookings/queries.ts';
import {
  isManuallyReturnable,
  isUnsent,
} from '../payments/refunds/gatewayAllocationQueries.ts';
import type { RefundQueue, RefundQueueItem } from './schemas.ts';

/** A refund to approve, to retry or to return by hand. */
export const refundNeedsAction = sql`(
  refunds.status IN ('requested', 'failed') OR (refunds.status = 'processing' AND EXISTS (
    SELECT FROM refund_allocations AS allocations
    WHERE refund_id = refunds.id AND ${isManuallyReturnable}
  ))
)`;

const conditionByQueue: Record<RefundQueue, Sql> = {
  needs_action: refundNeedsAction,
  processing: sql`refunds.status = 'processing' AND NOT ${refundNeedsAction}`,
  succeeded: sql`refunds.status = 'succeeded'`,
};

export function listRefundQueue(
  database: Database,
  queue: RefundQueue,
  cursor?: CreationKey,
): Promise<RefundQueueItem[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`refunds.created_at`, id: sql`refunds.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT refunds.id, refunds.created_at, ${refundJson} AS refund,
        bookings.code AS booking_code, ${leadName} AS lead_name,
        bookings.paid_paise, bookings.package_title, departures.start_date,
        (
          SELECT min(failure_reason) FROM refund_allocations AS allocations
          WHERE refund_id = refunds.id AND ${isUnsent}
        ) AS failure_reason
      FROM ${bookingTables} JOIN refunds ON refunds.booking_id = bookings.id
      WHERE ${conditionByQueue[queue]} AND ${isAfterCursor}
      ${orderAndLimit}`,
  );
}
