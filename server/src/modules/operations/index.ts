import type { ServerModule } from '../../serverModule.ts';
import { exportRoutes } from './exports/routes.ts';
import { operationRoutes } from './routes.ts';

export const operationsModule: ServerModule = {
  routes: [...operationRoutes, ...exportRoutes],
};
