import { secondsInHour } from 'date-fns/constants';
import type { ServerModule } from '../../serverModule.ts';
import { userRoutes } from './routes.ts';
import { removeExpiredSessions } from './sessions.ts';
import { staffUserRoutes } from './staffRoutes.ts';

export const usersModule: ServerModule = {
  routes: [...userRoutes, ...staffUserRoutes],
  scheduledTasks: [
    { run: removeExpiredSessions, intervalSeconds: secondsInHour },
  ],
};
