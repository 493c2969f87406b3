import type { ServerModule } from '../../serverModule.ts';
import { expireHolds } from './expireHolds.ts';
import { cancellationRoutes } from './routes.ts';

export const cancellationsModule: ServerModule = {
  routes: cancellationRoutes,
  scheduledTasks: [{ run: expireHolds, intervalSeconds: 2 }],
};
