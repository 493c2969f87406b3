import type { ServerModule } from '../../serverModule.ts';
import { reelRoutes } from './routes.ts';

export const reelsModule: ServerModule = { routes: reelRoutes };
