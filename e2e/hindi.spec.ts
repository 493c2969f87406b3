import {
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  payAtCheckout,
  pressButton,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

const TITLE = 'Amarnath Yatra by Baltal';

test('a pilgrim books a yatra in Hindi, and opens its pass offline', async ({
  page,
  scenario,
  server,
}) => {
  const { id: packageId } = await scenario.createPackage({
    title: TITLE,
    category: 'yatra',
    destinationIds: ['amarnath-cave'],
    minAge: 13,
    maxAge: 70,
  });
  await scenario.createDeparture({ packageId });
  await launchApp(page);
  await pressButton(page, 'हिंदी');
  await submitSignIn(page);

  await findText(page, 'तीर्थ यात्रा').click();
  await findText(page, '4 दिन · अमरनाथ गुफा').click();
  await pressButton(page, 'बुक करें');
  await pressButton(page, 'आगे बढ़ें');
  await findLabel(page, 'मुख्य यात्री').fill('राम प्रसाद');
  await findLabel(page, 'मुख्य यात्री की उम्र').fill('62');
  await findLabel(page, 'मोबाइल नंबर').fill('98765 43210');
  await findLabel(page, 'यात्री 2').fill('कमला देवी');
  await findLabel(page, 'यात्री 2 की उम्र').fill('60');
  await pressButton(page, 'आगे बढ़ें');
  await payAtCheckout(page, '₹5,200 एडवांस दें');
  await expect(findButton(page, 'बाकी रकम दें')).toBeVisible();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('operatorName'),
  );

  await goOffline(page, server);
  await launchApp(page);
  await openTab(page, 'यात्राएँ');
  await findText(page, TITLE).last().click();
  await pressButton(page, /^ट्रिप पास/);

  await expect(findText(page, 'इस फ़ोन में सेव है')).toBeVisible();
  await expect(findText(page, 'राम प्रसाद, कमला देवी')).toBeVisible();
  await expect(findText(page, /^इंटरनेट नहीं है।/)).toBeVisible();
  expect((await scenario.signIn()).user.locale).toBe('hi');
});
