import { z } from 'zod';
import type { Context, Session } from '../../../context.ts';
import {
  writeRows,
  sql,
  type Database,
  queryRows,
  queryOptionalRow,
  writeOneRow,
} from '../../../database/query.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { publishInvalidation } from '../../../realtime/topics.ts';
import { formatRupees } from '../../../utils/money.ts';
import { notifyManagers } from '../../notifications/sendPush.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';

export const unmatchedCaptureSchema = z
  .object({
    id: z.string(),
    captureRef: z
      .string()
      .meta({ description: "The gateway's id of the payment." }),
    amountPaise: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'UnmatchedCapture' });

export type UnmatchedCapture = z.output<typeof unmatchedCaptureSchema>;

/**
 * Records captures on an order that has no payment row, as after a restore from backup,
 * and notifies staff.
 */
export async function reportUnmatchedCaptures(
  { pool, clock, logger, paymentGateway }: Context,
  providerRef: string,
): Promise<void> {
  const verification = await paymentGateway.verify(providerRef);
  if (verification.status !== 'succeeded') return;

  const captures = [verification, ...(verification.laterCaptures ?? [])];
  await runInTransaction(pool, async (transaction) => {
    for (const { captureRef, amountPaise } of captures) {
      const insertedCount = await writeRows(
        transaction,
        sql`
          INSERT INTO unmatched_captures (capture_ref, provider_ref, amount_paise, created_at)
          VALUES (${captureRef}, ${providerRef}, ${amountPaise}, ${clock.now()})
          ON CONFLICT DO NOTHING`,
      );
      if (insertedCount === 0) continue;

      logger.error(
        { providerRef, captureRef, amountPaise },
        'Capture matches no payment',
      );
      await publishInvalidation(transaction, { staff: true }, ['Bookings']);
      await notifyManagers(transaction, {
        title: 'A payment has no booking',
        body: `The payment service took ${formatRupees(amountPaise)} that matches no booking.`,
        path: 'staff/alerts',
      });
    }
  });
}

export function listUnmatchedCaptures(
  database: Database,
): Promise<UnmatchedCapture[]> {
  return queryRows(
    database,
    sql`
      SELECT id, capture_ref, amount_paise, created_at FROM unmatched_captures
      WHERE resolved_at IS NULL ORDER BY created_at, id`,
  );
}

/** Records that staff have refunded the money, or entered it on a booking. */
export function resolveUnmatchedCapture(
  { pool, clock }: Context,
  session: Session,
  captureId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const capture = await queryOptionalRow<{
      captureRef: string;
      amountPaise: number;
      resolvedAt: Date | null;
    }>(
      transaction,
      sql`
        SELECT capture_ref, amount_paise, resolved_at FROM unmatched_captures
        WHERE id = ${captureId} FOR NO KEY UPDATE`,
    );
    if (!capture) throw new NotFoundError('notFound.payment');
    if (capture.resolvedAt) return;

    const now = clock.now();
    await writeOneRow(
      transaction,
      sql`
        UPDATE unmatched_captures SET resolved_by = ${session.userId}, resolved_at = ${now}
        WHERE id = ${captureId}`,
    );
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'resolveUnmatchedCapture',
      description: `Payment of ${formatRupees(capture.amountPaise)} without a booking marked as dealt with`,
      recordType: 'payment',
      recordId: captureId,
      after: { reference: capture.captureRef },
    });
    await publishInvalidation(transaction, { staff: true }, ['Bookings']);
  });
}
