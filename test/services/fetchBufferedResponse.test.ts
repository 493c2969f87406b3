import { fetchBufferedResponse } from '../../src/services/api/fetchBufferedResponse';
import { API_BASE_URL, installFakeApi } from '../support/fakeApi';

function fetchFromFakeApi(response: Response) {
  installFakeApi({ 'GET /me': response });
  return fetchBufferedResponse(new Request(`${API_BASE_URL}/me`));
}

test('an empty body with status 200 rejects', async () => {
  await expect(fetchFromFakeApi(new Response(''))).rejects.toThrow(
    'expected a body, received none (status=200)',
  );
});

test('status 204 resolves without a body', async () => {
  const response = await fetchFromFakeApi(new Response(null, { status: 204 }));

  expect(response.status).toBe(204);
});

test('an empty error response keeps its status', async () => {
  const response = await fetchFromFakeApi(new Response('', { status: 401 }));

  expect(response.status).toBe(401);
});
