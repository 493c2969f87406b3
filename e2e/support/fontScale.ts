import type { Page } from '@playwright/test';

/**
 * Runs in the page, and scales the text that is mounted now up to each element's limit.
 * react-native-web drops `maxFontSizeMultiplier`, so it is read from React's props.
 */
function scaleTextElements(fontScale: number) {
  function getMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey]?.return;
    while (fiber && !(fiber.stateNode instanceof Element)) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;

  const textElements = [...document.querySelectorAll('#root *')].filter(
    (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node instanceof Text),
  );
  const rules = textElements.map((element) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textId ??= String(Math.random());
    // The browser ignores `calc(normal * 2)`, which leaves the line height normal.
    return `[data-text-id="${element.dataset.textId}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style id="font-scale">${rules.join('')}</style>`,
  );
}

/** Imitates a phone's text size setting on the current screen; 1 restores it. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('fontscalechange', { detail })),
    fontScale,
  );
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(scaleTextElements, fontScale);
}
