import type { Context } from '../../src/context.ts';
import {
  getOperator,
  updateOperator,
} from '../../src/modules/operator/queries.ts';

const DEMO_PHONE = '+919876543200';

export async function seedOperator({ pool }: Context): Promise<void> {
  await updateOperator(pool, {
    ...(await getOperator(pool)),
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
  });
}
