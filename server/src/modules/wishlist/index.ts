import type { ServerModule } from '../../serverModule.ts';

export const wishlistModule: ServerModule = {};
