import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { ConflictError } from './errors.ts';

/** The `expected` property of a PATCH body. */
export const expectedValuesSchema = z
  .record(z.string(), z.unknown())
  .optional()
  .meta({
    description:
      "Each changed field's value in the response that the editor opened. If another user has changed one since, the status is 409 and the code `edit_conflict`.",
  });

export type ExpectedValues = z.output<typeof expectedValuesSchema>;

function toJsonValues(record: object): Record<string, unknown> {
  return JSON.parse(JSON.stringify(record)) as Record<string, unknown>;
}

/**
 * Call after the update, inside its transaction, with the locked record as its GET
 * route returns it. A repeated edit passes, because it leaves `before` unchanged.
 */
export function assertNoEditConflict(
  before: object,
  after: object,
  expected: ExpectedValues = {},
): void {
  const beforeValues = toJsonValues(before);
  const afterValues = toJsonValues(after);
  const conflictingNames = Object.keys(expected).filter(
    (name) =>
      !isEqual(beforeValues[name], expected[name]) &&
      !isEqual(beforeValues[name], afterValues[name]),
  );
  if (conflictingNames.length === 0) return;
  throw new ConflictError(
    'edit_conflict',
    'Someone else changed this while you were editing. Save again to replace their change with yours.',
    Object.fromEntries(
      conflictingNames.map((name) => [name, 'Someone else has changed this.']),
    ),
  );
}
