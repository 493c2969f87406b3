import { secondsInHour } from 'date-fns/constants';
import type { ServerModule } from '../../serverModule.ts';
import { deleteUnusedVideos } from './deleteUnusedVideos.ts';
import { createMediaRouter } from './mediaRouter.ts';
import { mediaRoutes } from './routes.ts';

export const mediaModule: ServerModule = {
  routes: mediaRoutes,
  createRouter: createMediaRouter,
  scheduledTasks: [{ intervalSeconds: secondsInHour, run: deleteUnusedVideos }],
};
