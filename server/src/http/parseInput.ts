import type { z } from 'zod';
import { InvalidInputError, type FieldErrors } from './errors.ts';
import { toMessageKey, resolveMessage } from '../i18n/i18n.ts';

/** The message of an issue whose schema defines none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return toMessageKey('input.required');
  if (issue.code === 'too_big') {
    const key =
      issue.origin === 'string' ? 'input.maxLength' : 'input.maxValue';
    return toMessageKey(key, { limit: issue.maximum });
  }
  if (issue.code === 'too_small') {
    if (issue.input === '') return toMessageKey('input.required');
    const key =
      issue.origin === 'string' ? 'input.minLength' : 'input.minValue';
    return toMessageKey(key, { limit: issue.minimum });
  }
  return toMessageKey('input.invalid');
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.')] ??= resolveMessage(issue.message);
  }
  throw new InvalidInputError(fieldErrors);
}
