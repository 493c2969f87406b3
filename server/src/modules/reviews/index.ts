import type { ServerModule } from '../../serverModule.ts';
import { feedbackRoutes } from './feedbackRoutes.ts';
import { reviewRoutes } from './routes.ts';
import { staffReviewRoutes } from './staffRoutes.ts';

export const reviewsModule: ServerModule = {
  routes: [...reviewRoutes, ...feedbackRoutes, ...staffReviewRoutes],
};
