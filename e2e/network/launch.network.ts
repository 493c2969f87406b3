import { setTimeout } from 'node:timers/promises';
import type { Page, Request } from '@playwright/test';
import { partition, round, sumBy } from 'es-toolkit';
import { launchApp, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

// Longer than the pause before the offline set's download.
const IDLE_DURATION_MS = 6_000;
const DAY_MS = 24 * 3_600_000;
const BYTES_PER_SECOND = 400_000 / 8;
const WEAK_SIGNAL = {
  latency: 400,
  downloadThroughput: BYTES_PER_SECOND,
  uploadThroughput: BYTES_PER_SECOND,
};

test.use({ demoData: true });

async function sumKilobytes(requests: Request[]) {
  const sizes = await Promise.all(
    requests
      .filter((request) => !request.failure())
      .map((request) => request.sizes()),
  );
  // A response from the browser's cache has a negative body size.
  const byteCount = sumBy(sizes, (size) =>
    Math.max(0, size.responseHeadersSize + size.responseBodySize),
  );
  return Math.round(byteCount / 1000);
}

/** Runs `action`, and measures the traffic to the server until the network is idle. */
async function measureTraffic(page: Page, serverUrl: string, action) {
  const requests: Request[] = [];
  let settledCount = 0;
  let lastResponseMs = Date.now();
  const isServerRequest = (request: Request) =>
    request.url().startsWith(serverUrl);

  function countSettled(request: Request) {
    if (!requests.includes(request)) return;
    settledCount += 1;
    lastResponseMs = Date.now();
  }
  page.on(
    'request',
    (request) => isServerRequest(request) && requests.push(request),
  );
  page.on('requestfinished', countSettled);
  page.on('requestfailed', countSettled);

  await action();
  lastResponseMs = Date.now();
  while (
    settledCount < requests.length ||
    Date.now() - lastResponseMs < IDLE_DURATION_MS
  )
    await setTimeout(100);

  const [imageRequests, apiRequests] = partition(
    requests,
    (request) => request.resourceType() === 'image',
  );
  return {
    apiRequestCount: apiRequests.length,
    jsonKilobytes: await sumKilobytes(apiRequests),
    imageKilobytes: await sumKilobytes(imageRequests),
    busySeconds: round(
      (lastResponseMs - requests[0].timing().startTime) / 1000,
      1,
    ),
  };
}

/** Includes the requests of the sign-in screen. */
function measureFirstLaunch(page: Page, serverUrl: string) {
  return measureTraffic(page, serverUrl, async () => {
    await launchApp(page);
    await pressButton(page, 'Demo traveller');
  });
}

test('the first launch', async ({ page, server }) => {
  const traffic = await measureFirstLaunch(page, server.url);

  console.log('First launch', traffic);
  expect(traffic.apiRequestCount).toBeLessThanOrEqual(30);
  expect(traffic.jsonKilobytes).toBeLessThanOrEqual(80);
  expect(traffic.imageKilobytes).toBeLessThanOrEqual(600);
});

test('a launch a day later with nothing changed', async ({ page, server }) => {
  await measureFirstLaunch(page, server.url);
  await page.clock.setSystemTime(Date.now() + DAY_MS);

  const traffic = await measureTraffic(page, server.url, () => launchApp(page));

  console.log('Launch with nothing changed', traffic);
  expect(traffic.apiRequestCount).toBeLessThanOrEqual(16);
  expect(traffic.jsonKilobytes).toBeLessThanOrEqual(15);
});

test('the first launch on a weak signal', async ({ page, server }) => {
  const session = await page.context().newCDPSession(page);
  // A phone has the app's own files, so only the server's address is throttled.
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditionsByRule', {
    offline: false,
    matchedNetworkConditions: [
      { urlPattern: `${server.url}/*`, ...WEAK_SIGNAL },
    ],
  });

  const traffic = await measureFirstLaunch(page, server.url);

  console.log('First launch at 400 kbit/s and 400 ms', traffic);
  expect(traffic.apiRequestCount).toBeLessThanOrEqual(30);
});
