import type { ServerModule } from '../../serverModule.ts';

export const receiptsModule: ServerModule = {};
