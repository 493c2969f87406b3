import type { ServerModule } from '../../serverModule.ts';

export const reschedulingModule: ServerModule = {};
