import { t } from '../../i18n/i18n';
import type { ErrorResponse } from './generatedApi';

/** Every failed request, with a `message` that a screen can show as it is. */
export type RequestFailure = ErrorResponse;

export function buildUnreachableFailure(): RequestFailure {
  return { code: 'unreachable', message: t('failures.unreachable') };
}

/** For a request with an `Idempotency-Key`. */
export function buildUnknownResultFailure(): RequestFailure {
  return { code: 'unreachable', message: t('failures.unknownResult') };
}

function isRequestFailure(value: unknown): value is RequestFailure {
  if (typeof value !== 'object' || value === null || value instanceof Error)
    return false;
  return 'code' in value && 'message' in value;
}

/** A body that is not the server's, such as a proxy's error page, counts as unreachable. */
export function toRequestFailure(body: unknown): RequestFailure {
  return isRequestFailure(body) ? body : buildUnreachableFailure();
}

/** Narrows a mutation's `error`, or what its `unwrap()` throws. */
export function getFailure(error: unknown): RequestFailure {
  return isRequestFailure(error)
    ? error
    : { code: 'unexpected', message: t('failures.unexpected') };
}

/** Whether the server can have applied the failed request. */
export function isResultUnknown({ code }: RequestFailure): boolean {
  return code === 'unreachable' || code === 'internal_error';
}

/** For a deletion: a retry after a lost response finds its record already gone. */
export function ignoreNotFound(error: unknown): void {
  if (getFailure(error).code !== 'not_found') throw error;
}
