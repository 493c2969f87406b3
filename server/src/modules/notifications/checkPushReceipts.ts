import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../context.ts';
import { deletePendingReceipts, listPendingReceipts } from './queries.ts';
import { recordPushResult } from './recordPushResult.ts';

const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_HOURS = 24;
const BATCH_SIZE = 1000;

export async function checkPushReceipts(context: Context): Promise<void> {
  const { pool, pushSender, clock } = context;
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
    if (receipt) await recordPushResult(context, token, receipt);
  }
  await deletePendingReceipts(
    pool,
    Object.keys(receipts),
    subHours(now, RECEIPT_RETENTION_HOURS),
  );
}
