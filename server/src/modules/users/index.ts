import { secondsInHour } from 'date-fns/constants';
import type { ServerModule } from '../../serverModule.ts';
import { userRoutes } from './routes.ts';
import { removeExpiredSessions } from './sessions.ts';

export const usersModule: ServerModule = {
  routes: userRoutes,
  scheduledTasks: [
    { run: removeExpiredSessions, intervalSeconds: secondsInHour },
  ],
};
