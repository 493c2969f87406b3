import supertest from 'supertest';

export function createApiClient(baseUrl: string, token?: string) {
  const agent = supertest(baseUrl);
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const sendRequest = (method, path: string, body?: object): supertest.Test =>
    agent[method](path).set(headers).send(body);

  return {
    get: (path: string) => sendRequest('get', path),
    post: (path: string, body?: object) => sendRequest('post', path, body),
    put: (path: string, body?: object) => sendRequest('put', path, body),
    patch: (path: string, body?: object) => sendRequest('patch', path, body),
    delete: (path: string, body?: object) => sendRequest('delete', path, body),
  };
}

/** Returns the body of a request that has to succeed. */
export async function readBody(request: supertest.Test) {
  const { ok, status, body, text } = await request;
  if (ok) return body;
  throw new Error(
    `${request.method} ${request.url}: received status ${status} (body=${text})`,
  );
}

export async function fetchItems(client, path: string) {
  return (await readBody(client.get(path))).items;
}

export function getUrlPath(url: string) {
  const { pathname, search } = new URL(url);
  return pathname + search;
}
