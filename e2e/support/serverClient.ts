export function createApiClient(serverUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(
        `${method} ${path}: received status ${response.status} (body=${text})`,
      );
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body = {}) => sendRequest('POST', path, body),
    put: (path: string, body = {}) => sendRequest('PUT', path, body),
    patch: (path: string, body = {}) => sendRequest('PATCH', path, body),
    delete: (path: string, body = {}) => sendRequest('DELETE', path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
