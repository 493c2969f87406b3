import type { ServerModule } from '../../serverModule.ts';
import {
  dealTickTopic,
  publishDealTick,
  publishDealTransitions,
} from './dealEvents.ts';
import { dealRoutes } from './routes.ts';
import { dealTickEventSchema } from './schemas.ts';

export const dealsModule: ServerModule = {
  routes: dealRoutes,
  scheduledTasks: [
    { intervalSeconds: 5, run: publishDealTransitions },
    { intervalSeconds: 60, run: publishDealTick },
  ],
  topics: [dealTickTopic],
  socketEvents: [dealTickEventSchema],
};
