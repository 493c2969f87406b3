import type { ServerModule } from '../../serverModule.ts';

export const reelsModule: ServerModule = {};
