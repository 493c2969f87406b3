import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import serveFiles from 'serve-handler';
import { startDevServer } from './devServer';
import { rejectResponsesWhileOffline } from './network';
import { createScenario } from './scenario';

export { expect };

interface Fixtures {
  /** Set with `test.use`. Without it, the catalogue is empty. */
  demoData: boolean;
  server: Awaited<ReturnType<typeof startDevServer>>;
  scenario: Awaited<ReturnType<typeof createScenario>>;
  /** Opens the app as another phone would, with its own storage. */
  openSecondPhone: () => Promise<Page>;
}

async function connectToServer(context: BrowserContext, serverUrl: string) {
  await context.addInitScript(rejectResponsesWhileOffline, serverUrl);
  await context.addInitScript(
    (url) =>
      location.protocol === 'http:' && localStorage.setItem('apiBaseUrl', url),
    serverUrl,
  );
}

/** A route handler that is still running when the server stops would fail a finished test. */
function removeRoutes(page: Page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  demoData: [false, { option: true }],

  appUrl: [
    async ({ browserName: _browserName }, provide) => {
      const fileServer = createServer((request, response) =>
        serveFiles(request, response, {
          public: 'dev/browser/dist',
          rewrites: [{ source: '**', destination: '/index.html' }],
        }),
      );
      await once(fileServer.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${fileServer.address().port}`);
      fileServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  async server({ demoData }, provide) {
    const server = await startDevServer({ demoData });
    await provide(server);
    await server.removeServer();
  },

  scenario: async ({ server }, provide) =>
    provide(await createScenario(server.url)),

  async page({ page, context, server }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(String(error.stack)));
    await connectToServer(context, server.url);
    await provide(page);
    await removeRoutes(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async openSecondPhone({ browser, server }, provide) {
    const pages: Page[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      await connectToServer(context, server.url);
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(removeRoutes));
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
