import type { ServerModule } from '../../serverModule.ts';
import { rewardRoutes } from './routes.ts';

export const rewardsModule: ServerModule = { routes: rewardRoutes };
