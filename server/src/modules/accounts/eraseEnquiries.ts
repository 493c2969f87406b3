import { subDays } from 'date-fns/subDays';
import {
  sql,
  queryRows,
  writeRows,
  empty,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Context } from '../../context.ts';
import {
  type Transaction,
  runInTransaction,
} from '../../database/transaction.ts';
import { LOST_ENQUIRY_RETENTION_DAYS } from '../../shared/enquiryRules.ts';
import { publishEnquiryChange } from '../enquiries/enquiryEvents.ts';
import { findEnquiryForUpdate } from '../enquiries/queries.ts';
import { ERASED_NAME } from './erasureQueries.ts';

/** Lists the lost enquiries past their retention, and those of erased users and bookings. */
function listErasableEnquiries(
  database: Database,
  now: Date,
  restriction: Sql = empty,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT id FROM (
        SELECT id FROM enquiries
        WHERE lost_at <= ${subDays(now, LOST_ENQUIRY_RETENTION_DAYS)} AND erased_at IS NULL
        UNION SELECT enquiry_id FROM pending_enquiry_erasures
      ) AS erasable ${restriction}`,
  );
}

/** Clears the personal fields. The source, package, status and dates stay for reporting. */
async function anonymiseEnquiry(
  transaction: Transaction,
  enquiryId: string,
  now: Date,
): Promise<void> {
  const statements = [
    sql`
      UPDATE enquiries
      SET user_id = NULL, name = ${ERASED_NAME}, phone = '', children = '[]', message = '', notes = '',
        lost_reason = NULL, follow_up_date = NULL, erased_at = coalesce(erased_at, ${now}),
        status = CASE status WHEN 'won' THEN 'won' ELSE 'lost' END,
        lost_at = CASE WHEN status <> 'won' THEN coalesce(lost_at, ${now}) END
      WHERE id = ${enquiryId}`,
    sql`DELETE FROM quotations WHERE enquiry_id = ${enquiryId}`,
    sql`
      UPDATE audit_events SET values_before = NULL, values_after = NULL
      WHERE record_type = 'enquiry' AND record_id = ${enquiryId}`,
    // An unpaid hold copies the enquiry's name and phone, and has no `user_id` through which
    // erasure would reach it.
    sql`
      INSERT INTO pending_booking_erasures (booking_id)
      SELECT id FROM bookings
      WHERE enquiry_id = ${enquiryId} AND user_id IS NULL AND lead_phone <> ''
        AND progress IN ('expired', 'cancelled') AND hold_expires_at IS NOT NULL
      ON CONFLICT DO NOTHING`,
    sql`DELETE FROM pending_enquiry_erasures WHERE enquiry_id = ${enquiryId}`,
  ];
  for (const statement of statements) await writeRows(transaction, statement);
}

/**
 * Runs in its own transactions, because the lock order puts quotations before bookings and
 * users.
 */
export async function eraseDueEnquiries({
  pool,
  clock,
}: Context): Promise<void> {
  const now = clock.now();
  for (const { id } of await listErasableEnquiries(pool, now)) {
    await runInTransaction(pool, async (transaction) => {
      await queryRows(
        transaction,
        sql`SELECT FROM quotations WHERE enquiry_id = ${id} ORDER BY id FOR UPDATE`,
      );
      const enquiry = await findEnquiryForUpdate(transaction, id, now);
      // Staff can reopen the enquiry before the lock is granted.
      const [erasable] = await listErasableEnquiries(
        transaction,
        now,
        sql`WHERE id = ${id}`,
      );
      if (!enquiry || !erasable) return;
      await anonymiseEnquiry(transaction, id, now);
      await publishEnquiryChange(transaction, enquiry);
    });
  }
}
