import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../context.ts';
import {
  deletePendingReceipts,
  deletePushToken,
  listPendingReceipts,
} from './queries.ts';

const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_HOURS = 24;
const BATCH_SIZE = 1000;

/** Deletes the tokens whose receipt has the status `unregistered`. */
export async function checkPushReceipts({
  pool,
  pushSender,
  clock,
  logger,
}: Context): Promise<void> {
  const now = clock.now();
  const pending = await listPendingReceipts(
    pool,
    subMinutes(now, RECEIPT_DELAY_MINUTES),
    BATCH_SIZE,
  );
  if (pending.length === 0) return;

  const receipts = await pushSender.getReceipts(pending.map(({ id }) => id));
  for (const { id, token } of pending) {
    const receipt = receipts[id];
    if (receipt?.status === 'unregistered') await deletePushToken(pool, token);
    if (receipt?.status === 'failed') {
      logger.warn({ reason: receipt.reason }, 'Push delivery failed');
    }
  }
  await deletePendingReceipts(
    pool,
    Object.keys(receipts),
    subHours(now, RECEIPT_RETENTION_HOURS),
  );
}
