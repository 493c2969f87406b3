import type { Context } from '../../src/context.ts';
import { getPackage } from '../../src/modules/catalogue/packages/getPackage.ts';
import { createStaffEnquiry } from '../../src/modules/enquiries/editEnquiries.ts';
import { submitEnquiry } from '../../src/modules/enquiries/submitEnquiry.ts';
import { createQuotation } from '../../src/modules/quotations/editQuotations.ts';
import type { QuotationInput } from '../../src/modules/quotations/schemas.ts';
import { MAX_OPTION_COUNT } from '../../src/shared/enquiryRules.ts';
import { addCalendarDays } from '../../src/utils/calendarDates.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import {
  DEMO_TRAVELLER_NAME,
  signInDemoStaff,
  signInDemoUser,
} from './demoUsers.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';

const LEAD_DAYS = 45;

/** Offers the package's tiers `LEAD_DAYS` into its availability, or on its last date. */
async function buildInput(
  context: Context,
  packageId: string,
  travellers: number,
): Promise<QuotationInput> {
  const { availability, tiers } = await getPackage(context, packageId);
  if (!availability)
    throw new Error(`buildInput: no availability (packageId=${packageId})`);
  const startDate = addCalendarDays(availability.startDate, LEAD_DAYS);
  return {
    packageId,
    startDate:
      startDate < availability.endDate ? startDate : availability.endDate,
    travellers,
    options: tiers.slice(0, MAX_OPTION_COUNT).map(({ id }) => ({ tierId: id })),
  };
}

export async function seedQuotations(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  const staff = await signInDemoStaff(context);

  const lastWeek = backdateContext(context, 6);
  const groupInput = await buildInput(
    context,
    catalogue.getPackageId('Classic Kashmir for Two'),
    16,
  );
  const groupEnquiry = await createStaffEnquiry(lastWeek, staff, {
    ...groupInput,
    name: 'Sanjay Iyer',
    phone: '+919845011223',
    notes: 'Waiting for his finance team.',
  });
  await createQuotation(lastWeek, staff, groupEnquiry.id, {
    ...groupInput,
    options: groupInput.options.map((option) => ({
      ...option,
      adjustments: [{ description: 'Group rate', amountPaise: -8_000_00 }],
    })),
  });

  const { userId } = await signInDemoUser(context, DEMO_TRAVELLER_NAME);
  const input = await buildInput(
    context,
    catalogue.getPackageId('Gurez, the Hidden Valley'),
    2,
  );
  const enquiry = await submitEnquiry(
    context,
    { source: 'app', userId, ipAddress: '127.0.0.1' },
    {
      ...input,
      name: DEMO_TRAVELLER_NAME,
      phone: '+919876543210',
      message: 'Could we have a slow last morning?',
    },
  );
  await createQuotation(context, staff, enquiry.id, {
    ...input,
    note: 'We have kept the last morning free, as you asked. The cab leaves when you are ready.',
  });
}
