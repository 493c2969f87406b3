import type { ServerModule } from '../../serverModule.ts';
import { createQuotationRouter } from './quotationRouter.ts';
import { quotationRoutes } from './routes.ts';

export const quotationsModule: ServerModule = {
  routes: quotationRoutes,
  createRouter: createQuotationRouter,
};
