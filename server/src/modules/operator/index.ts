import type { ServerModule } from '../../serverModule.ts';
import { operatorRoutes } from './routes.ts';

export const operatorModule: ServerModule = { routes: operatorRoutes };
