import { setTimeout } from 'node:timers/promises';
import type { Page } from '@playwright/test';

const WRITE_METHODS = ['POST', 'PUT', 'PATCH'];

const offlinePages = new WeakSet<Page>();

/** Runs in the page. `context.setOffline` would also block the app's own files. */
function reportNetworkState() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOffline') === null,
  });
  navigator.connection.dispatchEvent(new Event('change'));
}

/** Runs in the page. The route of `goOffline` misses a request that is already in flight. */
export function rejectResponsesWhileOffline(serverUrl: string) {
  const sendRequest = window.fetch;
  window.fetch = async (...args) => {
    const response = await sendRequest(...args);
    if (!navigator.onLine && response.url.startsWith(serverUrl))
      throw new TypeError('Failed to fetch');
    return response;
  };
}

/** Cuts the API and its socket. The app still launches, as on a phone. */
export async function goOffline(page: Page, server: { url: string }) {
  offlinePages.add(page);
  await page.route(`${server.url}/**`, (route) =>
    route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/\/ws(\?|$)/, (socket) =>
    offlinePages.has(page) ? socket.close() : socket.connectToServer(),
  );
  await page.addInitScript(reportNetworkState);
  await page.evaluate(() => sessionStorage.setItem('isOffline', 'true'));
  await page.evaluate(reportNetworkState);
}

export async function goOnline(page: Page, server: { url: string }) {
  offlinePages.delete(page);
  await page.unroute(`${server.url}/**`);
  await page.evaluate(() => sessionStorage.removeItem('isOffline'));
  await page.evaluate(reportNetworkState);
}

/** The server handles each request to `url` at once, and the app hears `delayMs` later. */
export function delayResponses(page: Page, url: string, delayMs: number) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    await setTimeout(delayMs);
    await route.fulfill({ response });
  });
}

/** The server handles the next write to `url`, and the app never hears its answer. */
export function dropNextResponse(page: Page, url: string) {
  let hasDropped = false;
  return page.route(url, async (route) => {
    if (hasDropped || !WRITE_METHODS.includes(route.request().method()))
      return route.fallback();
    hasDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
