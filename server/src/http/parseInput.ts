import type { z } from 'zod';
import { InvalidInputError, type FieldErrors } from './errors.ts';
import { toMessageKey, resolveMessage } from '../i18n/i18n.ts';

/** The message of an issue whose schema defines none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return toMessageKey('input.required');
  if (issue.code === 'too_big') {
    return `Enter at most ${issue.maximum}${getUnitSuffix(issue.origin)}.`;
  }
  if (issue.code === 'too_small') {
    if (issue.input === '') return toMessageKey('input.required');
    return `Enter at least ${issue.minimum}${getUnitSuffix(issue.origin)}.`;
  }
  return toMessageKey('input.invalid');
}

function getUnitSuffix(origin: string): string {
  return origin === 'string' ? ' characters' : '';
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
