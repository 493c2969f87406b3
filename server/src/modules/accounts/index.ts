import type { ServerModule } from '../../serverModule.ts';

export const accountsModule: ServerModule = {};
