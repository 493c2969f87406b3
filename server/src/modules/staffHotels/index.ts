import type { ServerModule } from '../../serverModule.ts';
import { hotelRoutes } from './routes.ts';

export const staffHotelsModule: ServerModule = { routes: hotelRoutes };
