import type { ServerModule } from '../../serverModule.ts';
import { alertFailingServices } from './alerts.ts';
import { daySheetRoutes } from './daySheet/routes.ts';
import { exportRoutes } from './exports/routes.ts';
import { operationRoutes } from './routes.ts';

export const operationsModule: ServerModule = {
  routes: [...operationRoutes, ...daySheetRoutes, ...exportRoutes],
  scheduledTasks: [{ run: alertFailingServices, intervalSeconds: 60 }],
};
