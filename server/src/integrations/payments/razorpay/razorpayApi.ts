import { random, retry } from 'es-toolkit';
import type { z } from 'zod';
import type { RazorpaySettings } from './razorpaySettings.ts';

const RATE_LIMIT_RETRY_COUNT = 3;

/** A request with a body is a POST, and one without is a GET. */
interface RazorpayRequest<Result> {
  path: string;
  body?: object;
  headers?: Record<string, string>;
  responseSchema: z.ZodType<Result>;
}

class RazorpayResponseError extends Error {
  constructor(
    path: string,
    readonly responseStatus: number,
    readonly responseBody: string,
  ) {
    super(
      `Razorpay ${path}: received status ${responseStatus} (body=${responseBody})`,
    );
  }
}

export function hasResponseStatus(
  error: unknown,
  status: number,
): error is RazorpayResponseError {
  return (
    error instanceof RazorpayResponseError && error.responseStatus === status
  );
}

async function sendRequest<Result>(
  settings: RazorpaySettings,
  { path, body, headers, responseSchema }: RazorpayRequest<Result>,
): Promise<Result> {
  const credentials = Buffer.from(`${settings.keyId}:${settings.keySecret}`);
  const response = await fetch(settings.apiUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Basic ${credentials.toString('base64')}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(settings.requestTimeoutMs),
  });
  if (response.ok) return responseSchema.parse(await response.json());
  throw new RazorpayResponseError(path, response.status, await response.text());
}

/** Retries only after a 429, the one failure that is known to have had no effect. */
export function callRazorpay<Result>(
  settings: RazorpaySettings,
  request: RazorpayRequest<Result>,
): Promise<Result> {
  return retry(() => sendRequest(settings, request), {
    retries: RATE_LIMIT_RETRY_COUNT,
    shouldRetry: (error) => hasResponseStatus(error, 429),
    delay: (attemptIndex) =>
      settings.retryBaseDelayMs * 2 ** attemptIndex * random(0.5, 1.5),
  });
}
