import type { Page } from '@playwright/test';
import { pressButton } from './actions';

/** The demo traveller's hold, split three ways. Returns the first friend's link. */
export async function createSplitHold(scenario): Promise<string> {
  const lead = await scenario.signIn();
  const hold = await scenario.createBooking(
    lead,
    await scenario.createDeparture(),
  );
  const { items } = await lead.post(`/bookings/${hold.id}/split-shares`, {
    shares: [
      { payerPhone: '98765 43210', amountPaise: 1_734_00 },
      { payerPhone: '98765 43211', amountPaise: 1_733_00 },
      { payerPhone: '98765 43219', amountPaise: 1_733_00 },
    ],
  });
  return items[1].url;
}

/** Goes from a share's link to the fake gateway's page. */
export async function startSharePayment(
  friendPage: Page,
  url: string,
  payerName: string,
) {
  await friendPage.goto(url);
  await friendPage.getByLabel('Your name').fill(payerName);
  await pressButton(friendPage, /^Pay ₹1,733/);
}
