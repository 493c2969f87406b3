import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { publishMessage, type Topic } from '../../realtime/topics.ts';
import { publishPackageChange } from '../catalogue/publishPackageChange.ts';
import { hasActiveDeal, markStatusesPublished } from './queries.ts';

export const dealTickTopic: Topic<{ serverTime: string }> = {
  name: 'deal_tick',
  deliver: (sockets, { serverTime }) =>
    sockets.send({ everyone: true }, { type: 'deal:tick', serverTime }),
};

function publishServerTime(database: Database, now: Date): Promise<void> {
  return publishMessage(database, dealTickTopic, {
    serverTime: now.toISOString(),
  });
}

/** The app counts down by itself; a tick only corrects its clock offset. */
export async function publishDealTick({ pool, clock }: Context): Promise<void> {
  if (await hasActiveDeal(pool, clock.now())) {
    await publishServerTime(pool, clock.now());
  }
}

/** Makes open screens refetch their prices once when a deal starts or ends. */
export function publishDealTransitions({
  pool,
  clock,
}: Context): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const changedCount = await markStatusesPublished(transaction, clock.now());
    if (changedCount === 0) return;
    await publishServerTime(transaction, clock.now());
    await publishPackageChange(transaction);
  });
}
