import type { ServerModule } from '../../serverModule.ts';
import { checklistRoutes } from './routes.ts';

export const checklistsModule: ServerModule = { routes: checklistRoutes };
