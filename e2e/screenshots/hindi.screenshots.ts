import type { Page } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  payAtCheckout,
  pressButton,
  signIn,
  submitSignIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { hindi, matchPrefix } from '../support/hindi';
import { goOffline } from '../support/network';
import { captureLargeText, captureScreen } from './capture';

test.use({ demoData: true, locale: 'hi-IN' });

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(findText(page, text).first()).toBeVisible();
  await expect(findLabel(page, hindi('common.loading'))).toHaveCount(0);
  await captureScreen(page, `hindi/${name}`);
  await captureLargeText(page, `hindi/${name}`);
}

function goBack(page: Page) {
  return pressButton(page, hindi('common.back'));
}

function closeSheet(page: Page) {
  return pressButton(page, hindi('common.close'));
}

test('discovery', async ({ page, server }) => {
  await launchApp(page);
  await captureWithText(page, 'English', '01-sign-in');
  await submitSignIn(page);
  await captureWithText(page, hindi('common.categoryYatra'), '02-home');
  await pressButton(page, hindi('wishlist.title'));
  await captureWithText(page, hindi('wishlist.title'), '03-wishlist');
  await goBack(page);

  await openTab(page, hindi('common.tabBudget'));
  await captureWithText(page, /बजट में हैं$/, '04-budget');

  await openTab(page, hindi('common.tabExplore'));
  await captureWithText(page, /^\d+ पैकेज$/, '05-explore');
  await pressButton(page, hindi('explore.filters'));
  await captureWithText(page, /^\d+ पैकेज दिखाएँ$/, '06-filters');
  await closeSheet(page);
  await pressButton(page, /^क्रम/);
  await captureWithText(page, hindi('explore.sortTitle'), '07-sort');
  await closeSheet(page);
  await page.getByRole('searchbox').fill('गुलमर्ग तीर्थ 4 दिन 20 हज़ार तक');
  await captureWithText(page, hindi('explore.noMatchesTitle'), '08-no-match');

  await pressButton(page, hindi('map.open'));
  await captureWithText(page, hindi('map.hint'), '09-map');
  await pressButton(page, hindi('map.pinLabel', { name: 'गुलमर्ग' }));
  await captureWithText(page, 'Gulmarg Snow Escape', '10-destination');
  await goBack(page);
  await pressButton(page, hindi('reels.title'));
  await captureWithText(page, hindi('reels.view'), '11-reels');
  await goBack(page);

  await openTab(page, hindi('common.tabHome'));
  await goOffline(page, server);
  await captureWithText(page, /का मौसम$/, '12-home-offline');
});

test('the account, chat and reviews', async ({ page, scenario }) => {
  await signIn(page);
  await openTab(page, hindi('common.tabProfile'));
  await captureWithText(page, /^₹/, '20-profile');
  await pressButton(page, hindi('account.editDetails'));
  await captureWithText(page, hindi('account.fullName'), '21-details');
  await goBack(page);
  await pressButton(page, matchPrefix(hindi('rewards.title')));
  await captureWithText(page, hindi('rewards.reasonStreak'), '22-rewards');
  await pressButton(page, hindi('rewards.calendar'));
  await captureWithText(page, /^\d+ चेक-इन$/, '23-calendar');
  await closeSheet(page);
  await goBack(page);
  await pressButton(page, matchPrefix(hindi('common.chatWithUs')));
  await captureWithText(page, 'Thank you!', '24-chat');
  await goBack(page);
  await pressButton(page, hindi('reviews.hiddenAuthors'));
  await captureWithText(
    page,
    hindi('reviews.noHiddenAuthorsTitle'),
    '25-hidden-authors',
  );
  await goBack(page);
  await pressButton(page, hindi('deletion.title'));
  await captureWithText(page, hindi('deletion.effectsTitle'), '26-deletion');
  await goBack(page);
  await pressButton(page, hindi('account.signOut'));
  await captureWithText(page, hindi('account.signOutTitle'), '27-sign-out');

  const { items } = await (await scenario.signIn()).get('/bookings');
  const { id } = items.find(({ status }) => status === 'completed');
  const { packageId } = items.find(
    ({ packageTitle }) => packageTitle === 'Dal Lake Romance',
  );
  await page.goto(`/packages/${packageId}/reviews`);
  await captureWithText(page, hindi('reviews.verifiedTraveller'), '28-reviews');
  await findButton(page, /के रिव्यू के विकल्प$/)
    .first()
    .click();
  await captureWithText(page, hindi('reviews.report'), '29-review-options');
  await pressButton(page, matchPrefix(hindi('reviews.report')));
  await captureWithText(page, hindi('reviews.sendReport'), '30-report');
  await page.goto(`/bookings/${id}`);
  await pressButton(page, hindi('reviews.write'));
  await pressButton(page, hindi('reviews.post'));
  await captureWithText(
    page,
    hindi('reviews.ratingMissing'),
    '31-review-editor',
  );
});

async function openPackage(page: Page, scenario, title: string) {
  const { items } = await scenario.guest.get(
    `/packages?search=${encodeURIComponent(title)}`,
  );
  await page.goto(`/packages/${items.find((item) => item.title === title).id}`);
}

test('booking, payment and a split', async ({ page, scenario }) => {
  await signIn(page, 'kamla.devi@example.com');
  await openPackage(page, scenario, 'Sacred Srinagar');
  await captureWithText(page, hindi('travelPackage.departures'), '40-package');
  await findText(
    page,
    hindi('travelPackage.refundPolicy'),
  ).scrollIntoViewIfNeeded();
  await captureWithText(
    page,
    hindi('travelPackage.refundPolicy'),
    '41-package-terms',
  );
  await pressButton(page, hindi('bookingForm.book'));
  await captureWithText(page, /देकर बुक करें/, '42-date');
  await pressButton(page, hindi('common.continue'));
  await pressButton(page, hindi('common.continue'));
  await captureWithText(page, hindi('common.nameMissing'), '43-travellers');
  await findLabel(page, hindi('party.mobileNumber')).fill('98765 43210');
  await findLabel(page, hindi('party.numberedTraveller', { position: 2 })).fill(
    'राम प्रसाद',
  );
  await pressButton(page, hindi('common.continue'));
  await captureWithText(page, hindi('payment.payWith'), '44-review');
  await payAtCheckout(page, /^(पूरे )?₹[\d,]+ (एडवांस )?दें$/, 'Fail');
  await captureWithText(
    page,
    hindi('payment.failedTitle'),
    '45-payment-failed',
  );
  await goBack(page);
  await captureWithText(page, hindi('tracker.payAdvance'), '46-hold');
  await pressButton(page, hindi('tracker.payAdvance'));
  await page.getByRole('radio', { name: hindi('payment.split') }).click();
  await pressButton(page, /^₹[\d,]+ आपस में बाँटें$/);
  await findLabel(page, hindi('split.friendMobile', { index: 1 })).fill(
    '98765 43211',
  );
  await captureWithText(page, hindi('split.payerCount'), '47-split-form');
  await pressButton(page, hindi('split.createLinks'));
  await captureWithText(page, hindi('split.collected'), '48-split-progress');
});

test('a private trip and an enquiry', async ({ page, scenario }) => {
  await signIn(page);
  await openPackage(page, scenario, 'Winter in Kashmir');
  await captureWithText(
    page,
    hindi('travelPackage.whereYouStay'),
    '50-private-trip',
  );
  await pressButton(page, hindi('bookingForm.book'));
  await captureWithText(page, hindi('party.adults'), '51-calendar');
  await goBack(page);
  await findButton(page, /^पूछें या/)
    .first()
    .click();
  await captureWithText(page, hindi('enquiry.send'), '52-enquiry');
  await page.goto(`/claim/${'a'.repeat(43)}`);
  await captureWithText(page, hindi('claim.title'), '53-claim');
});

test('a booked trip', async ({ page }) => {
  await signIn(page);
  await openTab(page, hindi('common.tabTrips'));
  await captureWithText(page, hindi('trips.upcoming'), '60-trips');
  await findText(page, 'Dal Lake Romance').last().click();
  await captureWithText(page, hindi('tracker.live'), '61-tracker');
  await pressButton(page, matchPrefix(hindi('tracker.voucher')));
  await captureWithText(page, hindi('voucher.saved'), '62-pass');
  await goBack(page);
  await pressButton(page, matchPrefix(hindi('tracker.getReady')));
  await captureWithText(page, hindi('checklist.privacyNote'), '63-checklist');
  await goBack(page);
  await pressButton(page, hindi('tracker.payBalance'));
  await captureWithText(page, hindi('payment.payWith'), '64-balance');
  await goBack(page);
  await pressButton(page, hindi('tracker.cancelBooking'));
  await captureWithText(page, 'अब तक जमा', '65-cancellation');
  await pressButton(page, 'हाँ, बुकिंग रद्द करें');
  await captureWithText(page, 'मंज़ूरी बाकी', '66-refund');
});
