import type { ServerModule } from '../../serverModule.ts';
import { waitlistRoutes } from './routes.ts';
import { notifyWaitlist, pruneWaitlist } from './scheduledTasks.ts';

export const waitlistModule: ServerModule = {
  routes: waitlistRoutes,
  scheduledTasks: [
    { run: notifyWaitlist, intervalSeconds: 5 },
    { run: pruneWaitlist, intervalSeconds: 3600 },
  ],
};
