import type { ErrorRequestHandler, Response } from 'express';
import {
  NotFoundError,
  RateLimitError,
  RequestError,
  UnavailableError,
} from './errors.ts';
import { isDatabaseTimeout } from '../database/pool.ts';
import { getRequestLocale } from './requestLocale.ts';

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  if (isDatabaseTimeout(error))
    return new UnavailableError((t) => t('errors.busy'), error);

  // Express and its body parsers mark a client's mistake with `expose`.
  const { status, expose } = error as { status?: number; expose?: boolean };
  if (expose && status === 404) return new NotFoundError('notFound.file');
  if (expose && status === 413) {
    return new RequestError(413, 'too_large', (t) => t('errors.tooLarge'));
  }
  if (error instanceof URIError || (status && expose)) {
    return new RequestError(status ?? 400, 'invalid_input', (t) =>
      t('errors.unreadable'),
    );
  }
  return new RequestError(500, 'internal_error', (t) => t('errors.internal'));
}

/** Sets the status and headers for `error`; the caller sends the body. */
export function prepareErrorResponse(
  response: Response,
  error: Error,
): RequestError {
  const requestError = toRequestError(error);
  response.status(requestError.status);
  // pino-http adds response.err to the request's log line.
  if (requestError.status >= 500) response.err = error;
  if (error instanceof RateLimitError) {
    response.set('Retry-After', String(error.retryAfterSeconds));
  }
  return requestError;
}

export const handleError: ErrorRequestHandler = (
  error: Error,
  request,
  response,
  next,
) => {
  if (response.headersSent) return next(error);
  response.json(
    prepareErrorResponse(response, error).toResponse(getRequestLocale(request)),
  );
};
