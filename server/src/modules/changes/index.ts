import type { ServerModule } from '../../serverModule.ts';
import { staffChangeRoutes } from './staffRoutes.ts';

export const changesModule: ServerModule = { routes: staffChangeRoutes };
