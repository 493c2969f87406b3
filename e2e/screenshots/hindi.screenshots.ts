import type { Page } from '@playwright/test';
import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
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
