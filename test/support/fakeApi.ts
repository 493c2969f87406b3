import {
  findRouteTemplate,
  listRequestErrors,
  listResponseErrors,
} from './apiContract';

export const API_BASE_URL = 'https://pamposh.test';

// The app handles an error that `fetch` throws, so it would not fail the test.
const contractErrors = new Set<string>();

export function reportContractErrors(errors: string[]): void {
  for (const error of errors) contractErrors.add(error);
}

/** Returns the errors that were reported since the last call. */
export function takeContractErrors(): string[] {
  const errors = [...contractErrors];
  contractErrors.clear();
  return errors;
}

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

/** A handler whose `body` deliberately differs from openapi.json. */
export function sendInvalidResponse(body: unknown) {
  // `checkResponse` reads only `application/json`, and the app ignores the type.
  return () => new Response(JSON.stringify(body));
}

async function checkResponse(route: string, response: Response) {
  if (response.headers.get('Content-Type') !== 'application/json') return;
  const body = await response.clone().json();
  reportContractErrors(listResponseErrors(route, response.status, body));
}

/**
 * Replaces `fetch`. Each key of `routes` is a method and a path, such as
 * `GET /bookings/booking-1`, or its template in openapi.json, `GET /bookings/{id}`. Its
 * value is the body, or a function of the request that returns it. A request with no
 * route fails the test, as does a request or a response that openapi.json does not allow.
 */
export function installFakeApi(routes: Record<string, unknown>) {
  const requests = [];
  const batches = [];

  async function answerRequest(fetchRequest: Request) {
    const url = new URL(fetchRequest.url);
    const bodyText = await fetchRequest.text();
    const request = {
      route: `${fetchRequest.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(fetchRequest.headers),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    requests.push(request);

    reportContractErrors(listRequestErrors(request));

    const key = [request.route, findRouteTemplate(request.route)].find(
      (candidate) => candidate in routes,
    );
    if (!key) {
      reportContractErrors([`${request.route} has no fake`]);
      return new Response(null, { status: 501 });
    }
    const handler = routes[key];
    const result =
      typeof handler === 'function' ? await handler(request) : handler;
    const response =
      result instanceof Response ? result : Response.json(result ?? null);
    await checkResponse(request.route, response);
    return response;
  }

  async function answerRead({ url, etag }, batchHeaders: Headers) {
    const headers = new Headers(batchHeaders);
    if (etag) headers.set('If-None-Match', etag);
    const response = await answerRequest(
      new Request(API_BASE_URL + url, { headers }),
    );
    const bodyText = await response.text();
    return {
      status: response.status,
      etag: response.headers.get('ETag') ?? undefined,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
  }

  // The reads of a batch reach `routes` and `listRequests` as separate requests.
  globalThis.fetch = async (fetchRequest: Request) => {
    if (!fetchRequest.url.endsWith('/batch-reads'))
      return answerRequest(fetchRequest);
    const { reads } = await fetchRequest.json();
    batches.push(reads.map(({ url }) => url));
    const results = await Promise.all(
      reads.map((read) => answerRead(read, fetchRequest.headers)),
    );
    return Response.json({ results });
  };

  return {
    setRoutes: (newRoutes: Record<string, unknown>) =>
      Object.assign(routes, newRoutes),
    /** The URLs of each batch. */
    listBatches: () => batches,
    listRequests: (route: string) =>
      requests.filter((request) => request.route === route),
  };
}
