import { expect, test } from 'vitest';
import { createTestPackage } from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

test('an unchanged response has status 304, also beside the Cache-Control that fetch adds', async () => {
  const { guest } = await startTestServer();
  const { headers } = await guest.get('/packages');

  const response = await guest
    .get('/packages')
    .set({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' });

  expect([response.status, response.text]).toEqual([304, '']);
});

test('a changed response is sent again', async () => {
  const server = await startTestServer();
  const { headers } = await server.guest.get('/packages');
  await createTestPackage(server);

  const response = await server.guest
    .get('/packages')
    .set('If-None-Match', headers.etag);

  expect(response.body.totalCount).toBe(1);
});

test.each(['gzip', 'br'])('JSON is compressed with %s', async (encoding) => {
  const { guest } = await startTestServer();

  const response = await guest
    .get('/destinations')
    .set('Accept-Encoding', encoding);

  expect(response.headers['content-encoding']).toBe(encoding);
});
