import type { ServerModule } from '../../serverModule.ts';
import { voucherRoutes } from './routes.ts';
import { staffVoucherRoutes } from './staffRoutes.ts';

export const vouchersModule: ServerModule = {
  routes: [...voucherRoutes, ...staffVoucherRoutes],
};
