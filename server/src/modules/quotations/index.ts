import type { ServerModule } from '../../serverModule.ts';
import { quotationRoutes } from './routes.ts';

export const quotationsModule: ServerModule = { routes: quotationRoutes };
