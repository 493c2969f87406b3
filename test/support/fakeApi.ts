export const API_BASE_URL = 'https://pamposh.test';

/** A handler for a request that the server rejects. */
export function rejectRequest(
  status: number,
  error: {
    code: string;
    message: string;
    fieldErrors?: object;
    currentValues?: object;
  },
) {
  return () => Response.json(error, { status });
}

/** A handler for a request that never reaches the server. */
export function dropRequest() {
  throw new TypeError('Network request failed');
}

/** A handler for a request that stays unanswered. */
export function stallRequest() {
  return new Promise(() => {});
}

/** A handler that answers with `body` after `delayMs`. */
export function delayResponse(body: unknown, delayMs: number) {
  return () =>
    new Promise((resolve) => setTimeout(() => resolve(body), delayMs));
}

/**
 * Replaces `fetch`. Each key of `routes` is a method and a path, such as
 * `GET /bookings`; its value is the body, or a function of the request that returns it.
 */
export function installFakeApi(routes: Record<string, unknown>) {
  const requests = [];

  globalThis.fetch = async (fetchRequest: Request) => {
    const url = new URL(fetchRequest.url);
    const bodyText = await fetchRequest.text();
    const request = {
      route: `${fetchRequest.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(fetchRequest.headers),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    requests.push(request);

    const handler =
      request.route in routes
        ? routes[request.route]
        : rejectRequest(501, {
            code: 'no_fake',
            message: `No fake for ${request.route}`,
          });
    const result =
      typeof handler === 'function' ? await handler(request) : handler;
    return result instanceof Response ? result : Response.json(result ?? null);
  };

  return {
    setRoutes: (newRoutes: Record<string, unknown>) =>
      Object.assign(routes, newRoutes),
    listRequests: (route: string) =>
      requests.filter((request) => request.route === route),
  };
}
