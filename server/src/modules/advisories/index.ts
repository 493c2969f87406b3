import type { ServerModule } from '../../serverModule.ts';
import { applyCurrentAdvisories } from './applyAdvisories.ts';
import { advisoryRoutes } from './routes.ts';
import { staffAdvisoryRoutes } from './staffRoutes.ts';

export const advisoriesModule: ServerModule = {
  routes: [...advisoryRoutes, ...staffAdvisoryRoutes],
  scheduledTasks: [{ run: applyCurrentAdvisories, intervalSeconds: 60 }],
};
