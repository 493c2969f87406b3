import type { ServerModule } from '../../serverModule.ts';

export const vouchersModule: ServerModule = {};
