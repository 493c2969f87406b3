import type { Page } from '@playwright/test';
import { setFontScale } from '../support/fontScale';

export const SMALL_VIEWPORT = { width: 320, height: 640 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const TALL_VIEWPORT = { width: 390, height: 2400 };
const LARGE_FONT_SCALE = 2;

async function waitUntilPainted(page: Page) {
  await page.evaluate(async () => {
    // A list measures its rows over several frames after a resize.
    for (let frame = 0; frame < 6; frame += 1)
      await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  });
  // Unlike a phone, the browser scrolls a clipping view to reveal a moving sheet's controls.
  await page.evaluate(() =>
    document.querySelectorAll('div:has([role="dialog"])').forEach((view) => {
      if (getComputedStyle(view).overflowY === 'hidden') view.scrollTop = 0;
    }),
  );
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || image.loading === 'lazy',
    ),
  );
}

/** Saves the current screen at both widths, light and dark, as screenshots/<name>-…png. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of [SMALL_VIEWPORT, REGULAR_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilPainted(page);
      await page.screenshot({
        path: `screenshots/${name}-${viewport.width}-${colorScheme}.png`,
        animations: 'disabled',
      });
    }
  }
}

/**
 * Saves the current screen at 200% text, 390 wide and light: once at a phone's height,
 * and once tall enough to show what scrolls.
 */
export async function captureLargeText(page: Page, name: string) {
  for (const [suffix, viewport] of [
    ['large-text', REGULAR_VIEWPORT],
    ['large-text-tall', TALL_VIEWPORT],
  ] as const) {
    await page.setViewportSize(viewport);
    // The second pass scales the list rows that mount after the first.
    for (let pass = 0; pass < 2; pass += 1) {
      await waitUntilPainted(page);
      await setFontScale(page, LARGE_FONT_SCALE);
    }
    await waitUntilPainted(page);
    await page.screenshot({
      path: `screenshots/${name}-${suffix}.png`,
      animations: 'disabled',
    });
  }
  await setFontScale(page, 1);
  await page.setViewportSize(REGULAR_VIEWPORT);
  await waitUntilPainted(page);
}
