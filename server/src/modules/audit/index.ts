import type { ServerModule } from '../../serverModule.ts';
import { auditRoutes } from './routes.ts';

export const auditModule: ServerModule = { routes: auditRoutes };
