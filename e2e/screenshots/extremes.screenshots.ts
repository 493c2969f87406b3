import {
  findButton,
  findLabel,
  findText,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import { sendChatText } from '../support/communityActions';
import { expect, test } from '../support/fixtures';
import { getDateInDays } from '../support/scenario';
import { captureLargeText, captureScreen } from './capture';

const LONG_TITLE =
  'Grand Kashmir Honeymoon with Gurez, Sonamarg and Doodhpathri';
const TRAVELLER_NAMES = [
  'लक्ष्मीनारायण विश्वनाथ श्रीवास्तव',
  'محمد عبدالرحمٰن قریشی',
  'Venkatanarasimharajuvaripeta Subramaniam',
  'प्रियदर्शिनी चतुर्वेदी',
  'فاطمہ زہرا اندرابی',
  'Meera Sharma',
  'ऋषिकेश द्विवेदी',
  'غلام نبی بٹ',
  'Anne-Marie D’Souza',
  'Om',
];

async function captureWithText(page, text: string | RegExp, name: string) {
  await findText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(findLabel(page, 'Loading')).toHaveCount(0);
  await captureScreen(page, `extremes/${name}`);
  await captureLargeText(page, `extremes/${name}`);
}

test.beforeEach(async ({ page, scenario }) => {
  const { id: packageId } = await scenario.createPackage({
    title: LONG_TITLE,
    days: 21,
    pricePerPersonPaise: 10_00_000_00,
    destinationIds: ['srinagar', 'dal-lake', 'gulmarg', 'pahalgam'],
    checklist: ['Postpaid SIM'],
    featured: true,
  });
  const departure = await scenario.createDeparture({
    packageId,
    seatsTotal: 120,
  });
  for (const dayCount of [70, 80]) {
    const startDate = getDateInDays(dayCount);
    await scenario.createDeparture({ packageId, startDate, seatsTotal: 120 });
  }
  const traveller = await scenario.signIn();
  await traveller.patch('/me', { name: TRAVELLER_NAMES[0] });
  const booking = await scenario.createBooking(traveller, departure, {
    travellerNames: TRAVELLER_NAMES,
  });
  await scenario.payBooking(traveller, booking, 'card');
  await signIn(page);
});

test('browsing and booking', async ({ page }) => {
  await captureWithText(page, 'Your next trip', '01-home');
  await openTab(page, 'Profile');
  await captureWithText(page, 'Rewards', '02-profile');
  await openTab(page, 'Explore');
  await captureWithText(page, '1 package', '03-explore');
  await findText(page, LONG_TITLE).click();
  await captureWithText(page, '20 nights', '04-package');
  await captureWithText(page, /^Full refund if/, '05-departures');

  await pressButton(page, 'Book');
  for (let count = 2; count < TRAVELLER_NAMES.length; count += 1)
    await pressButton(page, 'More travellers');
  await captureWithText(page, /^₹1,00,00,000 in all/, '06-date');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Mobile number').fill('98765 43210');
  for (const [index, name] of TRAVELLER_NAMES.slice(1).entries())
    await findLabel(page, `Traveller ${index + 2}`).fill(name);
  await captureWithText(page, 'Traveller 2', '07-travellers');
  await pressButton(page, 'Continue');
  await expect(findButton(page, 'Edit')).toBeInViewport({ ratio: 1 });
  await captureWithText(page, /^Balance, due/, '08-review');
  await page.getByRole('radio', { name: 'EMI' }).click();
  await captureWithText(page, /never owe more/, '09-refund-terms');
  await page.getByRole('radio', { name: 'Split with friends' }).click();
  await pressButton(page, /^Split ₹/);
  await captureWithText(page, 'People paying', '10-split');
});

test('a booked trip', async ({ page }) => {
  await openTab(page, 'Trips');
  await captureWithText(page, 'Upcoming', '11-trips');
  await openTracker(page, LONG_TITLE);
  await captureWithText(page, 'Live', '12-tracker');
  await pressButton(page, /^Trip pass/);
  await captureWithText(page, 'Payment', '13-pass');
  await pressButton(page, 'Back');
  await pressButton(page, 'Pay balance');
  await captureWithText(page, 'Pay now', '14-balance');
  await pressButton(page, 'Back');
  await pressButton(page, 'Chat');
  await sendChatText(page, 'क्या गुलमर्ग का रास्ता खुला है?');
  await sendChatText(page, 'کیا ہم ہاؤس بوٹ پر ایک رات اور رک سکتے ہیں؟');
  await captureWithText(page, /Sent$/, '15-chat');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel booking');
  await expect(findButton(page, 'Yes, cancel booking')).toBeEnabled();
  await captureWithText(page, 'Paid so far', '16-cancel-sheet');
});
