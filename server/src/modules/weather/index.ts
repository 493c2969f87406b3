import type { ServerModule } from '../../serverModule.ts';

export const weatherModule: ServerModule = {};
