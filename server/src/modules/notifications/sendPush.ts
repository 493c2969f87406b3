import { zip } from 'es-toolkit';
import type { Database } from '../../database/query.ts';
import { enqueueJob, type Job } from '../../jobs/jobQueue.ts';
import { buildAppLink } from '../../utils/appLinks.ts';
import {
  insertPendingReceipt,
  listPushTokens,
  type Recipient,
} from './queries.ts';
import { monitorProviderCall } from '../../integrations/providerFailures.ts';
import { recordPushResult } from './recordPushResult.ts';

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
  async run(context, { recipient, notification }) {
    const { config, pool, pushSender, clock } = context;
    const devices = await listPushTokens(pool, recipient);
    if (devices.length === 0) return;

    const { title, body, path } = notification;
    const url = buildAppLink(config, path);
    const tickets = await monitorProviderCall(
      context,
      { service: 'pushes', callKey: 'sendMessages' },
      () =>
        pushSender.sendMessages(
          devices.map(({ token }) => ({ token, title, body, url })),
        ),
    );

    for (const [{ token }, ticket] of zip(devices, tickets)) {
      if (ticket.status === 'accepted') {
        await insertPendingReceipt(pool, {
          id: ticket.receiptId,
          token,
          sentAt: clock.now(),
        });
      } else {
        await recordPushResult(context, token, ticket);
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
