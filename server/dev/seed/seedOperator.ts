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
    gstin: '01ABCDE1234F1ZE',
  });
}
