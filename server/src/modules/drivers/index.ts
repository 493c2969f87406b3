import type { ServerModule } from '../../serverModule.ts';
import { driverRoutes } from './routes.ts';

export const driversModule: ServerModule = { routes: driverRoutes };
