import type { ServerModule } from '../../serverModule.ts';
import { bookingRoutes } from './routes.ts';
import { bookingStageEventSchema } from './schemas.ts';
import { sendBalanceReminders } from './sendBalanceReminders.ts';
import { staffBookingRoutes } from './staffRoutes.ts';
import { bookingStageTopic } from './stages.ts';

export const bookingsModule: ServerModule = {
  routes: [...bookingRoutes, ...staffBookingRoutes],
  scheduledTasks: [{ run: sendBalanceReminders, intervalSeconds: 60 }],
  topics: [bookingStageTopic],
  socketEvents: [bookingStageEventSchema],
};
