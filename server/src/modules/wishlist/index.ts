import type { ServerModule } from '../../serverModule.ts';
import { wishlistRoutes } from './routes.ts';

export const wishlistModule: ServerModule = { routes: wishlistRoutes };
