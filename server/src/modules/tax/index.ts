import type { ServerModule } from '../../serverModule.ts';
import { taxRoutes } from './routes.ts';

export const taxModule: ServerModule = { routes: taxRoutes };
