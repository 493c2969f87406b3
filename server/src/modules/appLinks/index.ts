import type { ServerModule } from '../../serverModule.ts';
import { createWellKnownRouter } from './wellKnownRouter.ts';

export const appLinksModule: ServerModule = {
  createRouter: createWellKnownRouter,
};
