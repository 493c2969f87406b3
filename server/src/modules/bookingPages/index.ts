import type { ServerModule } from '../../serverModule.ts';
import { createBookingPageRouter } from './pageRouter.ts';
import { bookingPageRoutes } from './routes.ts';

export const bookingPagesModule: ServerModule = {
  routes: bookingPageRoutes,
  createRouter: createBookingPageRouter,
};
