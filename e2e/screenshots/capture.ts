import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

async function waitUntilPainted(page: Page) {
  await page.evaluate(async () => {
    // A list measures its rows over several frames after a resize.
    for (let frame = 0; frame < 6; frame += 1)
      await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  });
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || image.loading === 'lazy',
    ),
  );
}

/** Saves the current screen at both widths, light and dark, as screenshots/<name>-…png. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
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
