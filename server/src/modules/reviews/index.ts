import type { ServerModule } from '../../serverModule.ts';

export const reviewsModule: ServerModule = {};
