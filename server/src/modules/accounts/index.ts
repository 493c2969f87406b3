import type { ServerModule } from '../../serverModule.ts';
import { eraseAccounts, revokeAppleTokenJob } from './eraseAccounts.ts';
import { createAccountPageRouter } from './pageRouter.ts';
import { accountRoutes } from './routes.ts';
import { staffAccountRoutes } from './staffRoutes.ts';

export const accountsModule: ServerModule = {
  routes: [...accountRoutes, ...staffAccountRoutes],
  createRouter: createAccountPageRouter,
  scheduledTasks: [{ run: eraseAccounts, intervalSeconds: 600 }],
  jobs: [revokeAppleTokenJob],
};
