import type { ServerModule } from '../../serverModule.ts';
import { reschedulingRoutes } from './routes.ts';

export const reschedulingModule: ServerModule = { routes: reschedulingRoutes };
