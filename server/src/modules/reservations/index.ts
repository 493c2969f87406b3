import type { ServerModule } from '../../serverModule.ts';
import { reservationRoutes } from './routes.ts';

export const reservationsModule: ServerModule = { routes: reservationRoutes };
