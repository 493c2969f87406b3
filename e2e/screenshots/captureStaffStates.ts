import { test, type Page } from '@playwright/test';
import { signIn } from '../support/actions';
import { STAFF_EMAIL } from '../support/scenario';
import { captureLargeText } from './capture';
import { captureStates } from './captureStates';

/**
 * Signs in as staff, and captures each screen in every state and at 200% text.
 * Pass at most six `screens`: each relaunches the app, and more can exceed RATE_LIMIT_PER_USER.
 */
export async function captureStaffStates(
  page: Page,
  server: { url: string },
  screens: Parameters<typeof captureStates>[2][],
) {
  await signIn(page, STAFF_EMAIL);
  for (const screen of screens) {
    const name = `staff-states/${screen.name}`;
    await test.step(name, async () => {
      await captureStates(page, server, { ...screen, name });
      await captureLargeText(page, name);
    });
  }
}
