import { capitalize, lowerCase } from 'es-toolkit';
import { STATUS_LABELS } from '../../shared/bookingStatuses.ts';
import { getMethodLabel } from '../../shared/paymentMethods.ts';
import {
  formatCalendarDate,
  formatIndiaTime,
  formatTimeOfDay,
} from '../../utils/calendarDates.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import { formatRupees } from '../../utils/money.ts';
import { formatCount } from '../../utils/formatCount.ts';

export type Scalar = string | number | boolean;

const MEDIA_FIELD_PATTERN = /^(images|imageId|coverImageId|videoId)$/;
const REFERENCE_FIELD_PATTERN = /Ids?$/;

function formatEnumValue(value: string): string {
  const statusLabels: Partial<Record<string, string>> = STATUS_LABELS;
  return statusLabels[value] ?? capitalize(lowerCase(value));
}

/** The first pattern that matches a field's name decides. Other text is shown as it was typed. */
const TEXT_FORMATTERS: [RegExp, (value: string) => string][] = [
  [/(Dates?|On)$/, formatCalendarDate],
  [/At$/, (value) => formatIndiaTime(new Date(value), 'd MMM yyyy, h:mm aaa')],
  [/^time$/, formatTimeOfDay],
  [/phone$/i, formatPhone],
  [/^method$/, getMethodLabel],
  [
    /^(status|category|role|cancelledBy|kind|unit|meals|transport)$/,
    formatEnumValue,
  ],
];

export function isReferenceField(name: string): boolean {
  return REFERENCE_FIELD_PATTERN.test(name);
}

function formatScalar(
  name: string,
  value: Scalar,
  recordNames: Map<string, string>,
): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    if (name.endsWith('Paise')) return formatRupees(value);
    return /(Pct|Percent)$/.test(name) ? `${value}%` : String(value);
  }
  if (isReferenceField(name))
    return recordNames.get(value) ?? 'A deleted record';
  const formatter = TEXT_FORMATTERS.find(([pattern]) => pattern.test(name));
  return formatter ? formatter[1](value) : value;
}

/** A single value is a list of one. `recordNames` has the name for each referenced id. */
export function formatFieldValues(
  name: string,
  values: Scalar[],
  recordNames: Map<string, string>,
): string {
  if (MEDIA_FIELD_PATTERN.test(name))
    return formatCount(values.length, name === 'videoId' ? 'video' : 'photo');
  return values
    .map((value) => formatScalar(name, value, recordNames))
    .join(', ');
}
