import type { ServerModule } from '../../serverModule.ts';
import { checkPushReceipts } from './checkPushReceipts.ts';
import { notificationRoutes } from './routes.ts';
import { sendPushJob } from './sendPush.ts';

export const notificationsModule: ServerModule = {
  routes: notificationRoutes,
  jobs: [sendPushJob],
  scheduledTasks: [{ run: checkPushReceipts, intervalSeconds: 300 }],
};
