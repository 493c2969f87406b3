import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

test.each(['/unknown', '/packages/not-a-uuid', '/static/unknown.css'])(
  'GET %s gives a JSON 404',
  async (path) => {
    const { guest } = await startTestServer();

    const { body } = await guest.get(path).expect(404);

    expect(body).toEqual({
      code: 'not_found',
      message: "We couldn't find that page.",
    });
  },
);

test('a path with invalid percent-encoding gives status 400', async () => {
  const { guest } = await startTestServer();

  expect((await guest.get('/packages/%E0%A4')).status).toBe(400);
});

test.each([
  ['truncated JSON', '{"idToken":', {}, 400],
  ['null', 'null', {}, 400],
  ['an array', '[]', {}, 400],
  ['a NUL character', '{"idToken":"a\\u0000"}', {}, 400],
  ['invalid gzip', '{}', { 'Content-Encoding': 'gzip' }, 400],
  ['an unknown encoding', '{}', { 'Content-Encoding': 'unknown' }, 415],
])(
  'a body with %s is invalid input',
  async (_description, text, headers, expectedStatus) => {
    const { guest } = await startTestServer();

    const response = await guest
      .post('/auth/google')
      .type('json')
      .set(headers)
      .send(text);

    expect(response).toMatchObject({
      status: expectedStatus,
      body: { code: 'invalid_input' },
    });
  },
);

test('a missing field is named in fieldErrors', async () => {
  const { guest } = await startTestServer();

  const { body } = await guest.post('/auth/google').expect(400);

  expect(body).toEqual({
    code: 'invalid_input',
    message: 'This is required.',
    fieldErrors: { idToken: 'This is required.' },
  });
});

test('a body over 100 kB gives status 413', async () => {
  const { guest } = await startTestServer();

  const response = await guest.post('/auth/google', {
    idToken: 'a'.repeat(110_000),
  });

  expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('an unexpected error gives status 500 without its details', async () => {
  const { guest, context } = await startTestServer();
  await context.pool.query('DROP TABLE weather_cache');

  const { body } = await guest.get('/weather').expect(500);

  expect(body).toEqual({
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
});

test('an error on a page is answered with a page', async () => {
  const { guest } = await startTestServer();

  const response = await guest.get('/checkout/unknown');

  expect(response).toMatchObject({ status: 404, type: 'text/html' });
});
