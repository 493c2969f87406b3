import type { ServerModule } from '../../serverModule.ts';
import { bookingRoutes } from './routes.ts';
import { bookingStatusEventSchema } from './schemas.ts';
import { sendBalanceReminders } from './reminders/sendBalanceReminders.ts';
import { staffBookingRoutes } from './staffRoutes.ts';
import { bookingStatusTopic } from './status/statusChanges.ts';
import { calendarRoutes } from './creation/calendarRoutes.ts';

export const bookingsModule: ServerModule = {
  routes: [...bookingRoutes, ...staffBookingRoutes, ...calendarRoutes],
  scheduledTasks: [{ run: sendBalanceReminders, intervalSeconds: 60 }],
  topics: [bookingStatusTopic],
  socketEvents: [bookingStatusEventSchema],
};
