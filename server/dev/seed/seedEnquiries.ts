import { minutesInDay } from 'date-fns/constants';
import {
  createStaffEnquiry,
  editEnquiry,
} from '../../src/modules/enquiries/editEnquiries.ts';
import { submitEnquiry } from '../../src/modules/enquiries/submitEnquiry.ts';
import { addCalendarDays, toIndiaDate } from '../../src/utils/calendarDates.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import { signInDemoStaff } from './demoUsers.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';

const REPEAT_CUSTOMER = { name: 'Neha Sethi', phone: '+919811122334' };

export async function seedEnquiries(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  const staff = await signInDemoStaff(context);
  const today = toIndiaDate(context.clock.now());

  const lastSeason = backdateContext(context, 140);
  const lostEnquiry = await createStaffEnquiry(lastSeason, staff, {
    ...REPEAT_CUSTOMER,
    packageId: catalogue.getPackageId('Dal Lake Romance'),
    travellers: 2,
  });
  await editEnquiry(lastSeason, staff, lostEnquiry.id, {
    status: 'lost',
    lostReason: 'Plans changed',
  });

  await createStaffEnquiry(backdateContext(context, 2), staff, {
    name: 'Farah Khan',
    phone: '+919820033445',
    packageId: catalogue.getPackageId('Lidder Valley Family Trip'),
    travellers: 4,
    children: [{ age: 9, hasBed: true }],
    notes: 'Asked us to call after 6 pm.',
    assigneeId: staff.userId,
    followUpDate: today,
  });

  await submitEnquiry(
    backdateContext(context, 12 / minutesInDay),
    { source: 'site', userId: null, ipAddress: '127.0.0.1' },
    {
      ...REPEAT_CUSTOMER,
      packageId: catalogue.getPackageId('Classic Kashmir for Two'),
      startDate: addCalendarDays(today, 40),
      travellers: 2,
      message: 'Can we spend two nights in Gulmarg?',
    },
  );
}
