import type { ServerModule } from '../../serverModule.ts';

export const waitlistModule: ServerModule = {};
