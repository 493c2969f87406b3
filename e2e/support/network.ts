import type { Page, Route } from '@playwright/test';

interface Server {
  url: string;
}

function buildAppFilePattern(server: Server) {
  return new RegExp(`^http://127\\.0\\.0\\.1:(?!${new URL(server.url).port}/)`);
}

/** Node's `fetch`, because `route.fetch` rejects when the test ends during a request. */
async function serveAppFile(route: Route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? undefined,
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Runs in the page. Chromium's own offline flag does not reliably outlive a reload. */
function reportNetworkState() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOffline') !== 'true',
  });
  navigator.connection.dispatchEvent(new Event('change'));
}

async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.evaluate(
    (value) => sessionStorage.setItem('isOffline', value),
    String(isOffline),
  );
  await page.evaluate(reportNetworkState);
}

/** Cuts the API and its socket. The app's own files still load, as on a phone. */
export async function goOffline(page: Page, server: Server) {
  await page.route(buildAppFilePattern(server), serveAppFile);
  await page.addInitScript(reportNetworkState);
  await setOffline(page, true);
}

export async function goOnline(page: Page, server: Server) {
  await setOffline(page, false);
  await page.unroute(buildAppFilePattern(server));
}
