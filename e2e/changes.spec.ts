import {
  findButton,
  findLabel,
  findText,
  openTracker,
  payAtCheckout,
  pressButton,
  signIn,
} from './support/actions';
import {
  addAdjustment,
  addAdult,
  createSoldBooking,
  FOUR_NAMES,
  openAsStaff,
  openChangeScreen,
  removeTraveller,
  saveChange,
  TIERED_PACKAGE,
} from './support/changeActions';
import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/network';
import { recordCashPayment } from './support/staffBookingActions';

test("a charge and a credit on the trip reach the traveller's statement", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  const booking = await createSoldBooking(scenario);
  await scenario.moveBooking(booking, ['confirmed', 'on_trip']);
  await openChangeScreen(page);

  await addAdjustment(page, 'Charge', 'Extra night in Gulmarg', '4500');
  await addAdjustment(page, 'Credit', 'Gondola closed by wind', '2000');
  await expect(findLabel(page, 'New total: ₹37,500')).toBeVisible();
  await expect(findLabel(page, 'Aarav will owe: ₹2,500')).toBeVisible();
  await saveChange(page, 'Agreed by phone');

  await expect(findText(page, 'On trip').first()).toBeVisible();
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await expect(
    findText(travellerPage, 'Changed: Agreed by phone'),
  ).toBeVisible();
  await expect(
    findLabel(travellerPage, 'Gondola closed by wind: −₹2,000'),
  ).toBeVisible();
  await expect(findLabel(travellerPage, 'Left to pay: ₹2,500')).toBeVisible();
});

test('a credit whose response is lost becomes one refund that awaits approval', async ({
  page,
  scenario,
}) => {
  await createSoldBooking(scenario);
  await openChangeScreen(page);
  await addAdjustment(page, 'Credit', 'A smaller room', '4500');
  await expect(findLabel(page, 'We will owe Aarav: ₹4,500')).toBeVisible();
  await dropNextResponse(page, '**/changes');

  await saveChange(page, 'The hotel moved you');
  await pressButton(page, 'Try again');

  await expect(
    findLabel(page, 'Trip total, including GST: ₹30,500'),
  ).toBeVisible();
  await expect(findButton(page, /^₹4,500 refund/)).toBeVisible();
});

test('one of four adults leaves for a fee, and the seat returns', async ({
  page,
  scenario,
}) => {
  const booking = await createSoldBooking(scenario, {
    packageFields: TIERED_PACKAGE,
    travellerNames: FOUR_NAMES,
  });
  await openChangeScreen(page);

  await removeTraveller(page, 'Kabir Sharma');
  await expect(findText(page, '3 adults · 1 room')).toBeVisible();
  await expect(
    findLabel(page, 'Cancellation fee, 20%: + ₹2,600'),
  ).toBeVisible();
  await saveChange(page, 'Kabir has exams');

  await expect(
    findLabel(page, 'Trip total, including GST: ₹35,600'),
  ).toBeVisible();
  const { departures } = await scenario.guest.get(
    `/packages/${booking.packageId}`,
  );
  expect(departures[0].seatsLeft).toBe(7);
});

test('an added adult pays the price that the booking was sold at, while a seat is free', async ({
  page,
  scenario,
}) => {
  const booking = await createSoldBooking(scenario, {
    packageFields: {},
    seatsTotal: 3,
  });
  await scenario.staff.patch(`/staff/packages/${booking.packageId}`, {
    pricePerPersonPaise: 15_000_00,
  });
  await openChangeScreen(page);

  await addAdult(page, 'Kamla Sharma');
  await saveChange(page, 'Your grandmother joins');

  await expect(
    findLabel(page, 'Trip total, including GST: ₹38,997'),
  ).toBeVisible();
  await expect(findLabel(page, 'Left to pay: ₹12,999')).toBeVisible();
  await expect(findText(page, 'Advance paid').first()).toBeVisible();

  await findText(page, 'Change booking').click();
  await addAdult(page, 'Om Sharma');
  await expect(findText(page, 'Only 0 seats left')).toBeVisible();
  await expect(findButton(page, 'Save and tell Aarav')).toBeDisabled();
});

test('an advance of 10% with the rest on arrival gives a voucher', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await createSoldBooking(scenario, { daysAhead: 2, paymentCount: 0 });
  await openAsStaff(page);

  await findText(page, 'Payment terms').click();
  await page.getByRole('radio', { name: '10%' }).click();
  await page.getByRole('radio', { name: 'On arrival' }).click();
  await pressButton(page, 'Save terms');
  await recordCashPayment(page, '3,500');

  await expect(findText(page, 'Advance paid').first()).toBeVisible();
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await expect(
    findLabel(travellerPage, 'Due on arrival: ₹31,500'),
  ).toBeVisible();
  await expect(findText(travellerPage, 'Balance due on arrival')).toBeVisible();
  await findText(travellerPage, 'Trip pass').click();
  await expect(findText(travellerPage, '₹31,500 due on arrival')).toBeVisible();
});

test('a balance over the UPI limit is paid in two parts, which share one cashback', async ({
  page,
  scenario,
}) => {
  await createSoldBooking(scenario, {
    packageFields: { pricePerPersonPaise: 93_750_00 },
    paymentCount: 1,
  });
  await signIn(page);
  await openTracker(page);

  await pressButton(page, 'Pay balance');
  await findText(page, 'Pay a part now').click();
  await page.getByRole('radio', { name: 'UPI limit ₹1,00,000' }).click();
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Get ₹500 cashback')).toBeVisible();
  await payAtCheckout(page, 'Pay ₹1,00,000');
  await pressButton(page, 'Pay balance');
  await page.getByRole('checkbox', { name: /from your wallet/ }).click();
  await payAtCheckout(page, 'Pay ₹50,000');

  await expect(findLabel(page, 'Left to pay: ₹0')).toBeVisible();
  const traveller = await scenario.signIn();
  expect((await traveller.get('/me')).walletPaise).toBe(500_00);
});

test('a traveller corrects a name and adds an extra', async ({
  page,
  scenario,
}) => {
  await createSoldBooking(scenario, { packageFields: TIERED_PACKAGE });
  await signIn(page);
  await openTracker(page);

  await pressButton(page, /^Correct names/);
  await findLabel(page, 'Traveller 2').fill('Mira Sharma');
  await pressButton(page, 'Save names');
  await findText(page, 'Add an extra').click();
  await page.getByRole('checkbox', { name: /Gondola/ }).click();
  await pressButton(page, 'Add for ₹3,000');

  await expect(findText(page, 'Aarav Sharma, Mira Sharma')).toBeVisible();
  await expect(
    findLabel(page, 'Trip total, including GST: ₹30,000'),
  ).toBeVisible();
});
