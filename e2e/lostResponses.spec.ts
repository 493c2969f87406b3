import type { Page } from '@playwright/test';
import { waitUntilStored } from './support/accountActions';
import {
  fillBookingForm,
  findLabel,
  findText,
  launchApp,
  openBookingForm,
  openTracker,
  payAtCheckout,
  pressButton,
  signIn,
} from './support/actions';
import {
  openStaffInbox,
  openSupportChat,
  sendChatText,
} from './support/communityActions';
import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/network';
import { STAFF_EMAIL } from './support/scenario';
import {
  openStaffBooking,
  recordCashPayment,
} from './support/staffBookingActions';

/** Forwards what the app sends on its socket, and drops all that the server sends back. */
function dropSocketEvents(page: Page) {
  return page.routeWebSocket(/\/ws\?/, (socket) =>
    socket.connectToServer().onMessage(() => {}),
  );
}

test('a traveller whose booking response is lost pays for that hold', async ({
  page,
  scenario,
  server,
}) => {
  await scenario.createDeparture({ seatsTotal: 3 });
  await signIn(page);
  await openBookingForm(page);
  await fillBookingForm(page);
  await dropNextResponse(page, `${server.url}/bookings`);
  await pressButton(page, 'Pay advance ₹5,200');

  await pressButton(page, 'Continue to payment');
  await payAtCheckout(page, 'Pay ₹5,200');

  await expect(findLabel(page, 'Paid: ₹5,200')).toBeVisible();
});

test('staff whose Record payment response is lost are told that it is recorded', async ({
  page,
  scenario,
  server,
  openSecondPhone,
}) => {
  await scenario.createPaidBooking();
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await dropNextResponse(page, `${server.url}/staff/bookings/*/payments`);

  await recordCashPayment(page, '10,000');

  await expect(findText(page, '₹10,000 is recorded')).toBeVisible();
  await expect(findLabel(travellerPage, 'Paid: ₹15,200')).toBeVisible();
});

test('a chat message whose acknowledgement is lost shows as delivered', async ({
  page,
  openSecondPhone,
}) => {
  await dropSocketEvents(page);
  await signIn(page);
  await openSupportChat(page);
  const staffPage = await openSecondPhone();
  await openStaffInbox(staffPage);

  await sendChatText(page, 'Is the gondola open?');

  await expect(findText(staffPage, 'Is the gondola open?')).toBeVisible();
  await expect(
    findLabel(page, /^You: Is the gondola.* · Sent\)$/),
  ).toBeVisible();
});

test("a staff phone that missed an erasure drops the user's data when it next starts", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openSupportChat(travellerPage);
  await sendChatText(travellerPage, 'My passport is Z1234567');
  await dropSocketEvents(page);
  await openStaffInbox(page);
  await findText(page, 'My passport is Z1234567').click();
  await waitUntilStored(page, 'chat', 'Z1234567');
  await (await scenario.signIn()).delete('/me');
  await scenario.advanceClock(15 * 24 * 3600);

  await launchApp(page);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Z1234567');
});
