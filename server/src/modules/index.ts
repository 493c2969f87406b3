import type { ServerModule } from '../serverModule.ts';
import { bookingsModule } from './bookings/index.ts';
import { cancellationsModule } from './cancellations/index.ts';
import { catalogueModule } from './catalogue/index.ts';
import { healthModule } from './health/index.ts';
import { mediaModule } from './media/index.ts';
import { notificationsModule } from './notifications/index.ts';
import { operatorModule } from './operator/index.ts';
import { paymentsModule } from './payments/index.ts';
import { rewardsModule } from './rewards/index.ts';
import { usersModule } from './users/index.ts';

export const modules: ServerModule[] = [
  healthModule,
  catalogueModule,
  usersModule,
  operatorModule,
  mediaModule,
  bookingsModule,
  paymentsModule,
  cancellationsModule,
  rewardsModule,
  notificationsModule,
];
