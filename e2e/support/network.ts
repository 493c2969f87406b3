import type { Page } from '@playwright/test';

const offlinePages = new WeakSet<Page>();

/** Runs in the page. `context.setOffline` would also block the app's own files. */
function reportNetworkState() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOffline') === null,
  });
  navigator.connection.dispatchEvent(new Event('change'));
}

/** Cuts the API and its socket. The app still launches, as on a phone. */
export async function goOffline(page: Page, server: { url: string }) {
  offlinePages.add(page);
  await page.route(`${server.url}/**`, (route) =>
    route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/\/ws\?/, (socket) =>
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
