const NO_CONTENT_STATUS = 204;

/**
 * Reads the whole body before it resolves, to work around two defects of expo/fetch
 * after a dropped connection. Android reports the body as complete, and
 * `fetchBaseQuery` would parse an empty one as `null`. The stream behind `clone()`,
 * which `fetchBaseQuery` calls, can stay pending even after the request's timeout.
 */
export async function fetchBufferedResponse(
  request: RequestInfo,
): Promise<Response> {
  const response = await fetch(request);
  const { ok, status, headers } = response;
  const body = await response.text();
  if (ok && status !== NO_CONTENT_STATUS && body === '') {
    throw new Error(
      `fetchBufferedResponse: expected a body, received none (status=${status})`,
    );
  }
  return new Response(body || null, { status, headers });
}
