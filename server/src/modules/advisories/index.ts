import type { ServerModule } from '../../serverModule.ts';

export const advisoriesModule: ServerModule = {};
