import { createBatchRoute } from '../http/batchRoute.ts';
import type { ServerModule } from '../serverModule.ts';
import { accountsModule } from './accounts/index.ts';
import { advisoriesModule } from './advisories/index.ts';
import { appLinksModule } from './appLinks/index.ts';
import { auditModule } from './audit/index.ts';
import { bookingPagesModule } from './bookingPages/index.ts';
import { bookingsModule } from './bookings/index.ts';
import { cancellationsModule } from './cancellations/index.ts';
import { catalogueModule } from './catalogue/index.ts';
import { changesModule } from './changes/index.ts';
import { chatModule } from './chat/index.ts';
import { checklistsModule } from './checklists/index.ts';
import { dealsModule } from './deals/index.ts';
import { driversModule } from './drivers/index.ts';
import { enquiriesModule } from './enquiries/index.ts';
import { healthModule } from './health/index.ts';
import { staffHotelsModule } from './staffHotels/index.ts';
import { marginsModule } from './margins/index.ts';
import { mediaModule } from './media/index.ts';
import { notificationsModule } from './notifications/index.ts';
import { operationsModule } from './operations/index.ts';
import { operatorModule } from './operator/index.ts';
import { paymentsModule } from './payments/index.ts';
import { quotationsModule } from './quotations/index.ts';
import { receiptsModule } from './receipts/index.ts';
import { reelsModule } from './reels/index.ts';
import { reschedulingModule } from './rescheduling/index.ts';
import { reservationsModule } from './reservations/index.ts';
import { reviewsModule } from './reviews/index.ts';
import { rewardsModule } from './rewards/index.ts';
import { seasonsModule } from './seasons/index.ts';
import { siteModule } from './site/index.ts';
import { taxModule } from './tax/index.ts';
import { usersModule } from './users/index.ts';
import { vouchersModule } from './vouchers/index.ts';
import { waitlistModule } from './waitlist/index.ts';
import { weatherModule } from './weather/index.ts';
import { wishlistModule } from './wishlist/index.ts';

const featureModules: ServerModule[] = [
  healthModule,
  catalogueModule,
  usersModule,
  appLinksModule,
  operatorModule,
  mediaModule,
  bookingsModule,
  paymentsModule,
  cancellationsModule,
  rewardsModule,
  notificationsModule,
  weatherModule,
  receiptsModule,
  taxModule,
  dealsModule,
  staffHotelsModule,
  seasonsModule,
  reelsModule,
  wishlistModule,
  chatModule,
  reviewsModule,
  accountsModule,
  operationsModule,
  marginsModule,
  auditModule,
  vouchersModule,
  driversModule,
  reservationsModule,
  advisoriesModule,
  reschedulingModule,
  changesModule,
  checklistsModule,
  waitlistModule,
  enquiriesModule,
  quotationsModule,
  bookingPagesModule,
  siteModule,
];

const batchRoute = createBatchRoute(
  featureModules.flatMap((module) => module.routes ?? []),
);

export const modules: ServerModule[] = [
  ...featureModules,
  { routes: [batchRoute] },
];
