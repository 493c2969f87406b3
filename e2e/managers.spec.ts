import { findText, openTab, pressButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { STAFF_EMAIL } from './support/scenario';

const COLLEAGUE_EMAIL = 'asha.koul@example.com';

test("a demotion closes the audit log on the colleague's phone", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await scenario.signIn(COLLEAGUE_EMAIL);
  await scenario.staff.post('/staff/members', {
    email: COLLEAGUE_EMAIL,
    isManager: true,
  });
  const colleaguePage = await openSecondPhone();
  await signIn(colleaguePage, COLLEAGUE_EMAIL);
  await openTab(colleaguePage, 'More');
  await pressButton(colleaguePage, /Audit log/);
  await expect(findText(colleaguePage, 'Added to the staff')).toBeVisible();
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'More');
  await pressButton(page, /Staff members/);
  await pressButton(page, /Asha Koul/);
  await page.getByRole('radio', { name: /^Member/ }).click();

  await pressButton(page, 'Save');

  await expect(findText(colleaguePage, 'For managers only')).toBeVisible();
});
