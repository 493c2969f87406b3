import type { ServerModule } from '../../serverModule.ts';
import { seasonRoutes } from './routes.ts';

export const seasonsModule: ServerModule = { routes: seasonRoutes };
