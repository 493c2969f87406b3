import { subHours } from 'date-fns/subHours';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import {
  sql,
  type Database,
  queryRows,
  writeRows,
} from '../../database/query.ts';
import {
  type Transaction,
  runInTransaction,
} from '../../database/transaction.ts';
import {
  type ProviderCall,
  PROVIDER_SERVICES,
} from '../../integrations/providerFailures.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatIndiaTime } from '../../utils/calendarDates.ts';
import { notifyStaff } from '../notifications/sendPush.ts';

const FAILURE_RETENTION_HOURS = 24;
const ALERT_INTERVAL_HOURS = 24;

const TITLE_BY_SERVICE: Record<ProviderCall['service'], string> = {
  payments: 'Payments are failing',
  refunds: 'Refunds are failing',
  pushes: 'Notifications are failing',
};

export const failingServiceSchema = z
  .object({
    service: z.enum(PROVIDER_SERVICES),
    since: z.date(),
    reason: z.string().meta({ description: "The provider's latest error." }),
  })
  .meta({ id: 'FailingService' });

export type FailingService = z.output<typeof failingServiceSchema>;

const keepsFailing = sql`last_failed_at - first_failed_at >= interval '5 minutes'`;

export function listFailingServices(
  database: Database,
): Promise<FailingService[]> {
  return queryRows(
    database,
    sql`
      SELECT service, min(first_failed_at) AS since,
        (array_agg(reason ORDER BY last_failed_at DESC))[1] AS reason
      FROM provider_failures WHERE ${keepsFailing}
      GROUP BY service ORDER BY service`,
  );
}

/** Resolves to false when `service` has had an alert in the last day. */
async function claimAlert(
  transaction: Transaction,
  service: FailingService['service'],
  now: Date,
): Promise<boolean> {
  const cutoff = subHours(now, ALERT_INTERVAL_HOURS);
  const rowCount = await writeRows(
    transaction,
    sql`
      UPDATE provider_failures SET alerted_at = ${now}
      WHERE service = ${service} AND (alerted_at IS NULL OR alerted_at <= ${cutoff})
        AND NOT EXISTS (
          SELECT FROM provider_failures WHERE service = ${service} AND alerted_at > ${cutoff}
        )`,
  );
  return rowCount > 0;
}

/** Logs each service that keeps failing and pushes it to staff, once a day. */
export async function alertFailingServices({
  pool,
  clock,
  logger,
}: Context): Promise<void> {
  const now = clock.now();
  await writeRows(
    pool,
    sql`
      DELETE FROM provider_failures
      WHERE last_failed_at < ${subHours(now, FAILURE_RETENTION_HOURS)}`,
  );
  for (const failure of await listFailingServices(pool)) {
    await runInTransaction(pool, async (transaction) => {
      if (!(await claimAlert(transaction, failure.service, now))) return;
      logger.error(failure, 'Provider keeps failing');
      await publishInvalidation(transaction, { staff: true }, ['Bookings']);
      await notifyStaff(transaction, {
        title: TITLE_BY_SERVICE[failure.service],
        body: `This began on ${formatIndiaTime(failure.since)}. Tap to see why.`,
        path: 'staff/alerts',
      });
    });
  }
}
