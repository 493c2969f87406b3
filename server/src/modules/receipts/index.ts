import type { ServerModule } from '../../serverModule.ts';
import { receiptRoutes } from './routes.ts';

export const receiptsModule: ServerModule = { routes: receiptRoutes };
