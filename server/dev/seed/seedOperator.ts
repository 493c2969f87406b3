import { changeOperator } from '../../src/modules/operator/changeOperator.ts';
import { signInDemoStaff } from './demoUsers.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';

const DEMO_PHONE = '+919876543200';
// Before the oldest demo booking, so that each has its tax documents.
const REGISTRATION_DAYS_AGO = 1000;

export async function seedOperator(context: DevContext): Promise<void> {
  await changeOperator(
    backdateContext(context, REGISTRATION_DAYS_AGO),
    await signInDemoStaff(context),
    {
      helplinePhone: DEMO_PHONE,
      whatsappPhone: DEMO_PHONE,
      email: 'hello@example.com',
      address:
        'First floor, Chinar House\nBoulevard Road, Dalgate\nSrinagar 190001',
      gstin: '01ABCDE1234F1ZE',
      tourismRegistrationNumber: 'JKEA00001234',
      aboutText: [
        'We began with one houseboat on Dal Lake and a notebook of guests. The office still looks out on the water, and the people who plan your trip grew up in the valley.',
        'We stay in every hotel before we book it, and we know each driver by name. When snow closes a pass, you hear it from us first.',
      ].join('\n\n'),
    },
  );
}
