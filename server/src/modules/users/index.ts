import { secondsInHour } from 'date-fns/constants';
import type { ServerModule } from '../../serverModule.ts';
import { createGoogleRedirectRouter } from './googleRedirect.ts';
import { userRoutes } from './routes.ts';
import { removeExpiredSessions } from './sessions.ts';
import { staffUserRoutes } from './staffRoutes.ts';

export const usersModule: ServerModule = {
  routes: [...userRoutes, ...staffUserRoutes],
  createRouter: createGoogleRedirectRouter,
  scheduledTasks: [
    { run: removeExpiredSessions, intervalSeconds: secondsInHour },
  ],
};
