import type { ServerModule } from '../../serverModule.ts';
import { marginRoutes } from './routes.ts';

export const marginsModule: ServerModule = { routes: marginRoutes };
