import { zip } from 'es-toolkit';
import type { Database } from '../../database/query.ts';
import { enqueueJob, type Job } from '../../jobs/jobQueue.ts';
import { buildAppLink } from '../../utils/appLinks.ts';
import {
  deletePushToken,
  insertPendingReceipt,
  listPushTokens,
  type Recipient,
} from './queries.ts';

export interface Notification {
  title: string;
  body: string;
  /** The app path that a tap opens, such as `bookings/<id>`. */
  path: string;
}

export const sendPushJob: Job<{
  recipient: Recipient;
  notification: Notification;
}> = {
  name: 'send_push',
  async run(
    { config, pool, pushSender, clock, logger },
    { recipient, notification },
  ) {
    const devices = await listPushTokens(pool, recipient);
    if (devices.length === 0) return;

    const { title, body, path } = notification;
    const url = buildAppLink(config, path);
    const tickets = await pushSender.sendMessages(
      devices.map(({ token }) => ({ token, title, body, url })),
    );

    for (const [{ token }, ticket] of zip(devices, tickets)) {
      if (ticket.status === 'accepted') {
        await insertPendingReceipt(pool, {
          id: ticket.receiptId,
          token,
          sentAt: clock.now(),
        });
      } else if (ticket.status === 'unregistered') {
        await deletePushToken(pool, token);
      } else {
        logger.warn({ reason: ticket.reason }, 'Push message refused');
      }
    }
  },
};

/** Does nothing when `userId` is null, as for a booking without an account. */
export async function notifyUser(
  database: Database,
  userId: string | null,
  notification: Notification,
): Promise<void> {
  if (!userId) return;
  await enqueueJob(database, sendPushJob, {
    recipient: { userId },
    notification,
  });
}

export function notifyStaff(
  database: Database,
  notification: Notification,
): Promise<void> {
  return enqueueJob(database, sendPushJob, {
    recipient: { role: 'staff' },
    notification,
  });
}
