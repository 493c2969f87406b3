import { expect, type Page, type Route } from '@playwright/test';
import { findButton, findLabel, findText, launchApp } from '../support/actions';
import { goOffline, goOnline } from '../support/network';
import { captureScreen, SMALL_VIEWPORT } from './capture';

const SERVER_FAILURE = {
  code: 'internal_error',
  message: 'Something went wrong on our side. Please try again.',
};
const OFFLINE_MESSAGE = "This will load when you're back online.";
const OFFLINE_BANNER = /^You're offline[.,]/;

interface ScreenStates {
  /** The prefix of the file names, such as `trips/pass`. */
  name: string;
  /** Matches the path and query of the GET requests that the screen needs. */
  requestPath: RegExp;
  /** Opens the screen or sheet, starting from the app's first tab. */
  openScreen: () => Promise<unknown>;
  /** Text that shows only with the data. */
  loadedText: string | RegExp;
}

/** Keeps the session, but neither the saved responses nor the query cache. */
async function relaunchWithoutCachedData(page: Page) {
  // Until the page unloads, the app could write them again.
  await page.evaluate(() =>
    addEventListener('pagehide', () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('pamposh.saved'))
        .forEach((key) => localStorage.removeItem(key)),
    ),
  );
  await launchApp(page);
}

/**
 * Relaunches the app and captures one screen or sheet as <name>-loading, -offline,
 * -failed, -loaded and -offline-saved. It leaves the screen open, loaded and online.
 */
export async function captureStates(
  page: Page,
  server: { url: string },
  { name, requestPath, openScreen, loadedText }: ScreenStates,
) {
  async function captureState(state: string, ...expectedElements) {
    const expectState = () =>
      Promise.all(
        expectedElements.map((element) =>
          expect(element.last(), `${name}-${state}`).toBeVisible(),
        ),
      );
    await expectState();
    await page.setViewportSize(SMALL_VIEWPORT);
    // A skeleton is often taller than the screen, and would scroll the header away.
    // The refetch that follows the socket's opening can remount the element during the scroll.
    if (state !== 'loading')
      await expect(() =>
        expectedElements[0].last().scrollIntoViewIfNeeded(),
      ).toPass();
    await captureScreen(page, `${name}-${state}`);
    await expectState();
  }

  const isScreenUrl = (url: URL) =>
    url.origin === server.url && requestPath.test(url.pathname + url.search);
  const heldRoutes: Route[] = [];
  let handleRequest = (route: Route): unknown => heldRoutes.push(route);
  await page.route(isScreenUrl, (route) =>
    route.request().method() === 'GET'
      ? handleRequest(route)
      : route.fallback(),
  );
  await relaunchWithoutCachedData(page);
  await openScreen();
  await captureState('loading', findLabel(page, 'Loading'));

  await goOffline(page, server);
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await captureState('offline', findText(page, OFFLINE_MESSAGE));

  handleRequest = (route) =>
    route.fulfill({ status: 500, json: SERVER_FAILURE });
  await goOnline(page, server);
  await captureState('failed', findText(page, SERVER_FAILURE.message));

  await page.unroute(isScreenUrl);
  await findButton(page, 'Try again').last().click();
  await expect(findLabel(page, 'Loading')).toHaveCount(0);
  await captureState('loaded', findText(page, loadedText));

  await goOffline(page, server);
  await captureState(
    'offline-saved',
    findText(page, loadedText),
    findText(page, OFFLINE_BANNER),
  );
  await goOnline(page, server);
}
