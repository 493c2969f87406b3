import { buildUser } from './support/builders';
import {
  API_BASE_URL,
  installFakeApi,
  takeContractErrors,
} from './support/fakeApi';

function sendRequest(path: string, options?: RequestInit) {
  return fetch(new Request(API_BASE_URL + path, options));
}

test('accepts a response that openapi.json describes', async () => {
  installFakeApi({ 'GET /me': buildUser() });

  await sendRequest('/me');

  expect(takeContractErrors()).toEqual([]);
});

test.each([
  [
    { email: undefined },
    "GET /me response must have required property 'email'",
  ],
  [{ walletPaise: '5' }, 'GET /me response/walletPaise must be integer'],
  [{ age: 30 }, 'GET /me response must NOT have additional properties (age)'],
])('reports a user with %p', async (overrides, expectedError) => {
  installFakeApi({ 'GET /me': buildUser(overrides) });

  await sendRequest('/me');

  expect(takeContractErrors()).toEqual([expectedError]);
});

test('reports an unknown property of a request body', async () => {
  installFakeApi({ 'PATCH /me': buildUser() });

  await sendRequest('/me', { method: 'PATCH', body: '{"nmae":"Aarav"}' });

  expect(takeContractErrors()).toEqual([
    'PATCH /me request must NOT have unevaluated properties (nmae)',
  ]);
});

test('reports an unknown query parameter', async () => {
  installFakeApi({ 'GET /me': buildUser() });

  await sendRequest('/me?page=2');

  expect(takeContractErrors()).toEqual([
    'GET /me query must NOT have additional properties (page)',
  ]);
});

test('reports a route that has no fake', async () => {
  installFakeApi({});

  await sendRequest('/me');

  expect(takeContractErrors()).toEqual(['GET /me has no fake']);
});
