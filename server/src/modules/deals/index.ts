import type { ServerModule } from '../../serverModule.ts';

export const dealsModule: ServerModule = {};
