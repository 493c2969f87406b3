import type { ServerModule } from '../../serverModule.ts';
import { createSiteRouter } from './siteRouter.ts';

export const siteModule: ServerModule = { createRouter: createSiteRouter };
