import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';
import { ConflictError } from './errors.ts';
import { getTranslator, renderText, type LocalizedText } from '../i18n/i18n.ts';
import type { Locale } from '../shared/locales.ts';

const MAX_SHOWN_VALUE_LENGTH = 120;

/** The `expected` property of a PATCH body. */
export const expectedValuesSchema = z
  .record(z.string(), z.unknown())
  .optional()
  .meta({
    description:
      "Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`.",
  });

export type ExpectedValues = z.output<typeof expectedValuesSchema>;

/** A field's name on the screen, and its value unless that has no short form. */
type FieldSummary = [
  label: LocalizedText,
  value?: string | number | boolean | null,
];

export type FieldSummaries<Changes> = Record<
  Exclude<keyof Changes, 'expected'>,
  FieldSummary
>;

function toJsonValues(record: object): Record<string, unknown> {
  return JSON.parse(JSON.stringify(record)) as Record<string, unknown>;
}

function formatFieldLine(
  [labelText, value]: FieldSummary,
  locale: Locale,
): string {
  const label = renderText(labelText, locale);
  if (value === undefined || String(value).length > MAX_SHOWN_VALUE_LENGTH)
    return `• ${label}`;
  if (value === null || value === '')
    return `• ${label}: ${getTranslator(locale)('errors.emptyValue')}`;
  if (typeof value === 'boolean') return `• ${label}: ${value ? 'on' : 'off'}`;
  return `• ${label}: ${value}`;
}

/**
 * Call after the update, inside its transaction, with the locked record as its GET
 * route returns it. A repeated edit passes, because it leaves `before` unchanged.
 */
export function assertNoEditConflict<Stored extends object>(
  before: Stored,
  after: Stored,
  expected: ExpectedValues = {},
  summarizeFields: (record: Stored) => Record<string, FieldSummary>,
): void {
  const beforeValues = toJsonValues(before);
  const afterValues = toJsonValues(after);
  const conflicts = Object.entries(summarizeFields(before)).filter(
    ([name]) =>
      name in expected &&
      !isEqual(beforeValues[name], expected[name]) &&
      !isEqual(beforeValues[name], afterValues[name]),
  );
  if (conflicts.length === 0) return;

  const names = conflicts.map(([name]) => name);
  // The other change can be the same user's, from a request whose response was lost.
  const message: LocalizedText = (t, locale) =>
    [
      t('errors.editConflict'),
      ...conflicts.map(([, summary]) => formatFieldLine(summary, locale)),
      t('errors.editConflictAdvice'),
    ].join('\n');
  const fieldMessage: LocalizedText = (t) => t('errors.fieldConflict');
  const error = new ConflictError(
    'edit_conflict',
    message,
    Object.fromEntries(names.map((name) => [name, fieldMessage])),
  );
  error.currentValues = pick(beforeValues, names);
  throw error;
}
