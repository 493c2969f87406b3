import type { ServerModule } from '../../serverModule.ts';

export const checklistsModule: ServerModule = {};
