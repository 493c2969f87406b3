import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { renderText, type LocalizedText } from '../i18n/i18n.ts';
import type { Locale } from '../shared/locales.ts';
import type { ParseKeys } from 'i18next';

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string().meta({ description: 'Written for the user.' }),
    fieldErrors: z.record(z.string(), z.string()).optional().meta({
      description: 'Messages by field path, such as `travellerNames.1`.',
    }),
    currentValues: z.record(z.string(), z.unknown()).optional().meta({
      description:
        'With `edit_conflict`: the stored value of each conflicting field. Send them as `expected` to replace them.',
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type FieldErrors = Record<string, LocalizedText>;

/** A rejected request. The app shows `text` to the user, and `message` is its English form. */
export class RequestError extends Error {
  currentValues?: Record<string, unknown>;

  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: LocalizedText,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(renderText(text, 'en'));
  }

  toResponse(locale: Locale): z.output<typeof errorResponseSchema> {
    const { code, text, fieldErrors, currentValues } = this;
    return {
      code,
      message: renderText(text, locale),
      fieldErrors:
        fieldErrors &&
        mapValues(fieldErrors, (error) => renderText(error, locale)),
      currentValues,
    };
  }
}

export class InvalidInputError extends RequestError {
  constructor(fieldErrors: FieldErrors) {
    const [message] = Object.values(fieldErrors);
    super(
      400,
      'invalid_input',
      message ?? ((t) => t('errors.invalidInput')),
      fieldErrors,
    );
  }
}

export class UnauthorizedError extends RequestError {
  constructor(message: LocalizedText = (t) => t('errors.signIn')) {
    super(401, 'unauthorized', message);
  }
}

export class ForbiddenError extends RequestError {
  constructor() {
    super(403, 'forbidden', (t) => t('errors.staffOnly'));
  }
}

export class NotFoundError extends RequestError {
  constructor(messageKey: Extract<ParseKeys, `notFound.${string}`>) {
    super(404, 'not_found', (t) => t(messageKey));
  }
}

/** A valid request that a business rule rejects. */
export class ConflictError extends RequestError {
  constructor(code: string, message: LocalizedText, fieldErrors?: FieldErrors) {
    super(409, code, message, fieldErrors);
  }
}

export class RateLimitError extends RequestError {
  constructor(
    readonly retryAfterSeconds: number,
    message: LocalizedText = (t) => t('errors.rateLimited'),
  ) {
    super(429, 'rate_limited', message);
  }
}

/** A provider did not answer; the same request can succeed later. */
export class UnavailableError extends RequestError {
  constructor(message: LocalizedText, cause: unknown) {
    super(503, 'unavailable', message);
    this.cause = cause;
  }
}
