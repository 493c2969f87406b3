import type { ServerModule } from '../../serverModule.ts';
import { enquiryRoutes } from './routes.ts';

export const enquiriesModule: ServerModule = { routes: enquiryRoutes };
