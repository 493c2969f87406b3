import type { ServerModule } from '../../serverModule.ts';

export const operationsModule: ServerModule = {};
