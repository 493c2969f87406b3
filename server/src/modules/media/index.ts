import type { ServerModule } from '../../serverModule.ts';
import { createMediaRouter } from './mediaRouter.ts';

export const mediaModule: ServerModule = { createRouter: createMediaRouter };
