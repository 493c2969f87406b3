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
import { renderText, type LocalizedText } from '../../i18n/i18n.ts';
import type { Locale } from '../../shared/locales.ts';

export interface Notification {
  title: LocalizedText;
  body: LocalizedText;
  /** The app path that a tap opens, such as `bookings/<id>`. */
  path: string;
}

interface PushText {
  title: string;
  body: string;
}

interface PushPayload {
  recipient: Recipient;
  /** In English. */
  notification: PushText & { path: string };
  translations?: Partial<Record<Locale, PushText>>;
}

/** A job is stored as JSON, so its text is rendered in every language beforehand. */
export function buildPushPayload(
  recipient: Recipient,
  { title, body, path }: Notification,
): PushPayload {
  const renderPush = (locale: Locale): PushText => ({
    title: renderText(title, locale),
    body: renderText(body, locale),
  });
  return {
    recipient,
    notification: { ...renderPush('en'), path },
    translations: { hi: renderPush('hi') },
  };
}

export const sendPushJob: Job<PushPayload> = {
  name: 'send_push',
  async run(context, { recipient, notification, translations }) {
    const { config, pool, pushSender, clock } = context;
    const devices = await listPushTokens(pool, recipient);
    if (devices.length === 0) return;

    const { path, ...englishText } = notification;
    const url = buildAppLink(config, path);
    const tickets = await monitorProviderCall(
      context,
      { service: 'pushes', callKey: 'sendMessages' },
      () =>
        pushSender.sendMessages(
          devices.map(({ token, locale }) => ({
            token,
            url,
            ...(translations?.[locale] ?? englishText),
          })),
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
  await enqueueJob(
    database,
    sendPushJob,
    buildPushPayload({ userId }, notification),
  );
}

export function notifyStaff(
  database: Database,
  notification: Notification,
): Promise<void> {
  return enqueueJob(
    database,
    sendPushJob,
    buildPushPayload({ role: 'staff' }, notification),
  );
}

/** For work that only a route with `access: 'manager'` can do. */
export function notifyManagers(
  database: Database,
  notification: Notification,
): Promise<void> {
  return enqueueJob(
    database,
    sendPushJob,
    buildPushPayload({ role: 'manager' }, notification),
  );
}
